import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/appearance';
import { layout } from '../theme/layout';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function InfoNote({
  text,
  isError = false,
}: {
  text: string;
  isError?: boolean;
}) {
  const styles = useStyles();
  const color = isError ? 'error' : 'text';
  return (
    <View
      role={isError ? 'alert' : undefined}

      style={[styles.note, isError && styles.error]}
    >
      <Icon icon={isError ? TriangleAlert : Info} size={18} color={color} />
      <AppText variant="caption" color={color} style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  note: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  error: { backgroundColor: colors.errorMuted, borderColor: colors.error },
}));
