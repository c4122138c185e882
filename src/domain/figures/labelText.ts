import { sumValues } from '../collections';
import { formatInteger } from '../format';

export interface TextRun {
  text: string;
  italic: boolean;
}

/** In `math`, capital letters and two-letter products are variables too. */
export type LabelNotation = 'math' | 'prose';

/** Upper bounds of the advance widths in the serif fonts, in em. */
const CHARACTERS_BY_WIDTH: [number, string][] = [
  [0.25, ' \u00a0\u202f′'],
  [0.31, ".,:;!|’‘'ijl"],
  [0.35, '()[]/-°t'],
  [0.39, 'IJf²³"'],
  [0.45, 'rs?'],
  [0.5, '0123456789$'],
  [0.54, 'acegvxyzS+−=<>≤≥×÷–ℓθ'],
  [0.56, '√Zko'],
  [0.62, 'bdhnpquEFLPTπαβ△'],
  [0.72, 'ABCDGKOQRVXY&'],
  [0.8, 'HNUw'],
  [0.92, 'Mm%—'],
];
const WIDTH_BY_CHARACTER = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([width, characters]) =>
    [...characters].map(character => [character, width] as const),
  ),
);

const LETTERS_PATTERN = /([A-Za-zÀ-ÖØ-öø-žαβθℓ]+)/;
const SINGLE_LETTER_UNITS = new Set('m g s h L N J W V K'.split(' '));
const UPRIGHT_LETTER_PAIRS = new Set(
  'cm mm km ft in yd mi kg mg lb oz mL hr sq of to or at by is on'.split(' '),
);

export function estimateTextWidth(text: string, fontSize: number): number {
  return (
    fontSize *
    sumValues(
      [...text].map(character => WIDTH_BY_CHARACTER.get(character) ?? 1),
    )
  );
}

export function estimateMaxWidth(
  texts: readonly string[],
  fontSize: number,
): number {
  return Math.max(0, ...texts.map(text => estimateTextWidth(text, fontSize)));
}

/** Replaces each hyphen that denotes negation or subtraction with a minus sign. */
export function replaceMinusSigns(text: string, notation: LabelNotation) {
  const negated = text.replace(/(^|[\s(=,])-(?=[\w√π(.$])/g, '$1−');
  return notation === 'math' && !/[a-z]{3}/.test(text)
    ? negated.replace(/-/g, '−')
    : negated.replace(/(\d)-(?=\d)/g, '$1–');
}

function isUnit(letter: string, before: string, after: string): boolean {
  const followsQuantity = /([\d)π]|(^|[^A-Za-z])[a-z]) $/.test(before);
  const isInUnitParentheses = /[A-Za-z] \([^)]*$/.test(before);
  const isInRate = /[a-z]\/$/.test(before) || /^\/[a-z]/.test(after);
  return (
    before.endsWith('°') ||
    (SINGLE_LETTER_UNITS.has(letter) &&
      (followsQuantity || isInUnitParentheses || isInRate))
  );
}

function isVariable(
  letters: string,
  before: string,
  after: string,
  notation: LabelNotation,
): boolean {
  const followsWord = /[A-Za-z]{2} $/.test(before);
  const precedesWord = /^ [A-Za-z]{3}/.test(after);
  if (letters.length > 1) {
    return (
      notation === 'math' &&
      letters.length === 2 &&
      !UPRIGHT_LETTER_PAIRS.has(letters) &&
      !followsWord &&
      !precedesWord
    );
  }
  const isPartOfWord =
    /[A-Za-z][’'.-]$/.test(before) || /^(\.[A-Za-z]|-[a-z]{2})/.test(after);
  const isArticle = /a/i.test(letters) && (precedesWord || followsWord);
  const isName = /[A-Z]/.test(letters) && (notation === 'prose' || followsWord);
  return !(
    isPartOfWord ||
    isArticle ||
    isName ||
    isUnit(letters, before, after)
  );
}

/** Splits `text` into upright runs and the italic runs of its variables. */
export function splitIntoRuns(
  text: string,
  notation: LabelNotation,
): TextRun[] {
  const runs: TextRun[] = [];
  let offset = 0;
  // split() with one capture group yields the letters at odd indexes.
  text.split(LETTERS_PATTERN).forEach((token, index) => {
    const before = text.slice(0, offset);
    offset += token.length;
    const italic =
      index % 2 === 1 &&
      isVariable(token, before, text.slice(offset), notation);
    const lastRun = runs[runs.length - 1];
    if (lastRun?.italic === italic) {
      lastRun.text += token;
    } else if (token !== '') {
      runs.push({ text: token, italic });
    }
  });
  return runs;
}

function wrapGreedily(text: string, fontSize: number, maxWidth: number) {
  const lines: string[] = [];
  // A parenthesized unit stays with the word before it, which identifies it as a unit.
  for (const word of text.split(/ (?!\(.{1,3}\))/)) {
    const extendedLine = `${lines[lines.length - 1]} ${word}`;
    if (
      lines.length > 0 &&
      estimateTextWidth(extendedLine, fontSize) <= maxWidth
    ) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/** Wraps `text` into the fewest lines of similar width. A word wider than `maxWidth` is not split. */
export function wrapText(
  text: string | undefined,
  fontSize: number,
  maxWidth: number,
): string[] {
  if (text === undefined) {
    return [];
  }
  const lines = wrapGreedily(text, fontSize, maxWidth);
  const balancedLines = [0.6, 0.7, 0.8, 0.9]
    .map(ratio => wrapGreedily(text, fontSize, maxWidth * ratio))
    .find(candidate => candidate.length === lines.length);
  return balancedLines ?? lines;
}

/** Formats `value` with a true minus sign and without floating-point residue. */
export function formatNumber(value: number, groupsThousands = true): string {
  const digits = String(Number(Math.abs(value).toFixed(8)));
  const grouped = groupsThousands
    ? digits.replace(/^\d+/, whole => formatInteger(Number(whole)))
    : digits;
  return value < 0 && digits !== '0' ? `−${grouped}` : grouped;
}

/** Formats the values of one axis with equally many decimals, and without separators if all could be years. */
export function formatAxisValues(values: readonly number[]): string[] {
  const areYears = values.every(value => value >= 1400 && value <= 2200);
  const parts = values.map(value => formatNumber(value, !areYears).split('.'));
  const decimalCount = Math.max(
    ...parts.map(([, decimals = '']) => decimals.length),
  );
  return parts.map(([whole = '', decimals = '']) =>
    decimalCount === 0 || (whole === '0' && decimals === '')
      ? whole
      : `${whole}.${decimals.padEnd(decimalCount, '0')}`,
  );
}
