import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../theme/appearance';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

const MAX_COLUMN_HEIGHT = 64;
const MIN_COLUMN_HEIGHT = 4;

export interface ChartColumn {
  label: string;
  value: number;
  color: ColorName;
}

/** Labelled columns. Screen readers get `summary` in their place. */
export function ColumnChart({
  columns,
  summary,
}: {
  columns: readonly ChartColumn[];
  summary: string;
}) {
  const colors = useThemeColors();
  const maxValue = Math.max(1, ...columns.map(column => column.value));
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {columns.map(({ label, value, color }, index) => (
        <View key={index} style={styles.column}>
          <AppText
            variant="footnote"
            color={value > 0 ? 'text' : 'textMuted'}
            maxScale={1.1}
          >
            {value}
          </AppText>
          <View
            style={[
              styles.bar,
              {
                height: Math.max(
                  MIN_COLUMN_HEIGHT,
                  (value / maxValue) * MAX_COLUMN_HEIGHT,
                ),
                backgroundColor: colors[value > 0 ? color : 'surfaceSunken'],
              },
            ]}
          />
          <AppText
            variant="footnote"
            color="textMuted"
            maxScale={1.1}
            numberOfLines={1}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '66%', maxWidth: 36, borderRadius: SPACING.xs + 1 },
});
