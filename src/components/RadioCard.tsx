import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/appearance';
import { layout } from '../theme/layout';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Tag } from './Chips';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RadioCardProps {
  title: string;
  subtitle: string;
  badge?: string;
  value?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function RadioCard({
  title,
  subtitle,
  badge,
  value,
  isSelected,
  isDisabled,
  onPress,
}: RadioCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View
        style={[
          layout.centered,
          styles.radio,
          isSelected && styles.selectedRadio,
        ]}
      >
        {isSelected && <Icon icon={Check} size={14} color="onPrimary" />}
      </View>
      <View style={layout.fill}>
        <View style={layout.wrapRow}>
          <AppText variant="label" style={layout.shrink}>
            {title}
          </AppText>
          {badge !== undefined && <Tag label={badge} isAccented />}
        </View>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      {value !== undefined && (
        <AppText variant="heading" maxScale={1.3}>
          {value}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: {
    borderColor: colors.primary,
    borderWidth: 2,
    paddingHorizontal: SPACING.lg - 1,
    paddingVertical: SPACING.sm - 1,
  },
  radio: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  selectedRadio: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
}));
