import { View, type Text } from 'react-native';
import Animated, { FlipInEasyY } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { RichText } from '../../components/richText/RichText';
import { Touchable } from '../../components/Touchable';
import type { Flashcard } from '../../domain/bank/types';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '../../theme/tokens';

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
        <AppText
          ref={captionRef}
          variant="captionStrong"
          color="textMuted"
          align="center"
        >
          {card.domain}
        </AppText>
        <View style={[layout.stack, styles.content]}>
          <RichText
            markup={card.front}
            align="center"
            color={isFlipped ? 'textMuted' : 'text'}
          />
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
