import type { LucideIcon } from 'lucide-react-native';
import { useThemeColors } from '../theme/appearance';
import type { ColorName } from '../theme/colors';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon. The enclosing control carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled = false,
}: IconProps) {
  const colors = useThemeColors();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
    />
  );
}
