import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../theme/appearance';
import { MOTION_DURATION_MS, RADIUS } from '../theme/tokens';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row with a gold toggle. The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbMotion = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  const toggle = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.activeThumb, thumbMotion]}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} accessory={toggle} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 50,
    padding: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceSunken,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
  },
  activeThumb: { backgroundColor: colors.onAccent },
}));
