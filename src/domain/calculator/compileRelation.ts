import { compileTree } from './compileTree';
import { expandPolynomial, getCoefficients } from './expandPolynomial';
import { ExpressionError } from './ExpressionError';
import {
  createBinary,
  createNegation,
  hasVariable,
  type ExpressionTree,
} from './expressionTree';
import { addWithCancellation, type RealFunction } from './numbers';
import type { RelationOperator } from './parseStatement';
import { solveEquation, type SolutionSet } from './solveEquation';

export type Axis = 'x' | 'y';

/** y = evaluate(x) when `inputAxis` is x, otherwise x = evaluate(y). */
export interface Curve {
  inputAxis: Axis;
  evaluate: RealFunction;
  /** `evaluate` as a polynomial, constant term first, or null. */
  coefficients: number[] | null;
}

/** The region of an inequality. Membership flips at each of the relation's curves along the output axis. */
export interface Region {
  inputAxis: Axis;
  isStrict: boolean;
  /** Tells whether the inequality holds at `input` as the output tends to +Infinity. */
  isSatisfiedAtInfinity: (input: number) => boolean;
}

export interface PlaneRelation {
  kind: 'relation';
  curves: Curve[];
  region: Region | null;
}

/** An equation or inequality in one variable. For an inequality, `solutions` are those of the equation. */
export interface OneVariableRelation {
  kind: 'equation';
  variable: string;
  solutions: SolutionSet;
  /** True for a form such as x = 4, whose solution needs no display. */
  isSolvedForm: boolean;
  evaluateDifference: RealFunction;
  region: Region | null;
}

/** A discriminant this far below zero is rounding error at the edge of a conic. */
const DISCRIMINANT_TOLERANCE = 1e-12;

export const SIGN_TESTS: Record<RelationOperator, (value: number) => boolean> =
  {
    '=': value => value === 0,
    '<': value => value < 0,
    '>': value => value > 0,
    '≤': value => value <= 0,
    '≥': value => value >= 0,
  };

export function createCurve(inputAxis: Axis, tree: ExpressionTree): Curve {
  return {
    inputAxis,
    evaluate: compileTree(tree),
    coefficients: getCoefficients(tree, inputAxis),
  };
}

function createRegion(
  inputAxis: Axis,
  operator: RelationOperator,
  evaluateSign: RealFunction,
): Region | null {
  const isSatisfied = SIGN_TESTS[operator];
  return operator === '='
    ? null
    : {
        inputAxis,
        isStrict: !isSatisfied(0),
        isSatisfiedAtInfinity: input => isSatisfied(evaluateSign(input)),
      };
}

/** Returns the curves on which the polynomial in the output variable with coefficients `terms` is zero. */
function solveForOutput(inputAxis: Axis, terms: ExpressionTree[]): Curve[] {
  const [constantTerm, linearTerm, quadraticTerm] = terms;
  if (!constantTerm || !linearTerm) {
    return [];
  }
  if (!quadraticTerm) {
    const output = createBinary(constantTerm, '/', createNegation(linearTerm));
    return [createCurve(inputAxis, output)];
  }
  const evaluateA = compileTree(quadraticTerm);
  const evaluateB = compileTree(linearTerm);
  const evaluateC = compileTree(constantTerm);
  return [-1, 1].map(sign => ({
    inputAxis,
    coefficients: null,
    evaluate: input => {
      const a = evaluateA(input);
      const center = -evaluateB(input) / (2 * a);
      const discriminant = center * center - evaluateC(input) / a;
      const tolerance = DISCRIMINANT_TOLERANCE * (1 + center * center);
      return discriminant < 0 && discriminant > -tolerance
        ? center
        : center + sign * Math.sqrt(discriminant);
    },
  }));
}

/** Compiles a relation in x and y that is at most quadratic in one of them. */
export function compilePlaneRelation(
  left: ExpressionTree,
  operator: RelationOperator,
  right: ExpressionTree,
): PlaneRelation {
  const difference = createBinary(left, '-', right);
  const termsInY = expandPolynomial(difference, 'y', 2);
  const terms = termsInY ?? expandPolynomial(difference, 'x', 2);
  if (!terms) {
    throw new ExpressionError('Get y alone on one side to graph this.');
  }
  const inputAxis = termsInY ? 'x' : 'y';
  const evaluators = terms.map(compileTree);
  // The leading coefficient, or NaN where any coefficient is undefined.
  const evaluateSign = (input: number) =>
    evaluators.reduce((lower, evaluate) => lower * 0 + evaluate(input), 0);
  return {
    kind: 'relation',
    curves: solveForOutput(inputAxis, terms),
    region: createRegion(inputAxis, operator, evaluateSign),
  };
}

export function compileOneVariableRelation(
  left: ExpressionTree,
  operator: RelationOperator,
  right: ExpressionTree,
  variable: string,
): OneVariableRelation {
  const evaluateLeft = compileTree(left);
  const evaluateRight = compileTree(right);
  const evaluateDifference = (input: number) =>
    addWithCancellation(evaluateLeft(input), -evaluateRight(input));
  const coefficients = getCoefficients(
    createBinary(left, '-', right),
    variable,
  );
  return {
    kind: 'equation',
    variable,
    solutions: solveEquation(evaluateDifference, coefficients),
    isSolvedForm:
      left.type === 'variable' &&
      !hasVariable(right, variable) &&
      Number.isInteger(evaluateRight(0)),
    evaluateDifference,
    region: createRegion(
      variable === 'y' ? 'y' : 'x',
      operator,
      evaluateDifference,
    ),
  };
}
