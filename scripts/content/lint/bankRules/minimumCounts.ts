import {
  getDomainSection,
  SECTIONS,
  SUBSKILLS,
} from '../../../../src/domain/bank/taxonomy';
import {
  FORM_COUNT_PER_ROUTE,
  FORM_ROUTES,
  MIN_FLASHCARD_COUNTS,
  MIN_QUESTION_COUNTS,
} from '../../blueprint';
import {
  getGroupLocation,
  selectGroup,
  type LocatedBank,
} from '../locatedBank';
import { locateMessages, selectMessages, type BankRule } from '../rule';

function findShortage(
  items: unknown[],
  itemName: string,
  minimum: number,
): string[] {
  return selectMessages([
    [
      items.length < minimum,
      `${items.length} ${itemName}; the minimum is ${minimum}`,
    ],
  ]);
}

export const minimumCounts: BankRule<Omit<LocatedBank, 'solveRecords'>> = {
  name: 'minimum-counts',
  findViolations: ({ questions, flashcards, forms }) => [
    ...SUBSKILLS.flatMap(subskill =>
      locateMessages(
        getGroupLocation(subskill),
        findShortage(
          selectGroup(questions, subskill),
          'questions',
          MIN_QUESTION_COUNTS[subskill],
        ),
      ),
    ),
    ...SECTIONS.flatMap(section =>
      locateMessages(getGroupLocation(section), [
        ...findShortage(
          flashcards.filter(card => getDomainSection(card.domain) === section),
          'flashcards',
          MIN_FLASHCARD_COUNTS[section],
        ),
        ...FORM_ROUTES.flatMap(route =>
          findShortage(
            forms.filter(
              form => form.section === section && form.route === route,
            ),
            `forms with route ${route}`,
            FORM_COUNT_PER_ROUTE,
          ),
        ),
      ]),
    ),
  ],
};
