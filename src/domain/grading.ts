import type { Question } from './bank/types';

export type NumericGrade =
  { status: 'correct' | 'incorrect' } | { status: 'invalid'; message: string };

/** An exact value. Entries are short, so every product below is a safe integer. */
interface Rational {
  numerator: number;
  denominator: number;
}

const MAX_UNSIGNED_LENGTH = 5;
const COMPARED_DECIMAL_PLACES = 4;
const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

const ZERO_PADDED_PATTERN = /^-?0\d/;

function normalizeEntry(entry: string): string {
  return entry.trim().replace(/−/g, '-');
}

function countDecimalPlaces(decimal: string): number {
  return decimal.split('.')[1]?.length ?? 0;
}

function countUnsignedLength(entry: string): number {
  return entry.replace(/^-/, '').length;
}

function parseDecimal(decimal: string): Rational {
  return {
    numerator: Number(decimal.replace('.', '')),
    denominator: 10 ** countDecimalPlaces(decimal),
  };
}

function parseRational(entry: string): Rational {
  const [dividendText = '', divisorText = '1'] = entry.split('/');
  const dividend = parseDecimal(dividendText);
  const divisor = parseDecimal(divisorText);
  return {
    numerator: dividend.numerator * divisor.denominator,
    denominator: dividend.denominator * divisor.numerator,
  };
}

/** Returns `value` × 10^`decimalPlaces`, with `roundMagnitude` applied to its magnitude. */
function scaleToInteger(
  value: Rational,
  decimalPlaces: number,
  roundMagnitude: (magnitude: number) => number,
): number {
  const scaled = (value.numerator * 10 ** decimalPlaces) / value.denominator;
  return Math.sign(scaled) * roundMagnitude(Math.abs(scaled));
}

export function isEntryTooLong(entry: string): boolean {
  return countUnsignedLength(normalizeEntry(entry)) > MAX_UNSIGNED_LENGTH;
}

/** Returns the student-facing reason that `entry` is not a valid answer, or null if it is valid. */
export function findEntryError(entry: string): string | null {
  const normalized = normalizeEntry(entry);
  const parts = normalized.split('/');
  if (normalized === '') {
    return 'Enter an answer.';
  }
  if (/^-?\d+\s+\d+\/\d+$/.test(normalized)) {
    return 'Enter a mixed number as a fraction or decimal, like 7/2 or 3.5.';
  }
  if (/[^\d./-]/.test(normalized)) {
    return 'Use only digits, a decimal point, a slash or a minus sign.';
  }
  if (isEntryTooLong(entry)) {
    return 'Answers can have up to 5 characters, or 6 with a minus sign.';
  }
  if (normalized.lastIndexOf('-') > 0) {
    return 'Put the minus sign at the start.';
  }
  if (parts.length > 2 || !parts.every(part => DECIMAL_PATTERN.test(part))) {
    return 'Enter one number or fraction, like 3.5 or 7/2.';
  }
  return parseRational(normalized).denominator === 0
    ? 'A fraction can’t have 0 on the bottom.'
    : null;
}

function matchesAnswer(entry: string, exactAnswer: Rational): boolean {
  const value = parseRational(entry);
  const isEqualAt = (
    decimalPlaces: number,
    roundAnswer: (magnitude: number) => number,
  ) =>
    scaleToInteger(value, decimalPlaces, Math.round) ===
    scaleToInteger(exactAnswer, decimalPlaces, roundAnswer);
  if (isEqualAt(COMPARED_DECIMAL_PLACES, Math.round)) {
    return true;
  }
  const entryPlaces = countDecimalPlaces(entry);
  const isFieldFillingDecimal =
    !entry.includes('/') &&
    !ZERO_PADDED_PATTERN.test(entry) &&
    entryPlaces > 0 &&
    countUnsignedLength(entry) === MAX_UNSIGNED_LENGTH;
  return (
    isFieldFillingDecimal &&
    (isEqualAt(entryPlaces, Math.round) || isEqualAt(entryPlaces, Math.trunc))
  );
}

/** Grades `entry` against `acceptedAnswers`, which are exact integers, decimals or fractions. */
export function gradeNumericEntry(
  entry: string,
  acceptedAnswers: readonly string[],
): NumericGrade {
  const message = findEntryError(entry);
  if (message !== null) {
    return { status: 'invalid', message };
  }
  const isCorrect = acceptedAnswers.some(answer =>
    matchesAnswer(normalizeEntry(entry), parseRational(normalizeEntry(answer))),
  );
  return { status: isCorrect ? 'correct' : 'incorrect' };
}

export function isCorrectAnswer(question: Question, answer: string): boolean {
  return question.format === 'mcq'
    ? answer === question.correctAnswer
    : gradeNumericEntry(answer, question.acceptedAnswers).status === 'correct';
}
