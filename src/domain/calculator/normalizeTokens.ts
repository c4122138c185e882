import { ExpressionError, TOO_COMPLEX_MESSAGE } from './ExpressionError';
import type { Token } from './tokenizeSource';

/** The internal function that the ° sign becomes. */
export const DEGREE_FUNCTION_NAME = 'fromDegrees';

/** Without parentheses these take one factor, so √2x is √2·x. Other functions take the whole product: sin 2x. */
const RADICAL_NAMES = ['sqrt', 'cbrt'];

/** Keeps the recursive parser of mathjs far from a stack overflow. */
const MAX_NESTING_DEPTH = 24;

/** These letters name a function whenever a parenthesis follows them. */
const CONVENTIONAL_FUNCTION_LETTERS = ['f', 'g'];

/**
 * Rewrites `tokens` in the syntax that mathjs reads as a student means it: every product has a `*`, and every
 * function has parentheses. `functionLetters` are the functions that rows define. Operator precedence and
 * missing operands are left to mathjs.
 */
export function normalizeTokens(
  tokens: readonly Token[],
  functionLetters: readonly string[],
): string {
  let index = 0;
  let nestingDepth = 0;

  function consumeText(text: string): boolean {
    const isMatch = tokens[index]?.text === text;
    index += isMatch ? 1 : 0;
    return isMatch;
  }

  function isAtomNext(): boolean {
    const type = tokens[index]?.type;
    return type === 'number' || type === 'letter' || type === 'constant';
  }

  /** Reads up to a closing parenthesis, a comma, the end, or, if `isInsideBars`, a bar that follows an operand. */
  function readSequence(isInsideBars: boolean): string {
    let output = '';
    let isAfterOperand = false;
    for (let token = tokens[index]; token; token = tokens[index]) {
      const { type, text } = token;
      const isClosingBar = text === '|' && isInsideBars && isAfterOperand;
      if (text === ')' || text === ',' || isClosingBar) {
        break;
      }
      if (type === 'operator') {
        output += text;
        index += 1;
      } else {
        output += (isAfterOperand ? '*' : '') + readFactor();
      }
      isAfterOperand = type !== 'operator';
    }
    return output;
  }

  /** Reads from after an opening parenthesis through its closing one. */
  function readArguments(): string[] {
    const argumentTexts: string[] = [];
    do {
      argumentTexts.push(readSequence(false));
    } while (consumeText(','));
    if (!consumeText(')')) {
      throw new ExpressionError('Add a closing parenthesis.');
    }
    if (argumentTexts.includes('')) {
      throw new ExpressionError('Fill in the parentheses.');
    }
    return argumentTexts;
  }

  function readSign(): string {
    return consumeText('-') ? '-' : '';
  }

  function readExponent(): string {
    return consumeText('^') ? `^${readSign()}${readFactor()}` : '';
  }

  function readBareArgument(name: string): string {
    const sign = readSign();
    if (index === tokens.length) {
      throw new ExpressionError(`Add a number or letter after “${name}”.`);
    }
    let output = sign + readFactor() + readExponent();
    while (!RADICAL_NAMES.includes(name) && isAtomNext()) {
      output += `*${readFactor()}${readExponent()}`;
    }
    return output;
  }

  function readCall(name: string): string {
    const hasBase =
      name === 'log' &&
      tokens[index]?.type === 'number' &&
      tokens[index + 1]?.text === '(';
    const base = hasBase ? `,${readFactor()}` : '';
    const exponent = readExponent();
    const argumentText = consumeText('(')
      ? readArguments().join(',')
      : readBareArgument(name);
    return `(${name}(${argumentText}${base})${exponent})`;
  }

  function readLetter(letter: string): string {
    const isFunction =
      functionLetters.includes(letter) ||
      CONVENTIONAL_FUNCTION_LETTERS.includes(letter);
    return isFunction && consumeText('(')
      ? `${letter}(${readArguments().join(',')})`
      : letter;
  }

  function readPrimary(): string {
    const token = tokens[index];
    if (!token) {
      throw new ExpressionError('Add a number or letter to finish this.');
    }
    index += 1;
    switch (token.type) {
      case 'number':
        if (tokens[index]?.type === 'number') {
          throw new ExpressionError('Put a sign between the two numbers.');
        }
        return String(Number(token.text));
      case 'constant':
        return token.text;
      case 'letter':
        return readLetter(token.text);
      case 'function':
        return readCall(token.text);
    }
    if (token.text === '(') {
      const [content, ...extraArguments] = readArguments();
      if (extraArguments.length > 0) {
        throw new ExpressionError('Remove the comma.');
      }
      return `(${content})`;
    }
    if (token.text === '|') {
      const content = readSequence(true);
      if (!consumeText('|')) {
        throw new ExpressionError('Put a number or letter between two | bars.');
      }
      return `abs(${content})`;
    }
    throw new ExpressionError(`Add a number or letter before “${token.text}”.`);
  }

  function readFactor(): string {
    nestingDepth += 1;
    if (nestingDepth > MAX_NESTING_DEPTH) {
      throw new ExpressionError(TOO_COMPLEX_MESSAGE);
    }
    const primary = readPrimary();
    nestingDepth -= 1;
    if (consumeText('%')) {
      return `(${primary}/100)`;
    }
    return consumeText('°') ? `${DEGREE_FUNCTION_NAME}(${primary})` : primary;
  }

  const normalizedText = readSequence(false);
  if (index < tokens.length) {
    throw new ExpressionError(
      consumeText(',') ? 'Remove the comma.' : 'Add an opening parenthesis.',
    );
  }
  return normalizedText;
}
