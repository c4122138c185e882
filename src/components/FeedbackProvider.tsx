import Info from 'lucide-react-native/icons/info';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FeedbackContext, type Feedback } from '../hooks/useFeedback';
import { createThemedStyles } from '../theme/appearance';
import { layout } from '../theme/layout';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { DialogCard, type DialogContent } from './DialogCard';
import { Icon } from './Icon';
import { ModalLayer } from './ModalLayer';

const TOAST_DURATION_MS = 4000;
/** Clears a screen's top bar. */
const TOAST_TOP_OFFSET = 62;

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [dialog, setDialog] = useState<DialogContent | null>(null);
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const feedback = useMemo<Feedback>(
    () => ({
      showDialog: setDialog,
      showToast: message => setToast({ message }),
    }),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const closeDialog = () => setDialog(null);
  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && (
        <View
          style={[
            layout.row,
            styles.toast,
            { top: insets.top + TOAST_TOP_OFFSET },
          ]}
        >
          <Icon icon={Info} size={18} color="onAccent" />
          <AppText
            variant="label"
            color="onAccent"
            maxScale={1.5}
            style={layout.shrink}
          >
            {toast.message}
          </AppText>
        </View>
      )}
      {dialog && (
        <ModalLayer label={dialog.title} onClose={closeDialog}>
          <DialogCard
            {...dialog}
            actions={dialog.actions.map(action => ({
              ...action,
              onPress: () => {
                closeDialog();
                action.onPress();
              },
            }))}
            onClose={closeDialog}
          />
        </ModalLayer>
      )}
    </FeedbackContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 16px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
