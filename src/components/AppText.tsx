import type { Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTextMetrics, useThemeColors } from '../theme/appearance';
import type { ColorName } from '../theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Limits the font scale inside a container that cannot grow. */
  maxScale?: number;
  ref?: Ref<Text>;
}

/** The text primitive. It applies the font scale itself, so that text and SVG scale alike. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  maxScale,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useThemeColors();
  const metrics = useTextMetrics(variant, maxScale);
  const { fontFamily } = TEXT_VARIANTS[variant];
  return (
    <Text
      allowFontScaling={false}
      style={[
        { fontFamily, color: colors[color], textAlign: align },
        metrics,
        style,
      ]}
      {...textProps}
    />
  );
}
