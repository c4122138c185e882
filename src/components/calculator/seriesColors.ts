import type { ColorName } from '../../theme/colors';

const SERIES_COLOR_NAMES = [
  'seriesBlue',
  'seriesOrange',
  'seriesGreen',
  'seriesPurple',
  'seriesTeal',
] as const;

export function getSeriesColorName(rowIndex: number = 0): ColorName {
  return SERIES_COLOR_NAMES[rowIndex] ?? 'text';
}
