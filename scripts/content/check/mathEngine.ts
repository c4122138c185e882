import {
  all,
  create,
  isFunctionNode,
  isSymbolNode,
  type FactoryFunctionMap,
  type MathNode,
} from 'mathjs';
import { createSeededRandom } from '../../../src/domain/random';

/** `predictable` makes the root of a negative number NaN instead of complex. */
export const math = create(all as FactoryFunctionMap, {
  relTol: 1e-9,
  absTol: 1e-10,
  predictable: true,
});

export type Scope = Map<string, unknown>;

/** Each sample draws its variables from [magnitude, 2 × magnitude). */
const SAMPLE_MAGNITUDES = [0.3, 0.8, 1.1, 2, 3, 6, 12];

/** A single letter is always a variable, although mathjs defines `e`, `i` and units such as `m`. */
export function listVariables(node: MathNode): string[] {
  const names = node
    .filter(
      (child, path, parent) =>
        isSymbolNode(child) && !(isFunctionNode(parent) && path === 'fn'),
    )
    .filter(isSymbolNode)
    .map(symbol => symbol.name);
  return [...new Set(names)].filter(
    name => name.length === 1 || !(name in math),
  );
}

/** Assigns positive values to `variables`. Equal sets of names give equal scopes. */
export function createSampleScopes(variables: readonly string[]): Scope[] {
  const names = [...new Set(variables)].sort();
  const random = createSeededRandom(1);
  return names.length === 0
    ? [new Map()]
    : SAMPLE_MAGNITUDES.map(
        magnitude =>
          new Map(names.map(name => [name, magnitude * (1 + random())])),
      );
}

/** Converts a scalar, array or matrix to a flat array. */
export function flattenResult(result: unknown): unknown[] {
  return [math.isMatrix(result) ? result.toArray() : result].flat(2);
}

export function areNumbersEqual(first: number, second: number): boolean {
  return math.equal(first, second) === true;
}

export function removeParentheses(node: MathNode): MathNode {
  return math.isParenthesisNode(node) ? removeParentheses(node.content) : node;
}

/** Returns the operands of nested uses of `operators`, or `node` if it uses none. */
export function splitOperands(
  node: MathNode,
  operators: readonly string[],
): MathNode[] {
  const content = removeParentheses(node);
  return math.isOperatorNode(content) && operators.includes(content.op)
    ? content.args.flatMap(operand => splitOperands(operand, operators))
    : [content];
}
