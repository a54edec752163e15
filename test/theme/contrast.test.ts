// WCAG contrast of each text colour on each background that it is shown on.

import { ALARM_COLORS, COLORS, type ColorName } from '../../src/theme/colors';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_COLORS_BY_BACKGROUND: [ColorName, ColorName[]][] = [
  ['background', ['text', 'secondaryText', 'accent', 'error']],
  ['card', ['text', 'secondaryText', 'accent', 'error']],
  ['field', ['text', 'secondaryText', 'accent', 'error']],
  ['warningBackground', ['text', 'secondaryText', 'accent']],
  ['mapSurface', ['text', 'secondaryText']],
  ['selectedSegment', ['text']],
  ['button', ['onButton']],
  ['destructiveButton', ['onButton']],
  ['toast', ['onToast', 'toastAction']],
];
const PAIRS = TEXT_COLORS_BY_BACKGROUND.flatMap(([background, textColors]) =>
  textColors.map(text => ({ text, background }))
);

/** `color` has the form #RRGGBB, and `offset` is the index of a channel in it. */
function getLinearChannel(color: string, offset: number): number {
  const channel = Number(`0x${color.slice(offset, offset + 2)}`) / 255;
  return channel <= 0.04045
    ? channel / 12.92
    : ((channel + 0.055) / 1.055) ** 2.4;
}

function computeLuminance(color: string): number {
  return (
    0.2126 * getLinearChannel(color, 1) +
    0.7152 * getLinearChannel(color, 3) +
    0.0722 * getLinearChannel(color, 5)
  );
}

function computeContrastRatio(first: string, second: string): number {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the formula gives the known ratio of #767676 on white', () => {
  expect(computeContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('the %s theme', scheme => {
  const colors = COLORS[scheme];

  test.each(PAIRS)('$text on $background', ({ text, background }) => {
    expect(
      computeContrastRatio(colors[text], colors[background])
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each([
    ['arrival', 'top'],
    ['arrival', 'bottom'],
    ['estimate', 'top'],
    ['estimate', 'bottom'],
  ] as const)(
    'text on the %s alarm, at the %s of its gradient',
    (reason, edge) => {
      expect(
        computeContrastRatio(colors.onButton, ALARM_COLORS[reason][edge])
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    }
  );
});

test.each(['arrival', 'estimate'] as const)(
  "the %s alarm's Stop label",
  reason => {
    expect(
      computeContrastRatio(ALARM_COLORS[reason].bottom, ALARM_COLORS.foreground)
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  }
);
