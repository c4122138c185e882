import Flag from 'lucide-react-native/icons/flag';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';

interface QuestionBarProps {
  questionNumber: number;
  isMarked: boolean;
  onToggleMark: () => void;
  children?: ReactNode;
}

export function QuestionBar({
  questionNumber,
  isMarked,
  onToggleMark,
  children,
}: QuestionBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View aria-hidden style={[layout.centered, styles.number]}>
        <AppText variant="label" color="onPrimary" maxScale={1.4}>
          {questionNumber}
        </AppText>
      </View>
      <Touchable
        role="checkbox"
        aria-label="Mark for review"
        aria-checked={isMarked}
        onPress={onToggleMark}
        style={[layout.row, styles.mark]}
      >
        <Icon
          icon={Flag}
          size={17}
          color={isMarked ? 'flag' : 'text'}
          isFilled={isMarked}
        />
        <AppText variant="captionStrong" maxScale={1.5} style={layout.shrink}>
          {isMarked ? 'Marked for review' : 'Mark for review'}
        </AppText>
      </Touchable>
      {children}
    </View>
  );
}

export function CrossOutToggle({
  isOn,
  onToggle,
}: {
  isOn: boolean;
  onToggle: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label="Cross out choices"
      aria-checked={isOn}
      onPress={onToggle}
      style={[layout.centered, styles.toggle, isOn && styles.activeToggle]}
    >
      <Icon icon={Strikethrough} size={18} color={isOn ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  number: { minWidth: 40, backgroundColor: colors.primary },
  mark: { flex: 1, paddingHorizontal: SPACING.md },
  toggle: { width: MIN_TOUCH_SIZE },
  activeToggle: { backgroundColor: colors.accent },
}));
