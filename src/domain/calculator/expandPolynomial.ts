import {
  createBinary,
  createNumber,
  getConstantValues,
  hasVariable,
  type ExpressionTree,
} from './expressionTree';

const ZERO = createNumber(0);
const ONE = createNumber(1);
const MAX_NUMERIC_DEGREE = 8;
/** Past this ratio to the leading coefficient, the expanded form of a cubic or higher loses its roots to rounding. */
const MAX_COEFFICIENT_RATIO = 1e10;

function trimLeadingZeros(coefficients: ExpressionTree[]): ExpressionTree[] {
  const leading = coefficients[coefficients.length - 1];
  return coefficients.length > 1 &&
    leading?.type === 'number' &&
    leading.value === 0
    ? trimLeadingZeros(coefficients.slice(0, -1))
    : coefficients;
}

function multiplyPolynomials(
  left: ExpressionTree[],
  right: ExpressionTree[],
): ExpressionTree[] {
  const product: ExpressionTree[] = [];
  left.forEach((leftTerm, leftDegree) =>
    right.forEach((rightTerm, rightDegree) => {
      const degree = leftDegree + rightDegree;
      const term = createBinary(leftTerm, '*', rightTerm);
      product[degree] = createBinary(term, '+', product[degree] ?? ZERO);
    }),
  );
  return product;
}

function raisePolynomial(
  base: ExpressionTree[],
  exponent: ExpressionTree,
  maxDegree: number,
): ExpressionTree[] | null {
  if (
    exponent.type !== 'number' ||
    !Number.isInteger(exponent.value) ||
    exponent.value < 1 ||
    exponent.value * Math.max(1, base.length - 1) > maxDegree
  ) {
    return null;
  }
  return new Array<ExpressionTree[]>(exponent.value)
    .fill(base)
    .reduce(multiplyPolynomials);
}

function expandOperation(
  tree: Extract<ExpressionTree, { type: 'binary' }>,
  variable: string,
  maxDegree: number,
): ExpressionTree[] | null {
  const { operator } = tree;
  const [leftTree, rightTree] = tree.operands;
  const left = expandPolynomial(leftTree, variable, maxDegree);
  const right = expandPolynomial(rightTree, variable, maxDegree);
  if (!left || !right) {
    return null;
  }
  switch (operator) {
    case '+':
    case '-':
      return (left.length > right.length ? left : right).map((_, degree) =>
        createBinary(left[degree] ?? ZERO, operator, right[degree] ?? ZERO),
      );
    case '*':
      return multiplyPolynomials(left, right);
    case '/':
      return hasVariable(rightTree, variable)
        ? null
        : left.map(term => createBinary(term, '/', rightTree));
    case '^':
      return raisePolynomial(left, rightTree, maxDegree);
  }
}

/** Returns the coefficients of `tree` in `variable`, constant term first, or null unless it is a polynomial within `maxDegree`. */
export function expandPolynomial(
  tree: ExpressionTree,
  variable: string,
  maxDegree: number,
): ExpressionTree[] | null {
  if (!hasVariable(tree, variable)) {
    return [tree];
  }
  if (tree.type === 'variable') {
    return [ZERO, ONE];
  }
  const terms =
    tree.type === 'binary' && expandOperation(tree, variable, maxDegree);
  const coefficients = terms && trimLeadingZeros(terms);
  return coefficients && coefficients.length <= maxDegree + 1
    ? coefficients
    : null;
}

/** Returns the numeric coefficients of `tree`, or null unless it is a well-conditioned polynomial in `variable`. */
export function getCoefficients(
  tree: ExpressionTree,
  variable: string,
): number[] | null {
  const terms = expandPolynomial(tree, variable, MAX_NUMERIC_DEGREE);
  const values = terms && getConstantValues(terms);
  if (!values?.every(Number.isFinite)) {
    return null;
  }
  const limit =
    Math.abs(values[values.length - 1] ?? 0) * MAX_COEFFICIENT_RATIO;
  return values.length <= 3 || values.every(value => Math.abs(value) <= limit)
    ? values
    : null;
}
