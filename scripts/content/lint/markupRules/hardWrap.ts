import {
  parseMarkup,
  type MarkupBlock,
} from '../../../../src/domain/bank/markup';
import { listAdjacentPairs } from '../../collections';
import type { Rule } from '../rule';

const MIN_WRAPPED_LINE_LENGTH = 50;
const INCOMPLETE_ENDING_PATTERN = /(,|\b(the|an?|of|and|in|by|with|from))$/;

function getParagraphText(block: MarkupBlock): string {
  return block.kind === 'paragraph'
    ? block.spans
        .map(span => (span.kind === 'text' ? span.text : `(${span.tex})`))
        .join('')
    : '';
}

function isWrapped(line: string, nextLine: string): boolean {
  return (
    line.length >= MIN_WRAPPED_LINE_LENGTH &&
    ((/[^.?!:”]$/.test(line) && /^\p{Ll}/u.test(nextLine)) ||
      (INCOMPLETE_ENDING_PATTERN.test(line) && /^[\p{L}\d]/u.test(nextLine)))
  );
}

export const hardWrap: Rule<string> = {
  name: 'hard-wrap',
  findViolations: markup =>
    listAdjacentPairs(parseMarkup(markup).map(getParagraphText))
      .filter(lines => isWrapped(...lines))
      .map(
        ([line]) =>
          `a line break splits the sentence after "${line.slice(-30)}"`,
      ),
};
