import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/appearance';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';

/** Holds a screen's main actions above the home indicator. */
export function FooterBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const edges = {
    paddingBottom: Math.max(insets.bottom, SPACING.md),
    // The bar extends under the side insets that PageBackground pads.
    marginLeft: -insets.left,
    marginRight: -insets.right,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.bar, edges]}>
      <View style={[layout.pageColumn, layout.tightStack]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
