import { processColor } from 'react-native';
import { DARK_THEME, getTint, LIGHT_THEME } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const PAGE_BACKGROUNDS = ['background', 'surface'];
const TONES = ['accent', 'success', 'warning', 'info', 'danger'];
const GRADIENT_ENDS = ['summaryStart', 'summaryEnd'];

/** Returns alpha, red, green and blue, each from 0 to 1. */
function parseColor(color: string): number[] {
  const hex = BigInt.asUintN(32, BigInt(processColor(color)))
    .toString(16)
    .padStart(8, '0');
  return hex.match(/../g).map(byte => parseInt(byte, 16) / 255);
}

/** WCAG's relative luminance of the layers, which are painted from first to last. */
function calculateLuminance(layers: string[]): number {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce(
      (below, [alpha, ...channels]) =>
        channels.map(
          (value, index) => value * alpha + below[index] * (1 - alpha),
        ),
      [0, 0, 0],
    )
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor: string, backgrounds: string[]): number {
  const luminances = [
    calculateLuminance([...backgrounds, textColor]),
    calculateLuminance(backgrounds),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast of #767676 on white is the known 4.54', () => {
  expect(calculateContrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme has a contrast of 4.5', (_, theme) => {
  const { colors } = theme;

  function listWeakPairs(textNames, backgroundNames, overlay?: string) {
    return textNames.flatMap(textName =>
      backgroundNames
        .filter(name => {
          const backgrounds = [colors[name], overlay].filter(Boolean);
          const contrast = calculateContrast(colors[textName], backgrounds);
          return contrast < MIN_TEXT_CONTRAST;
        })
        .map(name => `${textName} on ${name}`),
    );
  }

  test.each([
    [
      'pages, cards and fields',
      ['foreground', 'foregroundMuted', ...TONES],
      [...PAGE_BACKGROUNDS, 'surfaceInset'],
    ],
    ['selected chips', ['accent'], ['accentSurface']],
    ['buttons and selected segments', ['onAccent'], TONES],
    ['the summary card', ['onSummary', 'onSummaryMuted'], GRADIENT_ENDS],
    ['a selected summary tile', ['summaryStart'], ['onSummary']],
    ['toasts', ['onSummary', 'summaryAccent'], ['toast']],
  ])('on %s', (__, textNames, backgroundNames) => {
    expect(listWeakPairs(textNames, backgroundNames)).toEqual([]);
  });

  test('on summary tiles', () => {
    const textNames = ['onSummary', 'onSummaryMuted'];

    expect(listWeakPairs(textNames, GRADIENT_ENDS, colors.summaryTile)).toEqual(
      [],
    );
  });

  test.each([...TONES, 'foregroundMuted'])(
    'on a badge or notice in %s',
    tone => {
      const tint = getTint(theme, tone).backgroundColor;
      const textNames = [tone, 'foreground', 'accent'];

      expect(listWeakPairs(textNames, PAGE_BACKGROUNDS, tint)).toEqual([]);
    },
  );
});
