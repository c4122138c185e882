import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconBadge } from './IconBadge';

interface MessageStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'variant'>;
}

/** An empty or error state. */
export function MessageState({
  icon,
  title,
  message,
  action,
}: MessageStateProps) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone="gold" size={56} />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 340 },
  action: { marginTop: SPACING.md, minWidth: 200, maxWidth: '100%' },
});
