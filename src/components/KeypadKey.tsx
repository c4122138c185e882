import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/appearance';
import { FONTS, MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Metropolis lacks these glyphs. */
const SERIF_GLYPH_PATTERN = /[π√≤≥²³ⁿ]/;
const WORD_PATTERN = /[a-z]{2}/i;

export interface KeypadKeyProps {
  label: string;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  /** Replaces `label` on screen. */
  icon?: LucideIcon;
  variant: 'digit' | 'function';
  onPress: () => void;
}

/** One key in a row of a keypad. Its margin is part of the touch target, so rows need no gap. */
export function KeypadKey({
  label,
  spokenLabel = label,
  icon,
  variant,
  onPress,
}: KeypadKeyProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.key}>
      <View style={[styles.face, styles[variant]]}>
        {icon ? (
          <Icon icon={icon} />
        ) : (
          <AppText
            variant={WORD_PATTERN.test(label) ? 'captionStrong' : 'heading'}
            maxScale={1.15}
            numberOfLines={1}
            style={
              SERIF_GLYPH_PATTERN.test(label) ? styles.serif : styles.sansSerif
            }
          >
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  key: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 2.5 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.sm,
    boxShadow: `0 1px 0 ${colors.shadow}`,
  },
  digit: { backgroundColor: colors.surface },
  function: { backgroundColor: colors.surfaceSunken },
  sansSerif: { fontFamily: FONTS.semiBold },
  serif: { fontFamily: FONTS.serifSemiBold },
}));
