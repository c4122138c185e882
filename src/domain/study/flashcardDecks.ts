import type { Flashcard } from '../bank/types';
import type { LocalDate } from '../calendar';
import { isDue, type ReviewItems } from './reviewSchedule';

const MAX_ROUND_LENGTH = 20;

export function partitionDeck(
  cards: readonly Flashcard[],
  items: ReviewItems,
  today: LocalDate,
) {
  return {
    dueCards: cards.filter(card => isDue(items[card.id], today)),
    newCards: cards.filter(card => !(card.id in items)),
  };
}

/** Due cards and then new ones. When there are neither, the cards that fall due soonest. */
export function selectFlashcardRound(
  cards: readonly Flashcard[],
  items: ReviewItems,
  today: LocalDate,
): Flashcard[] {
  const { dueCards, newCards } = partitionDeck(cards, items, today);
  const pendingCards = [...dueCards, ...newCards];
  const getDueTimeMs = (card: Flashcard) =>
    Date.parse(items[card.id]?.dueDate ?? '9999-12-31');
  const roundCards =
    pendingCards.length > 0
      ? pendingCards
      : [...cards].sort(
          (first, second) => getDueTimeMs(first) - getDueTimeMs(second),
        );
  return roundCards.slice(0, MAX_ROUND_LENGTH);
}
