import { groupItems } from '../../../../src/domain/collections';
import { locateMessages, type BankRule, type FindingLocation } from '../rule';

export const uniqueIds: BankRule<
  Record<'questions' | 'flashcards' | 'forms', FindingLocation[]>
> = {
  name: 'unique-ids',
  findViolations: ({ questions, flashcards, forms }) =>
    [
      ...groupItems(
        [...questions, ...flashcards, ...forms],
        item => item.id,
      ).values(),
    ].flatMap(([first, ...duplicates]) =>
      duplicates.flatMap(duplicate =>
        locateMessages(duplicate, [`id is already used in ${first?.path}`]),
      ),
    ),
};
