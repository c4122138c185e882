import { DEGREE_TOKEN, tokenizeTex } from './tokenizeTex';

export const COMPARISON_OPERATORS = ['==', '!=', '<', '<=', '>', '>='];

const FUNCTION_COMMANDS = ['\\sin', '\\cos', '\\tan'];
const SYMBOL_COMMANDS = ['\\pi', '\\theta', '\\alpha', '\\beta', '\\ell'];
const CLOSING_DELIMITERS: Record<string, string> = {
  '(': ')',
  '[': ']',
  '{': '}',
};
const NUMBER_PATTERN = /^\.?\d/;
const LETTER_PATTERN = /^[a-zA-Z]$/;
const MIXED_NUMBER_PATTERN = /^\d+ \\frac \{ \d+ \} \{ \d+ \}/;

/** A recursive-descent parser. Each `parse` method consumes tokens and returns mathjs source. */
class TexParser {
  private degreeCount = 0;
  private isInsideBars = false;

  constructor(private readonly tokens: string[]) {}

  parseAll(): string {
    const items = this.parseList();
    if (this.tokens.length > 0) {
      throw new Error(`unexpected "${this.peekToken()}"`);
    }
    const relationCount = items.filter(item => /[=<>]/.test(item)).length;
    if (relationCount === items.length || items.length === 1) {
      return items.join(' and ');
    }
    if (relationCount > 0) {
      throw new Error('a list mixes relations and expressions');
    }
    return `[${items.join(', ')}]`;
  }

  private peekToken(): string {
    return this.tokens[0] ?? '';
  }

  private takeToken(): string {
    const token = this.tokens.shift();
    if (token === undefined) {
      throw new Error('unexpected end of input');
    }
    return token;
  }

  private acceptToken(...candidates: string[]): string | undefined {
    return candidates.includes(this.peekToken()) ? this.takeToken() : undefined;
  }

  private expectToken(expected: string): void {
    if (!this.acceptToken(expected)) {
      throw new Error(`expected "${expected}" before "${this.peekToken()}"`);
    }
  }

  private parseOperations(
    operators: string[],
    parseOperand: () => string,
  ): string {
    let source = parseOperand();
    while (operators.includes(this.peekToken())) {
      source += ` ${this.takeToken()} ${parseOperand()}`;
    }
    return source;
  }

  private parseList(): string[] {
    const items = [];
    do {
      items.push(
        this.parseOperations(COMPARISON_OPERATORS, () => this.parseSum()),
      );
    } while (this.acceptToken(','));
    return items;
  }

  private parseSum(): string {
    return this.parseOperations(['+', '-'], () =>
      this.parseOperations(['*', '/'], () => this.parseSignedProduct()),
    );
  }

  private parseSignedProduct(): string {
    const sign = this.acceptToken('-', '+');
    return sign
      ? `${sign}${this.parseSignedProduct()}`
      : this.parseImplicitProduct([]);
  }

  private isAtFactor(): boolean {
    const token = this.peekToken();
    return token === '|'
      ? !this.isInsideBars
      : token in CLOSING_DELIMITERS || /^[\w.\\]/.test(token);
  }

  private parseImplicitProduct(terminators: string[]): string {
    const factors = [this.parsePower()];
    while (this.isAtFactor() && !terminators.includes(this.peekToken())) {
      factors.push(this.parsePower());
    }
    return factors.length > 1 ? `(${factors.join(' * ')})` : factors.join('');
  }

  private parsePower(): string {
    const base = this.parseAtom();
    const power = this.acceptToken('^')
      ? `${base}^${this.parseArgument()}`
      : base;
    if (this.acceptToken(DEGREE_TOKEN)) {
      this.degreeCount += 1;
    }
    return power;
  }

  /** An argument without braces is one character, as in `\frac12`. */
  private parseArgument(): string {
    if (/^\d./.test(this.peekToken())) {
      const digits = this.takeToken();
      this.tokens.unshift(digits.slice(1));
      return digits.charAt(0);
    }
    return /^[a-zA-Z\d]$/.test(this.peekToken())
      ? this.takeToken()
      : this.parseAtom();
  }

  private parseDelimited(closingToken: string): string {
    const wasInsideBars = this.isInsideBars;
    this.isInsideBars = closingToken === '|';
    const items = this.parseList();
    this.expectToken(closingToken);
    this.isInsideBars = wasInsideBars;
    if (items.length > 1 && closingToken !== ')') {
      throw new Error(`unexpected "," before "${closingToken}"`);
    }
    return items.length > 1 ? `[${items.join(', ')}]` : `(${items.join('')})`;
  }

  private parseVariable(letter: string): string {
    if ('fg'.includes(letter) && this.peekToken() === '(') {
      throw new Error(`function ${letter} is undefined`);
    }
    if (!this.acceptToken('_')) {
      return letter;
    }
    const subscript = this.parseArgument().replace(/[()* ]/g, '');
    if (!/^\w+$/.test(subscript)) {
      throw new Error(`subscript "${subscript}" is not a name`);
    }
    return `${letter}_${subscript}`;
  }

  private parseRoot(): string {
    const index = this.acceptToken('[') && this.parseDelimited(']');
    const radicand = this.parseArgument();
    return index ? `(${radicand}^(1 / ${index}))` : `sqrt(${radicand})`;
  }

  /** An argument that contains a degree sign is converted to radians. */
  private parseFunction(name: string): string {
    const exponent = this.acceptToken('^') && this.parseArgument();
    if (exponent && exponent.includes('-')) {
      throw new Error(`the inverse of ${name} is unsupported`);
    }
    const initialDegreeCount = this.degreeCount;
    const argument =
      this.peekToken() === '('
        ? this.parsePower()
        : this.parseImplicitProduct(FUNCTION_COMMANDS);
    const scale = this.degreeCount > initialDegreeCount ? ' * pi / 180' : '';
    const call = `${name}(${argument}${scale})`;
    return exponent ? `(${call}^${exponent})` : call;
  }

  private parseAtom(): string {
    if (MIXED_NUMBER_PATTERN.test(this.tokens.slice(0, 8).join(' '))) {
      return `(${this.takeToken()} + ${this.parseAtom()})`;
    }
    const token = this.takeToken();
    const closingToken = CLOSING_DELIMITERS[token];
    if (closingToken !== undefined) {
      return this.parseDelimited(closingToken);
    }
    if (NUMBER_PATTERN.test(token)) {
      return token;
    }
    if (LETTER_PATTERN.test(token)) {
      return this.parseVariable(token);
    }
    if (SYMBOL_COMMANDS.includes(token)) {
      return token.slice(1);
    }
    if (FUNCTION_COMMANDS.includes(token)) {
      return this.parseFunction(token.slice(1));
    }
    switch (token) {
      case '|':
        return `abs(${this.parseDelimited('|')})`;
      case '\\frac':
        return `(${this.parseArgument()} / ${this.parseArgument()})`;
      case '\\sqrt':
        return this.parseRoot();
      default:
        throw new Error(`unexpected "${token}"`);
    }
  }
}

/**
 * Converts `tex` to mathjs source, or throws. `f(x) = …` becomes `f == …`.
 * A comma-separated list becomes a conjunction of relations, or an array of expressions.
 */
export function convertTexToMathjs(tex: string): string {
  const tokens = tokenizeTex(tex);
  if (/^[a-zA-Z] \( [a-zA-Z] \) ==/.test(tokens.slice(0, 5).join(' '))) {
    tokens.splice(1, 3);
  }
  return new TexParser(tokens).parseAll();
}
