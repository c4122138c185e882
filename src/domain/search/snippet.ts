import type { MathTable } from '../bank/mathLayout';
import { getPlainText } from '../bank/spokenText';
import type { Question } from '../bank/types';
import { splitSearchWords } from './searchIndex';

export interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

/** Follows a display equation, which would otherwise run into the next sentence. */
const EQUATION_SEPARATOR = '•';
const SNIPPET_WORD_COUNT = 26;
const LEADING_CONTEXT_WORD_COUNT = 4;
/** Opening lines that many passages share, and that would make their rows look alike. */
const SHARED_OPENING_PATTERN =
  /^(The following text is [^\n.]*\.|While researching [^\n]*:|\*\*Text 1\*\*)\s*/;

/** The part of `question` that identifies it, starting near the first of the normalized `searchWords`. */
export function createSnippet(
  question: Question,
  searchWords: readonly string[],
  math: MathTable,
): SnippetSegment[] {
  const passage = question.passage ?? '';
  const distinctPassage = passage.replace(SHARED_OPENING_PATTERN, '');
  const sharedOpening =
    searchWords.length > 0
      ? passage.slice(0, passage.length - distinctPassage.length)
      : '';
  const stem = question.stem.replaceAll('\\]\n', `\\]${EQUATION_SEPARATOR}\n`);
  const tokens = getPlainText(
    [distinctPassage, stem, sharedOpening].join('\n'),
    math,
  ).split(/\s+/);
  const isMatch = (token: string) =>
    searchWords.length > 0 &&
    splitSearchWords(token).some(word =>
      searchWords.some(searchWord => word.startsWith(searchWord)),
    );
  const startIndex = Math.max(
    0,
    tokens.findIndex(isMatch) - LEADING_CONTEXT_WORD_COUNT,
  );

  const segments: SnippetSegment[] = [
    { text: startIndex > 0 ? '… ' : '', isMatch: false },
  ];
  for (const token of tokens.slice(
    startIndex,
    startIndex + SNIPPET_WORD_COUNT,
  )) {
    const lastSegment = segments[segments.length - 1];
    if (isMatch(token)) {
      segments.push(
        { text: token, isMatch: true },
        { text: ' ', isMatch: false },
      );
    } else if (lastSegment !== undefined) {
      lastSegment.text += `${token} `;
    }
  }
  const isTruncated = startIndex + SNIPPET_WORD_COUNT < tokens.length;
  return isTruncated ? [...segments, { text: '…', isMatch: false }] : segments;
}
