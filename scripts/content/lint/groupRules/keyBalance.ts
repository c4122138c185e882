import { isInRange, type Range } from '../../blueprint';
import { formatPercent, formatPercentRange } from '../../collections';
import type { LocatedQuestion } from '../../loadContent';
import { countKeyLetters, selectMultipleChoice } from '../measurements';
import type { Rule } from '../rule';

const SHARE_RANGE: Range = [0.12, 0.4];

export const keyBalance: Rule<LocatedQuestion[]> = {
  name: 'key-balance',
  findViolations(questions) {
    const total = selectMultipleChoice(questions).length;
    return countKeyLetters(questions)
      .filter(({ count }) => !isInRange(count / total, SHARE_RANGE))
      .map(({ letter, count }) => `${letter} is the key of ${count} of ${total} questions (${formatPercent(count / total, 1)}); expected ${formatPercentRange(SHARE_RANGE)}`);
  },
};
