import { SUBSKILLS } from '../../../../src/domain/bank/taxonomy';
import {
  MEDIAN_PASSAGE_TOLERANCE,
  MEDIAN_PASSAGE_WORD_COUNTS,
} from '../../blueprint';
import {
  getGroupLocation,
  selectGroup,
  type BankQuestions,
} from '../locatedBank';
import { computeMedianPassageWordCount } from '../measurements';
import { locateMessages, selectMessages, type BankRule } from '../rule';
import { formatShare } from '../shares';

export const passageMedians: BankRule<BankQuestions> = {
  name: 'passage-medians',
  findViolations: ({ questions }) =>
    SUBSKILLS.flatMap(subskill => {
      const expected = MEDIAN_PASSAGE_WORD_COUNTS[subskill];
      const median = computeMedianPassageWordCount(
        selectGroup(questions, subskill),
      );
      return locateMessages(
        getGroupLocation(subskill),
        selectMessages([
          [
            expected !== undefined &&
              Math.abs(median - expected) > expected * MEDIAN_PASSAGE_TOLERANCE,
            `the median passage has ${median} words; expected ${expected} within ${formatShare(MEDIAN_PASSAGE_TOLERANCE)}`,
          ],
        ]),
      );
    }),
};
