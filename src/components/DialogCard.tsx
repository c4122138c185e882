import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, View, type Text } from 'react-native';
import { useScreenReaderFocus } from '../hooks/useScreenReaderFocus';
import { createThemedStyles } from '../theme/appearance';
import { layout } from '../theme/layout';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconBadge } from './IconBadge';

export interface DialogContent {
  icon: LucideIcon;
  title: string;
  message: string;
  actions: readonly Pick<ButtonProps, 'label' | 'variant' | 'onPress'>[];
  closeLabel: string;
}

/** An alert card, for use inside ModalLayer. */
export function DialogCard({
  icon,
  title,
  message,
  actions,
  closeLabel,
  onClose,
}: DialogContent & { onClose: () => void }) {
  const styles = useStyles();
  const titleRef = useScreenReaderFocus<Text>();
  return (
    <ScrollView style={styles.card} contentContainerStyle={styles.content}>
      <IconBadge icon={icon} tone="gold" size={52} />
      <AppText ref={titleRef} role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      <View style={[layout.smallStack, styles.actions]}>
        {actions.map(action => (
          <Button key={action.label} {...action} />
        ))}
        <Button
          label={closeLabel}
          variant={actions.length === 0 ? 'primary' : 'text'}
          onPress={onClose}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 380,
    maxHeight: '86%',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
  actions: { alignSelf: 'stretch', marginTop: SPACING.md },
}));
