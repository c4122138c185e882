import { View, type Text } from 'react-native';
import Animated, { FlipInEasyY } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { DOMAIN_ICONS } from '../../components/domainIcons';
import { IconBadge } from '../../components/IconBadge';
import { RichText } from '../../components/richText/RichText';
import { Touchable } from '../../components/Touchable';
import type { Flashcard } from '../../domain/bank/types';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import {
  AppearanceContext,
  createThemedStyles,
  useAppearance,
} from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '../../theme/tokens';

const FRONT_TEXT_SCALE = 1.35;
const FLIP_ANIMATION = FlipInEasyY.duration(MOTION_DURATION_MS);

/** One side of a card. The back repeats the front above the answer. */
export function FlashcardFace({
  card,
  isFlipped,
  onFlip,
}: {
  card: Flashcard;
  isFlipped: boolean;
  onFlip: () => void;
}) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const appearance = useAppearance();
  const captionRef = useScreenReaderFocus<Text>();
  return (
    <Animated.View
      entering={isFlipped ? FLIP_ANIMATION : undefined}
      style={styles.frame}
    >
      {/* Screen readers use the footer's Flip button, so that the card's text stays navigable. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={onFlip}
        style={[cardStyles.surface, styles.card]}
      >
        <View style={[layout.centered, layout.smallStack]}>
          <IconBadge
            icon={DOMAIN_ICONS[card.domain]}
            tone={isFlipped ? 'gold' : 'indigo'}
            size={48}
          />
          <AppText
            ref={captionRef}
            variant="captionStrong"
            color="textMuted"
            align="center"
          >
            {card.domain}
          </AppText>
        </View>
        <View style={[layout.stack, styles.content]}>
          <AppearanceContext
            value={
              isFlipped
                ? appearance
                : {
                    ...appearance,
                    readingScale: appearance.readingScale * FRONT_TEXT_SCALE,
                  }
            }
          >
            <RichText
              markup={card.front}
              align="center"
              color={isFlipped ? 'textMuted' : 'text'}
            />
          </AppearanceContext>
          {isFlipped && (
            <>
              <View style={styles.rule} />
              <RichText markup={card.back} align="center" />
            </>
          )}
        </View>
        <AppText variant="caption" color="textMuted" align="center">
          {isFlipped ? 'Did you know it?' : 'Think of the answer, then flip'}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    gap: SPACING.lg,
    padding: SPACING.xl - SPACING.xs,
    borderRadius: RADIUS.panel,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  content: { flexGrow: 1, justifyContent: 'center' },
  rule: {
    alignSelf: 'center',
    width: 48,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentStrong,
  },
}));
