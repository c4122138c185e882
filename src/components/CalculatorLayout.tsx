import { lazy, Suspense, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { CalculatorState } from '../domain/calculator/calculatorState';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useThemeColors } from '../theme/appearance';
import { layout } from '../theme/layout';

// Loading on first use keeps mathjs out of launch.
const CalculatorSheet = lazy(() => import('./calculator/CalculatorSheet'));

interface CalculatorLayoutProps {
  isOpen: boolean;
  state: CalculatorState;
  onChange: (state: CalculatorState) => void;
  onClose: () => void;
  /** Hidden while the calculator covers the bottom of a phone. */
  footer: ReactNode;
  children: ReactNode;
}

/** Places the calculator below `children` on a phone, and beside them on a wide screen. */
export function CalculatorLayout({
  isOpen,
  state,
  onChange,
  onClose,
  footer,
  children,
}: CalculatorLayoutProps) {
  const colors = useThemeColors();
  const isWide = useIsWideLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedStyle = isWide ? styles.sidePane : styles.bottomPane;
  return (
    <View style={[layout.fill, isWide && styles.sideBySide]}>
      <View style={[layout.fill, isOpen && isExpanded && styles.hidden]}>
        {children}
        {(isWide || !isOpen) && footer}
      </View>
      {isOpen && (
        <View style={isExpanded ? layout.fill : collapsedStyle}>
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
              initialState={state}
              onChange={onChange}
              onClose={onClose}
              isExpanded={isExpanded}
              onToggleExpanded={() => setIsExpanded(!isExpanded)}
            />
          </Suspense>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  hidden: { display: 'none' },
  bottomPane: { height: '75%', minHeight: 380, maxHeight: '100%' },
  sidePane: { width: '55%' },
});
