import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { layout } from '../theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { MeterBar } from './MeterBar';
import { Touchable } from './Touchable';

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
