import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/tokens';

const TAB_BAR_HEIGHT = 68;

/** `contentInset` is the bottom padding that lets a tab's content scroll clear of the floating bar. */
export function useTabBarLayout() {
  const bottomOffset = Math.max(
    useSafeAreaInsets().bottom - SPACING.sm,
    SPACING.md,
  );
  return {
    height: TAB_BAR_HEIGHT,
    bottomOffset,
    contentInset: TAB_BAR_HEIGHT + bottomOffset + SPACING.lg,
  };
}
