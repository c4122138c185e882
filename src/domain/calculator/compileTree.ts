import type { ExpressionTree } from './expressionTree';
import type { RealFunction } from './numbers';
import {
  BINARY_OPERATIONS,
  createPowerFunction,
  type BinaryOperator,
} from './operations';

// Hermes interprets, so the cost is one call per node. Constant and variable operands are inlined to save calls.

function compilePower(base: ExpressionTree, exponent: number): RealFunction {
  const evaluateBase = compileTree(base);
  const isVariable = base.type === 'variable';
  if (exponent === 2) {
    return isVariable
      ? x => x * x
      : x => {
          const value = evaluateBase(x);
          return value * value;
        };
  }
  if (exponent === 3 && isVariable) {
    return x => x * x * x;
  }
  const evaluatePower = createPowerFunction(exponent);
  return isVariable ? evaluatePower : x => evaluatePower(evaluateBase(x));
}

function compileWithRightConstant(
  left: ExpressionTree,
  operator: BinaryOperator,
  constant: number,
): RealFunction {
  if (operator === '^') {
    return compilePower(left, constant);
  }
  const evaluate = compileTree(left);
  const isVariable = left.type === 'variable';
  switch (operator) {
    case '+':
      return isVariable ? x => x + constant : x => evaluate(x) + constant;
    case '-':
      return isVariable ? x => x - constant : x => evaluate(x) - constant;
    case '*':
      return isVariable ? x => x * constant : x => evaluate(x) * constant;
    case '/':
      return isVariable ? x => x / constant : x => evaluate(x) / constant;
  }
}

function compileWithLeftConstant(
  constant: number,
  operator: BinaryOperator,
  right: ExpressionTree,
): RealFunction {
  if (operator === '+' || operator === '*') {
    return compileWithRightConstant(right, operator, constant);
  }
  const evaluate = compileTree(right);
  switch (operator) {
    case '-':
      return x => constant - evaluate(x);
    case '/':
      return x => constant / evaluate(x);
    case '^':
      return constant < 0
        ? x => BINARY_OPERATIONS['^'](constant, evaluate(x))
        : x => constant ** evaluate(x);
  }
}

function compileBinary(
  left: ExpressionTree,
  operator: BinaryOperator,
  right: ExpressionTree,
): RealFunction {
  if (right.type === 'number') {
    return compileWithRightConstant(left, operator, right.value);
  }
  if (left.type === 'number') {
    return compileWithLeftConstant(left.value, operator, right);
  }
  const evaluateLeft = compileTree(left);
  const evaluateRight = compileTree(right);
  switch (operator) {
    case '+':
      return x => evaluateLeft(x) + evaluateRight(x);
    case '-':
      return x => evaluateLeft(x) - evaluateRight(x);
    case '*':
      return x => evaluateLeft(x) * evaluateRight(x);
    case '/':
      return x => evaluateLeft(x) / evaluateRight(x);
    case '^':
      return x => BINARY_OPERATIONS['^'](evaluateLeft(x), evaluateRight(x));
  }
}

/** Compiles `tree`, which has at most one distinct variable, to nested closures. */
export function compileTree(tree: ExpressionTree): RealFunction {
  switch (tree.type) {
    case 'number': {
      const { value } = tree;
      return () => value;
    }
    case 'variable':
      return x => x;
    case 'binary':
      return compileBinary(tree.operands[0], tree.operator, tree.operands[1]);
    case 'unary': {
      const { evaluate } = tree;
      const [operand] = tree.operands;
      const evaluateOperand = compileTree(operand);
      return operand.type === 'variable'
        ? evaluate
        : x => evaluate(evaluateOperand(x));
    }
    case 'list': {
      const evaluators = tree.operands.map(compileTree);
      return x => tree.evaluate(evaluators.map(evaluate => evaluate(x)));
    }
  }
}
