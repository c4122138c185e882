import type { Range } from '../../blueprint';
import type { LocatedQuestion } from '../../loadContent';
import { countKeyLetters, selectMultipleChoice } from '../measurements';
import { findShareViolations, type Rule } from '../rule';

const SHARE_RANGE: Range = [0.12, 0.4];

export const keyBalance: Rule<LocatedQuestion[]> = {
  name: 'key-balance',
  findViolations(questions) {
    const total = selectMultipleChoice(questions).length;
    return countKeyLetters(questions).flatMap(({ letter, count }) =>
      findShareViolations(
        `key ${letter} (${count} of ${total})`,
        count / total,
        SHARE_RANGE,
      ),
    );
  },
};
