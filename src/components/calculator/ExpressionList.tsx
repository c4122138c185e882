import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import type { CompiledRow } from '../../domain/calculator/compileRows';
import { clampNumber } from '../../domain/calculator/numbers';
import { createThemedStyles } from '../../theme/appearance';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ConstantSlider } from './ConstantSlider';
import { ExpressionRow } from './ExpressionRow';
import { useMeasuredSize } from './useMeasuredSize';
import type { RowEditor } from './useRowEditor';

/** How much of the following row shows under the active one. */
const NEXT_ROW_VISIBLE_HEIGHT = 32;

interface ExpressionListProps {
  sources: readonly string[];
  rows: readonly CompiledRow[];
  editor: RowEditor;
  onPreviewSlider: (letter: string, value: number) => void;
  onCommitSlider: (letter: string, value: number) => void;
  onOpenTable: (rowIndex: number) => void;
}

export function ExpressionList({
  sources,
  rows,
  editor,
  onPreviewSlider,
  onCommitSlider,
  onOpenTable,
}: ExpressionListProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [listSize, handleListLayout] = useMeasuredSize();
  const [rowHeights, setRowHeights] = useState<Record<number, number>>({});
  const { activeIndex, focusRequestId } = editor;

  const getRowTop = (rowIndex: number) =>
    rows
      .slice(0, rowIndex)
      .reduce((sum, _, index) => sum + (rowHeights[index] ?? 0), 0);
  const scrollOffset =
    activeIndex === null || !listSize
      ? null
      : clampNumber(
          getRowTop(activeIndex + 1) +
            NEXT_ROW_VISIBLE_HEIGHT -
            listSize.height,
          0,
          getRowTop(activeIndex),
        );

  useEffect(() => {
    if (scrollOffset !== null) {
      scrollRef.current?.scrollTo({ y: scrollOffset, animated: false });
    }
  }, [scrollOffset, focusRequestId]);

  function recordRowHeight(rowIndex: number, { height }: LayoutRectangle) {
    setRowHeights(previous => ({ ...previous, [rowIndex]: height }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="always"
      onLayout={handleListLayout}
    >
      {rows.map(({ expression, sliders }, rowIndex) => (
        <View
          key={rowIndex}
          onLayout={({ nativeEvent }) =>
            recordRowHeight(rowIndex, nativeEvent.layout)
          }
          style={styles.row}
        >
          {rowIndex === activeIndex && <View style={styles.activeBar} />}
          <ExpressionRow
            rowIndex={rowIndex}
            source={sources[rowIndex] ?? ''}
            expression={expression}
            editor={editor}
            onOpenTable={() => onOpenTable(rowIndex)}
          />
          {sliders.map(({ letter, value }) => (
            <ConstantSlider
              key={letter}
              letter={letter}
              value={value}
              onPreview={newValue => onPreviewSlider(letter, newValue)}
              onCommit={newValue => onCommitSlider(letter, newValue)}
              onTypeValue={
                editor.canAddRow
                  ? () => editor.addRow(`${letter} = `)
                  : undefined
              }
            />
          ))}
        </View>
      ))}
      {editor.canAddRow && (
        <Touchable onPress={() => editor.addRow('')} style={styles.addButton}>
          <Icon icon={Plus} color="textMuted" size={16} />
          <AppText variant="captionStrong" color="textMuted" maxScale={1.4}>
            Add expression
          </AppText>
        </Touchable>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { borderBottomWidth: 1, borderColor: colors.border },
  activeBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SPACING.xs,
    backgroundColor: colors.accentStrong,
  },
  addButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    paddingHorizontal: SPACING.lg - 2,
  },
}));
