import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountdownText } from '../../components/CountdownText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MINUTE_MS } from '../../domain/calendar';
import { formatCount, formatCountdown } from '../../domain/format';
import { useFeedback } from '../../hooks/useFeedback';
import { useRemainingMs } from '../../hooks/useRemainingMs';
import { createThemedStyles } from '../../theme/appearance';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { useStage } from '../session/stageContext';

const WARNING_MINUTES = 5;

export function PlayerTimer() {
  const styles = useStyles();
  const { showToast } = useFeedback();
  const remainingMs = useRemainingMs(useStage().sessionId);
  const [isHidden, setIsHidden] = useState(false);
  const [hasWarned, setHasWarned] = useState(false);
  const isInWarningPeriod = remainingMs <= WARNING_MINUTES * MINUTE_MS;

  useEffect(() => {
    if (isInWarningPeriod && !hasWarned && remainingMs > 0) {
      setHasWarned(true);
      setIsHidden(false);
      showToast(
        `${formatCount(Math.ceil(remainingMs / MINUTE_MS), 'minute')} left`,
      );
    }
  }, [isInWarningPeriod, hasWarned, remainingMs, showToast]);

  const color = isInWarningPeriod ? 'error' : 'text';
  return (
    <View style={styles.touchArea}>
      <View
        accessible={!isHidden}
        role="timer"
        aria-label={
          isHidden ? undefined : `${formatCountdown(remainingMs)} left`
        }
        style={[styles.pill, isInWarningPeriod && styles.warning]}
      >
        {isHidden ? (
          <Icon icon={Timer} color={color} />
        ) : (
          <CountdownText
            remainingMs={remainingMs}
            variant="heading"
            color={color}
          />
        )}
        <Icon icon={isHidden ? Eye : EyeOff} size={15} color="textMuted" />
      </View>
      {/* A separate element, so that the button's label does not change every second. */}
      <Touchable
        aria-label={isHidden ? 'Show timer' : 'Hide timer'}
        onPress={() => setIsHidden(!isHidden)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginRight: SPACING.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 1,
    minHeight: 32,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  warning: { backgroundColor: colors.errorMuted },
}));
