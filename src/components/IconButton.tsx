import { createThemedStyles } from '../theme/appearance';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';
import { Icon, type IconProps } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends IconProps {
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'surface' | 'muted' | 'active';
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  variant = 'plain',
  isDisabled,
  size = 22,
  ...iconProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        size={size}
        color={variant === 'active' ? 'onAccent' : 'text'}
        {...iconProps}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  surface: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
  active: { backgroundColor: colors.accent },
}));
