import { BLANK } from '../../../../src/domain/bank/markup';
import type { LocatedQuestion } from '../../loadContent';
import { getChoiceName } from '../fields';
import type { Rule } from '../rule';
import { extractProse } from '../text';

const OVERLAP_LENGTHS = [1, 2, 3, 4];

function listTokens(markup: string): string[] {
  return (
    extractProse(markup)
      .toLowerCase()
      .match(/[\p{L}\d’-]+|\S/gu) ?? []
  );
}

/** Returns the words or punctuation that both end `left` and start `right`. */
function findOverlaps(left: string[], right: string[]): string[] {
  return OVERLAP_LENGTHS.filter(
    length => length <= Math.min(left.length, right.length),
  )
    .map(
      length =>
        [
          left.slice(-length).join(' '),
          right.slice(0, length).join(' '),
        ] as const,
    )
    .filter(([suffix, prefix]) => suffix === prefix)
    .map(([suffix]) => suffix);
}

export const doubledWord: Rule<LocatedQuestion> = {
  name: 'doubled-word',
  findViolations({ passage = '', choices = [] }) {
    const [before, after] = passage.split(BLANK).map(listTokens);
    if (!before || !after) {
      return [];
    }
    return choices.flatMap((choice, index) => {
      const tokens = listTokens(choice.text ?? '');
      return [
        ...findOverlaps(before, tokens),
        ...findOverlaps(tokens, after),
      ].map(
        overlap =>
          `${getChoiceName(index)} doubles "${overlap}" when it fills the blank`,
      );
    });
  },
};
