import Svg, { Path } from 'react-native-svg';
import { useThemeColors } from '../theme/appearance';
import { BRAND_MARK } from '../theme/brandMark';

export function BrandMark({ size }: { size: number }) {
  const colors = useThemeColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Path d={BRAND_MARK.roundedSquarePath} fill={colors.surfaceEmphasis} />
      <Path
        d={BRAND_MARK.linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={BRAND_MARK.dotPath} fill={colors.onEmphasis} />
    </Svg>
  );
}
