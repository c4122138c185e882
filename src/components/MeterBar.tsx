import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useThemeColors } from '../theme/appearance';
import type { ColorName } from '../theme/colors';
import { layout } from '../theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const BAR_HEIGHT = 8;

interface MeterBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  trackColor?: ColorName;
}

/** A decorative bar. The text beside it carries the value. */
export function MeterBar({
  fraction,
  color,
  trackColor = 'surfaceMuted',
}: MeterBarProps) {
  const colors = useThemeColors();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
      <Rect
        width="100%"
        height={BAR_HEIGHT}
        rx={BAR_HEIGHT / 2}
        fill={colors[trackColor]}
      />
      <Rect
        width={`${percent}%`}
        height={BAR_HEIGHT}
        rx={BAR_HEIGHT / 2}
        fill={colors[color]}
      />
    </Svg>
  );
}

function getAccuracyColor(accuracy: number): ColorName {
  if (accuracy >= 0.75) {
    return 'success';
  }
  return accuracy >= 0.55 ? 'accentStrong' : 'flag';
}

interface AccuracyRowProps {
  label: string;
  value: string;
  /** Null when there is not enough data. */
  accuracy: number | null;
  onPress?: () => void;
}

export function AccuracyRow({
  label,
  value,
  accuracy,
  onPress,
}: AccuracyRowProps) {
  const content = (
    <>
      <View style={layout.spreadRow}>
        <AppText variant="label" style={layout.fill}>
          {label}
        </AppText>
        <AppText
          variant={accuracy === null ? 'caption' : 'label'}
          color={accuracy === null ? 'textMuted' : 'text'}
          maxScale={1.4}
        >
          {value}
        </AppText>
      </View>
      <MeterBar
        fraction={accuracy ?? 0}
        color={getAccuracyColor(accuracy ?? 0)}
      />
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, styles.pressableRow]}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs + 2 },
  pressableRow: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
});
