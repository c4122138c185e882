import { isInRange, type Range } from '../../blueprint';
import type { LocatedQuestion } from '../../loadContent';
import { selectMessages, type Rule } from '../rule';
import { countWords } from '../text';

export const passageLength: Rule<LocatedQuestion> = {
  name: 'passage-length',
  findViolations({ passage, subskill }) {
    if (passage === undefined) {
      return [];
    }
    const range: Range = [
      25,
      subskill === 'Cross-Text Connections' ? 160 : 150,
    ];
    const wordCount = countWords(passage);
    return selectMessages([
      [
        !isInRange(wordCount, range),
        `passage has ${wordCount} words; expected ${range.join('–')}`,
      ],
    ]);
  },
};
