import Svg, { Rect } from 'react-native-svg';
import { useThemeColors } from '../theme/appearance';
import type { ColorName } from '../theme/colors';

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
