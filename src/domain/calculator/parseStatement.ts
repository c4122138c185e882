import { ExpressionError } from './ExpressionError';
import { tokenizeSource, type Token } from './tokenizeSource';

export type RelationOperator = '=' | '<' | '>' | '≤' | '≥';

/** The top-level form of a row. */
export type Statement =
  | { type: 'expression'; tokens: Token[] }
  | { type: 'point'; xTokens: Token[]; yTokens: Token[] }
  | {
      type: 'relation';
      operator: RelationOperator;
      leftTokens: Token[];
      rightTokens: Token[];
    };

/** `k = 3` when `parameter` is null, otherwise `f(x) = 2x`. */
export interface Definition {
  letter: string;
  parameter: string | null;
  bodyTokens: Token[];
}

export function isAxisLetter(letter: string): letter is 'x' | 'y' {
  return letter === 'x' || letter === 'y';
}

/** Returns the index of the comma in `(a, b)`, or −1 if `tokens` has another form. */
function findPointCommaIndex(tokens: Token[]): number {
  let depth = 0;
  let commaIndex = -1;
  for (const [index, { text }] of tokens.entries()) {
    depth += Number(text === '(') - Number(text === ')');
    if (depth <= 0) {
      return index === tokens.length - 1 ? commaIndex : -1;
    }
    if (text === ',' && depth === 1) {
      commaIndex = index;
    }
  }
  return -1;
}

export function parseStatement(source: string): Statement {
  const tokens = tokenizeSource(source);
  const [relation, extraRelation] = tokens.filter(
    token => token.type === 'relation',
  );
  if (extraRelation) {
    throw new ExpressionError('Use only one =, < or > sign in a row.');
  }
  if (relation) {
    const relationIndex = tokens.indexOf(relation);
    if (relationIndex === 0 || relationIndex === tokens.length - 1) {
      throw new ExpressionError(`Fill in both sides of “${relation.text}”.`);
    }
    return {
      type: 'relation',
      operator: relation.text as RelationOperator,
      leftTokens: tokens.slice(0, relationIndex),
      rightTokens: tokens.slice(relationIndex + 1),
    };
  }
  const commaIndex = findPointCommaIndex(tokens);
  return commaIndex === -1
    ? { type: 'expression', tokens }
    : {
        type: 'point',
        xTokens: tokens.slice(1, commaIndex),
        yTokens: tokens.slice(commaIndex + 1, -1),
      };
}

/** Returns the definition that `statement` has the form of, or null. */
export function getDefinition(statement: Statement): Definition | null {
  if (statement.type !== 'relation' || statement.operator !== '=') {
    return null;
  }
  const { leftTokens, rightTokens: bodyTokens } = statement;
  const shape = leftTokens
    .map(({ type, text }) =>
      type === 'letter' ? text : text.replace(/\w/g, '#'),
    )
    .join('');
  const [, letter, parameter = null] =
    /^([a-z])(?:\(([a-z])\))?$/.exec(shape) ?? [];
  if (!letter || letter === 'x') {
    return null;
  }
  if (parameter) {
    // y(x) = … is a function, but x(y) = … and k(y) = … are products.
    return parameter === 'y' ? null : { letter, parameter, bodyTokens };
  }
  const isConstant =
    letter !== 'y' &&
    !bodyTokens.some(({ text }) => text === letter || isAxisLetter(text));
  return isConstant ? { letter, parameter, bodyTokens } : null;
}
