import type { LocatedQuestion } from '../../loadContent';
import { selectMessages, type Rule } from '../rule';
import { countWords } from '../text';

const MIN_WORD_COUNT = 40;

export const rationaleLength: Rule<LocatedQuestion> = {
  name: 'rationale-length',
  findViolations({ rationale }) {
    const wordCount = countWords(rationale);
    return selectMessages([
      [
        wordCount < MIN_WORD_COUNT,
        `rationale has ${wordCount} words (a TeX expression is one); the minimum is ${MIN_WORD_COUNT}`,
      ],
    ]);
  },
};
