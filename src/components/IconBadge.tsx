import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useThemeColors } from '../theme/appearance';
import { layout } from '../theme/layout';
import { Icon } from './Icon';

const TONES = {
  muted: { background: 'surfaceMuted', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  accent: { background: 'accentMuted', foreground: 'text' },
  gold: { background: 'accent', foreground: 'onAccent' },
  indigo: { background: 'tileIndigo', foreground: 'onTile' },
  teal: { background: 'tileTeal', foreground: 'onTile' },
  orange: { background: 'tileOrange', foreground: 'onTile' },
  green: { background: 'tileGreen', foreground: 'onTile' },
  success: { background: 'success', foreground: 'onStatus' },
  error: { background: 'error', foreground: 'onStatus' },
} as const;

export type BadgeTone = keyof typeof TONES;

export function IconBadge({
  icon,
  tone = 'muted',
  size = 38,
}: {
  icon: LucideIcon;
  tone?: BadgeTone;
  size?: number;
}) {
  const colors = useThemeColors();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        layout.centered,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon icon={icon} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}
