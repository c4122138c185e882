import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../theme/appearance';
import { RADIUS } from '../../theme/tokens';
import { getSeriesColorName } from './seriesColors';

export const SERIES_DOT_SIZE = 12;

export function SeriesDot({ rowIndex }: { rowIndex: number }) {
  const backgroundColor = useThemeColors()[getSeriesColorName(rowIndex)];
  return <View style={[styles.dot, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  dot: {
    width: SERIES_DOT_SIZE,
    height: SERIES_DOT_SIZE,
    borderRadius: RADIUS.pill,
  },
});
