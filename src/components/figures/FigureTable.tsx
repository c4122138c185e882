import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import type { FigureOfKind } from '../../domain/bank/figureSchema';
import {
  layoutTable,
  TABLE_BORDER_WIDTH,
} from '../../domain/figures/tableLayout';
import { useBank } from '../../hooks/useBank';
import {
  AppearanceContext,
  createThemedStyles,
  useAppearance,
  useTextMetrics,
} from '../../theme/appearance';
import { SPACING, TEXT_VARIANTS } from '../../theme/tokens';
import { RichText } from '../richText/RichText';

interface FigureTableProps {
  figure: FigureOfKind<'table'>;
  width: number;
}

export function FigureTable({ figure, width }: FigureTableProps) {
  const styles = useStyles();
  const { math } = useBank();
  const { colorScheme } = useAppearance();
  const { fontSize } = useTextMetrics('reading');
  const { fontRatio, cellPadding, columnWidths, overflows } = useMemo(
    () => layoutTable(figure, math, { width, fontSize }),
    [figure, math, width, fontSize],
  );
  const cellAppearance = useMemo(
    () => ({
      colorScheme,
      fontScale: 1,
      readingScale: (fontRatio * fontSize) / TEXT_VARIANTS.reading.fontSize,
    }),
    [colorScheme, fontRatio, fontSize],
  );

  const grid = (
    <View style={styles.grid}>
      {[figure.columns, ...figure.rows].map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, rowIndex === 0 && styles.headerRow]}
        >
          {columnWidths.map((columnWidth, columnIndex) => (
            <View
              key={columnIndex}
              style={[
                styles.cell,
                { width: columnWidth, paddingHorizontal: cellPadding },
              ]}
            >
              <RichText markup={cells[columnIndex] ?? ''} align="center" />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
  return (
    <AppearanceContext value={cellAppearance}>
      <View style={styles.container}>
        {figure.title !== undefined && (
          <RichText markup={figure.title} align="center" />
        )}
        {overflows ? (
          <ScrollView horizontal persistentScrollbar>
            {grid}
          </ScrollView>
        ) : (
          grid
        )}
      </View>
    </AppearanceContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { gap: SPACING.sm },
  grid: {
    alignSelf: 'center',
    borderTopWidth: TABLE_BORDER_WIDTH,
    borderLeftWidth: TABLE_BORDER_WIDTH,
    borderColor: colors.borderStrong,
  },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.surfaceMuted },
  cell: {
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRightWidth: TABLE_BORDER_WIDTH,
    borderBottomWidth: TABLE_BORDER_WIDTH,
    borderColor: colors.borderStrong,
  },
}));
