import { parseMarkup } from '../../../../src/domain/bank/markup';
import { selectMessages, type Rule } from '../rule';
import { listProseLines, quoteMatches } from '../text';

const STRAY_PATTERN =
  /\\[a-zA-Z]*|\^|`|(?<=\s)\*(?=\s)|(?<=\d)\*(?=\d)|<\/?(?!u>)[a-z]+>|(?<!_)(_{1,5}|_{7,})(?!_)/g;

function isBalanced(line: string): boolean {
  const delimiters = line.match(/\*\*|\*|<\/?u>/g) ?? [];
  const isPaired = (delimiter: string) =>
    delimiters.filter(other => other === delimiter).length % 2 === 0;
  const underlineTags = delimiters
    .filter(delimiter => delimiter.startsWith('<'))
    .join('');
  return isPaired('*') && isPaired('**') && /^(<u><\/u>)*$/.test(underlineTags);
}

function hasBoldItalic(markup: string): boolean {
  return parseMarkup(markup)
    .flatMap(block => (block.kind === 'displayMath' ? [] : block.spans))
    .some(
      span =>
        span.kind === 'text' &&
        span.styles.includes('bold') &&
        span.styles.includes('italic'),
    );
}

export const balancedMarkup: Rule<string> = {
  name: 'balanced-markup',
  findViolations: markup => [
    ...listProseLines(markup).flatMap(line => [
      ...selectMessages([
        [
          !isBalanced(line),
          `unclosed *, ** or <u> in the line "${line.slice(0, 40)}"`,
        ],
      ]),
      ...quoteMatches(line, STRAY_PATTERN).map(
        quote => `stray markup outside TeX in ${quote}`,
      ),
    ]),
    ...selectMessages([
      [hasBoldItalic(markup), 'bold and italic cannot be nested'],
    ]),
  ],
};
