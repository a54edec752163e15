// The type scale. Each font family is the base name of a file in assets/fonts.

import type { TextStyle } from 'react-native';

const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TEXT_STYLES = {
  distance: {
    fontFamily: FONTS.bold,
    fontSize: 96,
    lineHeight: 104,
    letterSpacing: -4,
    fontVariant: ['tabular-nums'],
  },
  largeTitle: {
    fontFamily: FONTS.bold,
    fontSize: 32,
    lineHeight: 39,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  subtitle: { fontFamily: FONTS.medium, fontSize: 22, lineHeight: 28 },
  button: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  chip: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Running text follows the system's font scale furthest, and large text least. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  distance: 1,
  largeTitle: 1.2,
  title: 1.3,
  subtitle: 1.3,
  button: 1.4,
  label: 1.35,
  body: 1.7,
  chip: 1.4,
  detail: 1.5,
  badge: 1.3,
  section: 1.5,
  caption: 1.4,
};
