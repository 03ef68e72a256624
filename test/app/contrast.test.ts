import { darkColors, lightColors, tones, type ColorName } from '../../constants/theme';

/** WCAG 2 level AA for normal text. */
const MIN_CONTRAST_RATIO = 4.5;

type ColorPair = [foreground: ColorName, background: ColorName];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const { onFill: translucentTone, filled: filledTone, ...containerTones } = tones;

const TEXT_PAIRS = [
  ...combineColors(
    ['text', 'secondaryText', 'tertiaryText', 'accent', 'success', 'error', 'warning'],
    ['background', 'surface', 'surfaceVariant'],
  ),
  ...Object.values(containerTones).flatMap(({ foreground, background }) =>
    combineColors([foreground, 'text'], [background]),
  ),
  ...combineColors(
    ['link', 'text'],
    ['background', 'surface', 'highlight', 'accentContainer', 'successContainer', 'errorContainer'],
  ),
  ...combineColors(['onFill'], ['header', filledTone.background, 'button', 'destructiveFill']),
];

/** Returns the red, green and blue channels of "#RRGGBB". */
function parseHexColor(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Returns the channels of "rgba(r, g, b, a)" composited over `backdrop`. */
function compositeColor(overlayColor: string, backdrop: number[]): number[] {
  const overlay = overlayColor.match(/[\d.]+/g)!.map(Number);
  const alpha = overlay[3]!;
  return backdrop.map((channel, index) => alpha * overlay[index]! + (1 - alpha) * channel);
}

function computeLuminance(channels: number[]): number {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrastRatio(foreground: number[], background: number[]): number {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', 21],
  ['#777777', 4.48],
])('the contrast ratio of %s on white is %d', (color, expectedRatio) => {
  expect(computeContrastRatio(parseHexColor(color), parseHexColor('#FFFFFF'))).toBeCloseTo(expectedRatio);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s scheme', (_schemeName, colors) => {
  test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (foreground, background) => {
    const ratio = computeContrastRatio(parseHexColor(colors[foreground]), parseHexColor(colors[background]));
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test('the timer text reaches 4.5:1 on its translucent fill over the header', () => {
    const background = compositeColor(colors[translucentTone.background], parseHexColor(colors.header));
    const ratio = computeContrastRatio(parseHexColor(colors[translucentTone.foreground]), background);
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
