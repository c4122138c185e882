import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { formatNumber } from '../../domain/calculator/formatResults';
import {
  roundToMultiple,
  snapToFraction,
  type RealFunction,
} from '../../domain/calculator/numbers';
import { createThemedStyles } from '../../theme/appearance';
import { FONTS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ChipButton } from './ChipButton';
import { DetailPanel } from './DetailPanel';

const STEPS = [1, 5, 10, 0.1, 0.5];
const STEP_COUNT_PER_SIDE = 100;
const MULTIPLIERS = Array.from(
  { length: 2 * STEP_COUNT_PER_SIDE + 1 },
  (_, index) => index - STEP_COUNT_PER_SIDE,
);
const INITIAL_ROW_INDEX = MULTIPLIERS.indexOf(-1);
const ROW_HEIGHT = 32;

interface ValueTableProps {
  source: string;
  evaluate: RealFunction;
  onBack: () => void;
}

function TableRow({
  x,
  y,
  isHeader,
}: {
  x: string;
  y: string;
  isHeader?: boolean;
}) {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-hidden={isHeader}
      aria-label={`x = ${x}, y = ${y}`}
      role="listitem"
      style={[styles.row, isHeader && styles.header]}
    >
      {[x, y].map((text, columnIndex) => (
        <AppText
          key={columnIndex}
          align="center"
          numberOfLines={1}
          maxScale={1.3}
          style={[styles.cell, isHeader && styles.headerCell]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

export function ValueTable({ source, evaluate, onBack }: ValueTableProps) {
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? 1;
  return (
    <DetailPanel
      title="Table"
      subtitle={source}
      onBack={onBack}
      accessory={
        <ChipButton
          label={`Step ${step}`}
          spokenLabel={`Step ${step}. Change step`}
          onPress={() => setStepIndex((stepIndex + 1) % STEPS.length)}
        />
      }
    >
      <TableRow x="x" y="y" isHeader />
      <FlatList
        role="list"
        aria-label="Table of values"
        tabIndex={0}
        data={MULTIPLIERS}
        keyExtractor={String}
        initialScrollIndex={INITIAL_ROW_INDEX}
        getItemLayout={(_, index) => ({
          index,
          length: ROW_HEIGHT,
          offset: index * ROW_HEIGHT,
        })}
        renderItem={({ item: multiplier }) => {
          const x = roundToMultiple(multiplier * step, step);
          const y = snapToFraction(evaluate(x), 1e-14);
          return <TableRow x={formatNumber(x)} y={formatNumber(y)} />;
        }}
      />
    </DetailPanel>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  header: { backgroundColor: colors.surfaceMuted },
  cell: { flex: 1, fontFamily: FONTS.serif },
  headerCell: { fontFamily: FONTS.serifItalic },
}));
