import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { SliderSetting } from '../../domain/calculator/compileRows';
import { formatNumber } from '../../domain/calculator/formatResults';
import { clampNumber, roundToMultiple } from '../../domain/calculator/numbers';
import { getSliderRange } from '../../domain/calculator/sliderRange';
import { createThemedStyles } from '../../theme/appearance';
import { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { useMeasuredSize } from './useMeasuredSize';

const THUMB_SIZE = 20;
const DRAG_THRESHOLD = 4;

interface ConstantSliderProps extends SliderSetting {
  onPreview: (value: number) => void;
  onCommit: (value: number) => void;
  /** Starts a row that sets the constant to any value. Absent when no row is free. */
  onTypeValue?: () => void;
}

export function ConstantSlider({
  letter,
  value,
  onPreview,
  onCommit,
  onTypeValue,
}: ConstantSliderProps) {
  const styles = useStyles();
  const [trackSize, handleTrackLayout] = useMeasuredSize();
  // The range stays fixed during a drag, so that the thumb stays under the finger.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const { limit, step } = getSliderRange(dragStartValue ?? value);
  const travel = (trackSize?.width ?? THUMB_SIZE) - THUMB_SIZE;
  const valueText = `${letter} = ${formatNumber(value)}`;

  function getValueAt(x: number): number {
    const ratio = clampNumber((x - THUMB_SIZE / 2) / Math.max(1, travel), 0, 1);
    return roundToMultiple((2 * ratio - 1) * limit, step);
  }

  function stepValue(direction: number) {
    onCommit(roundToMultiple(value + direction * step, step));
  }

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: () => setDragStartValue(value),
    onUpdate: ({ x }) => {
      if (getValueAt(x) !== value) {
        onPreview(getValueAt(x));
      }
    },
    onDeactivate: ({ x }) => {
      setDragStartValue(null);
      onCommit(getValueAt(x));
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({ x }) => onCommit(getValueAt(x)),
  });
  const gesture = useCompetingGestures(pan, tap);

  const valueLabel = (
    <AppText numberOfLines={1} maxScale={1.3} style={styles.value}>
      {valueText}
    </AppText>
  );

  return (
    <View style={styles.row}>
      {onTypeValue ? (
        <Touchable
          aria-label={`${valueText}. Type a value`}
          onPress={onTypeValue}
          style={styles.valueBox}
        >
          {valueLabel}
        </Touchable>
      ) : (
        <View style={styles.valueBox}>{valueLabel}</View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={`Value of ${letter}`}
          aria-valuemin={-limit}
          aria-valuemax={limit}
          aria-valuenow={Math.round(value)}
          aria-valuetext={formatNumber(value)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={handleTrackLayout}
          style={styles.slider}
        >
          <View style={styles.track} />
          <View
            style={[styles.thumb, { left: (travel * (value / limit + 1)) / 2 }]}
          />
        </View>
      </GestureDetector>
      <IconButton
        icon={Minus}
        label={`Decrease ${letter}`}
        size={18}
        onPress={() => stepValue(-1)}
      />
      <IconButton
        icon={Plus}
        label={`Increase ${letter}`}
        size={18}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  valueBox: {
    minWidth: 76,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: SPACING.sm,
  },
  value: { fontFamily: FONTS.serifSemiBold },
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: SPACING.xs,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
    pointerEvents: 'none',
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
