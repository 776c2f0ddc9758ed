import { type ColorRole, COLORS, TONES } from '@/constants/colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surfaceContainerLow', 'surfaceVariant'] as const;
const TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'tertiary',
  'success',
  'error',
] as const;

const TEXT_PAIRS: (readonly [ColorRole, ColorRole])[] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface] as const)),
  ...Object.values(TONES).map(({ text, background }) => [text, background] as const),
  ['onPrimary', 'primary'],
  ['onSuccess', 'success'],
  ['onTertiary', 'tertiary'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** WCAG relative luminance of a `#rrggbb` colour. */
function getLuminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

it.each(['light', 'dark'] as const)('keeps all text readable in the %s theme', (scheme) => {
  const weakPairs = TEXT_PAIRS.filter((pair) => {
    const luminances = pair.map((role) => getLuminance(COLORS[scheme][role]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST;
  });

  expect(weakPairs).toEqual([]);
});
