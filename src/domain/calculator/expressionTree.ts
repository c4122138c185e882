import type { RealFunction } from './numbers';
import { BINARY_OPERATIONS, type BinaryOperator } from './operations';

/** An expression with definitions substituted and constant subexpressions folded. */
export type ExpressionTree =
  | { type: 'number'; value: number }
  | { type: 'variable'; name: string }
  | {
      type: 'binary';
      operator: BinaryOperator;
      operands: [ExpressionTree, ExpressionTree];
    }
  | { type: 'unary'; evaluate: RealFunction; operands: [ExpressionTree] }
  | {
      type: 'list';
      evaluate: (values: number[]) => number;
      operands: ExpressionTree[];
    };

export function createNumber(value: number): ExpressionTree {
  return { type: 'number', value };
}

export function createBinary(
  left: ExpressionTree,
  operator: BinaryOperator,
  right: ExpressionTree,
): ExpressionTree {
  if (left.type === 'number' && right.type === 'number') {
    return createNumber(BINARY_OPERATIONS[operator](left.value, right.value));
  }
  const isIdentity =
    right.type === 'number' &&
    right.value === (operator === '+' || operator === '-' ? 0 : 1);
  return isIdentity
    ? left
    : { type: 'binary', operator, operands: [left, right] };
}

export function createNegation(operand: ExpressionTree): ExpressionTree {
  return createBinary(createNumber(0), '-', operand);
}

export function createUnary(
  evaluate: RealFunction,
  operand: ExpressionTree,
): ExpressionTree {
  return operand.type === 'number'
    ? createNumber(evaluate(operand.value))
    : { type: 'unary', evaluate, operands: [operand] };
}

/** Returns the values of `trees`, or null if any of them has a variable. */
export function getConstantValues(
  trees: readonly ExpressionTree[],
): number[] | null {
  return trees.every(tree => tree.type === 'number')
    ? trees.map(tree => tree.value)
    : null;
}

export function createList(
  evaluate: (values: number[]) => number,
  operands: ExpressionTree[],
): ExpressionTree {
  const values = getConstantValues(operands);
  return values
    ? createNumber(evaluate(values))
    : { type: 'list', evaluate, operands };
}

export function hasVariable(tree: ExpressionTree, name: string): boolean {
  switch (tree.type) {
    case 'number':
      return false;
    case 'variable':
      return tree.name === name;
    default:
      return tree.operands.some(operand => hasVariable(operand, name));
  }
}
