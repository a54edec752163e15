// Spacing, corner radii and sizes, in points.

export const SPACING = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const CORNER_RADIUS = {
  control: 14,
  card: 16,
  sheet: 22,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
