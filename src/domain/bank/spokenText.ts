import { BLANK, convertToPlainText } from './markup';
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

/** Returns `markup` as one line of unstyled text, for list snippets and search. */
export function getPlainText(markup: string, math: MathTable): string {
  return convertToPlainText(markup, tex => getMathLabels(tex, math).plainText);
}

/** Returns the screen-reader label of `markup`. */
export function getSpokenText(markup: string, math: MathTable): string {
  return convertToPlainText(
    markup,
    tex => getMathLabels(tex, math).spokenText,
  ).replaceAll(BLANK, 'blank');
}

/** Like `getSpokenText`, but names each punctuation mark, which screen readers may skip. */
export function getSpokenChoiceText(markup: string, math: MathTable): string {
  return [...getSpokenText(markup, math)]
    .map(character => {
      const name = PUNCTUATION_NAMES[character];
      return name === undefined ? character : ` ${name} `;
    })
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}
