import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useStudyActions, useStudyState } from '../../hooks/useStudyStore';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';

const SAVE_ERROR_MESSAGE =
  'Can’t save right now. Keep going, but free up storage before you close Upslope.';
const RECORD_NAMES: Record<string, string> = {
  session: 'a test or drill',
  activity: 'part of your streak history',
  settings: 'your settings',
  entitlement: 'your purchase status',
  reviewItems: 'your review schedule',
  flashcardItems: 'your flashcard schedule',
  bookmarks: 'your bookmarks',
  revealedQuestions: 'the list of answers you revealed',
};

function describeDamage(damagedKeys: readonly string[]): string {
  const lostNames = new Set(
    damagedKeys.flatMap(key => RECORD_NAMES[key.replace(/\/.*/, '')] ?? []),
  );
  return lostNames.size === 0
    ? 'Some saved data was damaged. Upslope repaired it, and nothing was lost.'
    : `Some saved data was damaged and set aside: ${[...lostNames].join(', ')}. Everything else is safe.`;
}

/** Shows a storage problem in a bar above `children`, so that it covers no control. */
export function StorageNotices({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { saveNow, dismissDamageNotice } = useStudyActions();
  const { hasSaveError, damagedKeys } = useStudyState(state => ({
    hasSaveError: state.hasSaveError,
    damagedKeys: state.damagedKeys,
  }));
  const damageMessage =
    damagedKeys.length > 0 ? describeDamage(damagedKeys) : null;
  const message = hasSaveError ? SAVE_ERROR_MESSAGE : damageMessage;
  const remainingInsets = useMemo(
    () => (message === null ? insets : { ...insets, top: 0 }),
    [message, insets],
  );

  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    <View style={layout.fill}>
      {message !== null && (
        <View
          role="alert"
          style={[
            layout.row,
            styles.bar,
            {
              paddingTop: insets.top + SPACING.xs,
              paddingLeft: insets.left + SPACING.lg,
              paddingRight: insets.right + SPACING.sm,
            },
          ]}
        >
          <Icon icon={TriangleAlert} size={18} color="error" />
          <AppText variant="caption" maxScale={1.3} style={layout.fill}>
            {message}
          </AppText>
          <Button
            label={hasSaveError ? 'Retry' : 'OK'}
            variant="text"
            onPress={hasSaveError ? saveNow : dismissDamageNotice}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={remainingInsets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingBottom: SPACING.xs,
    backgroundColor: colors.errorMuted,
    borderBottomWidth: 1,
    borderBottomColor: colors.error,
  },
}));
