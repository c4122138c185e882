import {
  BLANK,
  convertToPlainText,
  parseMarkup,
  type InlineSpan,
  type MarkupBlock,
} from './markup';
import { getMathLabels, type MathTable } from './mathLayout';

const PUNCTUATION_NAMES: Record<string, string> = {
  ',': 'comma',
  '.': 'period',
  ';': 'semicolon',
  ':': 'colon',
  '—': 'dash',
  '?': 'question mark',
  '!': 'exclamation point',
  '(': 'open parenthesis',
  ')': 'close parenthesis',
  '“': 'open quote',
  '”': 'close quote',
  '’': 'apostrophe',
};
/** Matches a number whole, so that its separators are not named. */
const NUMBER_OR_PUNCTUATION_PATTERN = /\d+(?:[.,:]\d+)+|[^\w\s]/g;

function isUnderlined(span: InlineSpan | undefined): boolean {
  return span?.kind === 'text' && span.styles.includes('underline');
}

function namePunctuation(text: string): string {
  return text.replace(NUMBER_OR_PUNCTUATION_PATTERN, match => {
    const name = PUNCTUATION_NAMES[match];
    return name === undefined ? match : ` ${name} `;
  });
}

function convertBlockToSpeech(
  block: MarkupBlock,
  math: MathTable,
  convertText: (text: string) => string,
): string {
  if (block.kind === 'displayMath') {
    return getMathLabels(block.tex, math).spokenText;
  }
  return block.spans
    .map((span, index, spans) => {
      if (span.kind === 'math') {
        return getMathLabels(span.tex, math).spokenText;
      }
      const startsUnderline =
        isUnderlined(span) && !isUnderlined(spans[index - 1]);
      const endsUnderline =
        isUnderlined(span) && !isUnderlined(spans[index + 1]);
      return [
        startsUnderline ? '(begin underline) ' : '',
        convertText(span.text.replaceAll(BLANK, 'blank')),
        endsUnderline ? ' (end underline)' : '',
      ].join('');
    })
    .join('');
}

/** Returns `markup` as one line of unstyled text, for list snippets and search. */
export function getPlainText(markup: string, math: MathTable): string {
  return convertToPlainText(markup, tex => getMathLabels(tex, math).plainText);
}

export function getSpokenBlockText(
  block: MarkupBlock,
  math: MathTable,
): string {
  return convertBlockToSpeech(block, math, text => text);
}

/** Returns the screen-reader label of `markup`, which announces blanks and underlines. */
export function getSpokenText(markup: string, math: MathTable): string {
  return parseMarkup(markup)
    .map(block => getSpokenBlockText(block, math))
    .join(' ');
}

/** Like `getSpokenText`, but names each punctuation mark, which screen readers may skip. */
export function getSpokenChoiceText(markup: string, math: MathTable): string {
  return parseMarkup(markup)
    .map(block => convertBlockToSpeech(block, math, namePunctuation))
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
}
