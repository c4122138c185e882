export const DEGREE_TOKEN = '°';

const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/\\(begin|end)\{(cases|aligned|gathered)\}|&/g, ' '],
  [/\\\\/g, ', '],
  [/\{,\}/g, ''],
  [
    /\\(left|right|[bB]igg?[lr]?|displaystyle|q?quad)(?![a-zA-Z])|\\[,;:! ]|~/g,
    ' ',
  ],
  [/\\?[$%]/g, ''],
  [/\^\s*(\\circ|\{\s*\\circ\s*\})/g, DEGREE_TOKEN],
  [/\\[dt]frac/g, '\\frac'],
  [/\\[lr]?vert/g, '|'],
  [/−/g, '-'],
  [/π/g, '\\pi '],
];

const TOKEN_ALIASES: Record<string, string> = {
  '=': '==',
  '\\lt': '<',
  '\\gt': '>',
  '\\le': '<=',
  '\\leq': '<=',
  '≤': '<=',
  '\\ge': '>=',
  '\\geq': '>=',
  '≥': '>=',
  '\\ne': '!=',
  '\\neq': '!=',
  '\\cdot': '*',
  '\\times': '*',
  '×': '*',
  '\\div': '/',
};

const UNSPACED_PAIR_PATTERN = /^\s*\(\s*-?[\d.]+,\d{3}\s*\)\s*$/;
const THOUSANDS_SEPARATOR_PATTERN = /(?<=\d),(?=\d{3}(?!\d))/g;

/** Splits `tex` into numbers, commands and characters. Operators take their mathjs spelling. */
export function tokenizeTex(tex: string): string[] {
  const normalized = REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    tex,
  );
  const ungrouped = UNSPACED_PAIR_PATTERN.test(normalized)
    ? normalized
    : normalized.replace(THOUSANDS_SEPARATOR_PATTERN, '');
  const tokens = ungrouped.match(/\d*\.\d+|\d+|\\[a-zA-Z]+|\S/g) ?? [];
  return tokens.map(token => TOKEN_ALIASES[token] ?? token);
}
