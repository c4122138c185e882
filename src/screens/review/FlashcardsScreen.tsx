import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { MessageState } from '../../components/MessageState';
import { MeterBar } from '../../components/MeterBar';
import { StackPage } from '../../components/StackPage';
import type { Domain } from '../../domain/bank/taxonomy';
import type { Flashcard } from '../../domain/bank/types';
import { formatCount } from '../../domain/format';
import {
  partitionDeck,
  selectFlashcardRound,
} from '../../domain/study/flashcardDecks';
import { useBank } from '../../hooks/useBank';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useStudyActions, useStudyState } from '../../hooks/useStudyStore';
import type { RootScreenProps } from '../../navigation/routes';
import { layout } from '../../theme/layout';
import { FlashcardFace } from './FlashcardFace';

function useDeck(domain: Domain | undefined): {
  nextRound: Flashcard[];
  hasPendingCards: boolean;
} {
  const { flashcards } = useBank();
  const { items, today } = useStudyState(state => ({
    items: state.flashcardItems,
    today: state.today,
  }));
  const cards = domain
    ? flashcards.filter(card => card.domain === domain)
    : partitionDeck(flashcards, items, today).dueCards;
  const { dueCards, newCards } = partitionDeck(cards, items, today);
  return {
    nextRound: selectFlashcardRound(cards, items, today),
    hasPendingCards: dueCards.length + newCards.length > 0,
  };
}

function FlashcardRound({
  domain,
  onNextRound,
}: {
  domain?: Domain;
  onNextRound: () => void;
}) {
  const navigation = useRootNavigation();
  const { gradeFlashcard } = useStudyActions();
  const { nextRound, hasPendingCards } = useDeck(domain);
  const [cards] = useState(nextRound);
  const [knownFlags, setKnownFlags] = useState<boolean[]>([]);
  const [isFlipped, setIsFlipped] = useState(false);
  const lastGradedId = useRef<string | null>(null);
  const card = cards[knownFlags.length];
  const topBar = { title: 'Flashcards', onBack: navigation.goBack };
  const stepKey = `${knownFlags.length}-${isFlipped}`;

  if (card === undefined) {
    const knownCount = knownFlags.filter(Boolean).length;
    const missedNote =
      knownCount < cards.length ? ' The rest come back tomorrow.' : '';
    return (
      <>
        <StackPage
          topBar={topBar}
          footer={
            <View style={layout.tileRow}>
              {hasPendingCards && (
                <Button
                  label="Keep going"
                  variant="secondary"
                  onPress={onNextRound}
                  style={layout.fill}
                />
              )}
              <Button
                label="Done"
                onPress={navigation.goBack}
                style={layout.fill}
              />
            </View>
          }
        >
          <MessageState
            icon={PartyPopper}
            title="Round complete"
            message={`You knew ${knownCount} of ${formatCount(cards.length, 'card')}.${missedNote}`}
          />
        </StackPage>
        <DoubleTapGuard key={stepKey} />
      </>
    );
  }

  const gradeCard = (isKnown: boolean) => {
    // Two presses can arrive before the next render.
    if (lastGradedId.current !== card.id) {
      lastGradedId.current = card.id;
      gradeFlashcard(card.id, isKnown);
      setKnownFlags([...knownFlags, isKnown]);
      setIsFlipped(false);
    }
  };
  const footer = isFlipped ? (
    <View style={layout.tileRow}>
      <Button
        label="Don’t know"
        variant="secondary"

        onPress={() => gradeCard(false)}
        style={layout.fill}
      />
      <Button
        label="Know"

        onPress={() => gradeCard(true)}
        style={layout.fill}
      />
    </View>
  ) : (
    <Button label="Flip" onPress={() => setIsFlipped(true)} />
  );

  return (
    <>
      <StackPage topBar={topBar} footer={footer} contentKey={card.id}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <MeterBar
              fraction={knownFlags.length / cards.length}
              color="primary"
              trackColor="surface"
            />
          </View>
          <AppText variant="captionStrong">
            {knownFlags.length + 1} of {cards.length}
          </AppText>
        </View>
        <FlashcardFace
          key={stepKey}
          card={card}
          isFlipped={isFlipped}
          onFlip={() => setIsFlipped(!isFlipped)}
        />
      </StackPage>
      <DoubleTapGuard key={stepKey} />
    </>
  );
}

export function FlashcardsScreen({ route }: RootScreenProps<'Flashcards'>) {
  const [roundIndex, setRoundIndex] = useState(0);
  return (
    <FlashcardRound
      key={roundIndex}
      domain={route.params.domain}
      onNextRound={() => setRoundIndex(roundIndex + 1)}
    />
  );
}
