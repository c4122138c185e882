import { ExpressionError } from './ExpressionError';
import { LIST_FUNCTIONS, UNARY_FUNCTIONS } from './operations';

export interface Token {
  type:
    | 'number'
    | 'letter'
    | 'constant'
    | 'function'
    | 'operator'
    | 'relation'
    | 'postfix'
    | 'delimiter';
  text: string;
}

export const MAX_SOURCE_LENGTH = 200;

const FUNCTION_ALIASES: Record<string, string> = {
  asin: 'arcsin',
  acos: 'arccos',
  atan: 'arctan',
  root: 'nthroot',
};

/** Longest first, so that arcsin is not read as a·r·c·sin. */
export const FUNCTION_NAMES = [
  'nthroot',
  ...Object.keys({
    ...UNARY_FUNCTIONS,
    ...LIST_FUNCTIONS,
    ...FUNCTION_ALIASES,
  }),
].sort((left, right) => right.length - left.length);

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁻';

const REPLACEMENTS: [RegExp, string][] = [
  [/[−–—]/g, '-'],
  [/[×·⋅∙]/g, '*'],
  [/[÷⁄]/g, '/'],
  [/≤|<\s*=/g, '≤'],
  [/≥|>\s*=/g, '≥'],
  [/π/g, ' pi '],
  [/√/g, ' sqrt '],
  [/∛/g, ' cbrt '],
];

const LEXEME_PATTERN = /[\d.]+|[a-z]+|\S/gu;
const NAME_PATTERN = new RegExp(`${FUNCTION_NAMES.join('|')}|pi|.`, 'g');
const NUMBER_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

const SYMBOL_TYPES: [string, Token['type']][] = [
  ['+-*/^', 'operator'],
  ['=<>≤≥', 'relation'],
  ['%°', 'postfix'],
  ['(),|', 'delimiter'],
];

function expandSuperscript(superscript: string): string {
  const characters = [...superscript].map(
    character => '0123456789-'[SUPERSCRIPTS.indexOf(character)],
  );
  return `^(${characters.join('')})`;
}

function replaceTypography(source: string): string {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    source.toLowerCase(),
  )
    .replace(new RegExp(`[${SUPERSCRIPTS}]+`, 'g'), expandSuperscript)
    .replace(/(sin|cos|tan)\s*\^\s*(-\s*1|\(\s*-\s*1\s*\))/g, ' arc$1 ');
}

function createNameToken(name: string): Token {
  if (name === 'pi' || name === 'e') {
    return { type: 'constant', text: name };
  }
  return name.length === 1
    ? { type: 'letter', text: name }
    : { type: 'function', text: FUNCTION_ALIASES[name] ?? name };
}

/** Splits a run of letters into names. Three constants in one run are more likely a misspelled function than a product. */
function tokenizeWord(word: string): Token[] {
  const tokens = (word.match(NAME_PATTERN) ?? []).map(createNameToken);
  const constantCount = tokens.filter(
    ({ text }) => text.length === 1 && text !== 'x' && text !== 'y',
  ).length;
  if (constantCount >= 3 || /(sin|cos|tan)h$/.test(word)) {
    throw new ExpressionError(
      `“${word}” isn’t a function here. Check the spelling.`,
    );
  }
  return tokens;
}

function tokenizeLexeme(lexeme: string): Token[] {
  if (/^[a-z]/.test(lexeme)) {
    return tokenizeWord(lexeme);
  }
  if (NUMBER_PATTERN.test(lexeme)) {
    return [{ type: 'number', text: lexeme }];
  }
  if (/^[\d.]/.test(lexeme)) {
    throw new ExpressionError(`Check the decimal point in “${lexeme}”.`);
  }
  const type = SYMBOL_TYPES.find(([symbols]) => symbols.includes(lexeme))?.[1];
  if (!type) {
    throw new ExpressionError(`You can’t use “${lexeme}” here.`);
  }
  return [{ type, text: lexeme }];
}

/** Converts a row to tokens. Throws ExpressionError for any character outside the listed syntax. */
export function tokenizeSource(source: string): Token[] {
  if (source.length > MAX_SOURCE_LENGTH) {
    throw new ExpressionError(
      `That’s too long. Keep it to ${MAX_SOURCE_LENGTH} characters.`,
    );
  }
  const lexemes = replaceTypography(source).match(LEXEME_PATTERN) ?? [];
  const tokens = lexemes.flatMap(tokenizeLexeme);
  if (/\de\d/i.test(source)) {
    throw new ExpressionError('Write powers of ten like 2×10^3.');
  }
  return tokens;
}
