import { lazy, Suspense, useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  INITIAL_CALCULATOR_STATE,
  type CalculatorState,
} from '../../domain/calculator/calculatorState';
import { useThemeColors } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { useStageActions, useStageState } from '../session/stageContext';

// Loading on first use keeps mathjs out of launch.
const CalculatorSheet = lazy(
  () => import('../../components/calculator/CalculatorSheet'),
);

/** Sizes the calculator: below the question on a phone, and beside it on a wide screen. */
export function CalculatorPane({
  isWide,
  onClose,
}: {
  isWide: boolean;
  onClose: () => void;
}) {
  const colors = useThemeColors();
  const { editModule } = useStageActions();
  const savedState = useStageState(module => module.calculator);
  const [isExpanded, setIsExpanded] = useState(false);
  const saveState = useCallback(
    (calculator: CalculatorState) =>
      editModule({ kind: 'calculator', calculator }),
    [editModule],
  );
  const collapsedStyle = isWide ? styles.sidePane : styles.bottomPane;
  return (
    <View
      style={[
        { backgroundColor: colors.background },
        isExpanded ? StyleSheet.absoluteFill : collapsedStyle,
      ]}
    >
      <Suspense
        fallback={
          <ActivityIndicator
            aria-label="Opening the calculator"
            color={colors.text}
            style={layout.fill}
          />
        }
      >
        <CalculatorSheet
          initialState={savedState ?? INITIAL_CALCULATOR_STATE}
          onChange={saveState}
          onClose={onClose}
          isExpanded={isExpanded}
          onToggleExpanded={() => setIsExpanded(!isExpanded)}
        />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomPane: { height: '74%' },
  sidePane: { width: '55%' },
});
