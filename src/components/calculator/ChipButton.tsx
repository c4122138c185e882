import { View } from 'react-native';
import { createThemedStyles } from '../../theme/appearance';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface ChipButtonProps {
  label: string;
  spokenLabel: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** Shows a setting and switches it to its next value. */
export function ChipButton({
  label,
  spokenLabel,
  isHighlighted = false,
  onPress,
}: ChipButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.button}>
      <View style={[styles.chip, isHighlighted && styles.highlighted]}>
        <AppText
          variant="captionStrong"
          color={isHighlighted ? 'onAccent' : 'text'}
          maxScale={1.2}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  chip: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  highlighted: { backgroundColor: colors.accent },
}));
