import {
  convertToPlainText,
  parseMarkup,
} from '../../../src/domain/bank/markup';

/** Stands for one TeX expression in text from which the TeX is removed. */
const TEX_PLACEHOLDER = 'X';

export function extractProse(markup: string): string {
  return convertToPlainText(markup, () => TEX_PLACEHOLDER);
}

/** Returns the lines of `markup` without TeX, but with their style delimiters. */
export function listProseLines(markup: string): string[] {
  return markup
    .replace(/\\\[[\s\S]+?\\\]/g, '\n')
    .replace(/\\\(.+?\\\)/g, TEX_PLACEHOLDER)
    .split('\n');
}

export function listTexExpressions(markup: string): string[] {
  return parseMarkup(markup).flatMap(block =>
    block.kind === 'displayMath'
      ? [block.tex]
      : block.spans.flatMap(span => (span.kind === 'math' ? [span.tex] : [])),
  );
}

/** A blank and a TeX expression each count as one word. */
export function countWords(markup: string): number {
  return extractProse(markup)
    .split(/\s+/)
    .filter(token => /[\p{L}\d_]/u.test(token)).length;
}

export function listLowercaseWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\d]+(?:’\p{L}+)?/gu) ?? [];
}

/** Quotes each match of the global `pattern` in `text` with the characters around it. */
export function quoteMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(
    match =>
      `"${text.slice(Math.max(0, match.index - 15), match.index + match[0].length + 15)}"`,
  );
}

/** Removes differences of case, spacing and punctuation. */
export function normalizePhrase(phrase: string): string {
  return listLowercaseWords(phrase).join(' ');
}
