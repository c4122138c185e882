import type { MathNode } from 'mathjs';
import type { ChoiceValue } from './choiceValue';
import {
  areNumbersEqual,
  createSampleScopes,
  flattenResult,
  listVariables,
  math,
  splitOperands,
  type Scope,
} from './mathEngine';

/** `left operator right`, where `operator` is never `>` or `>=`. */
interface Comparison {
  operator: string;
  left: MathNode;
  right: MathNode;
}

const REVERSED_OPERATORS: Record<string, string> = {
  larger: 'smaller',
  largerEq: 'smallerEq',
};

/** Includes negative values, so that `|x|` differs from `x`. */
function createSignedScopes(nodes: MathNode[]): Scope[] {
  const scopes = createSampleScopes(nodes.flatMap(listVariables));
  return scopes.flatMap(scope => [
    scope,
    new Map([...scope].map(([name, value]) => [name, -Number(value)])),
  ]);
}

function evaluateAt(node: MathNode, scopes: Scope[]): number[] {
  const compiled = node.compile();
  return scopes.flatMap(scope =>
    flattenResult(compiled.evaluate(scope)).map(Number),
  );
}

/** Pairs the entries of equal index, omitting pairs in which either is not finite. */
function zipFinite(first: number[], second: number[]): [number, number][] {
  return first
    .map((value, index): [number, number] => [value, second[index] ?? NaN])
    .filter(pair => pair.every(Number.isFinite));
}

function areExpressionsEquivalent(first: MathNode, second: MathNode): boolean {
  const scopes = createSignedScopes([first, second]);
  const firstValues = evaluateAt(first, scopes);
  const secondValues = evaluateAt(second, scopes);
  const pairs = zipFinite(firstValues, secondValues);
  return (
    firstValues.length === secondValues.length &&
    pairs.length > 0 &&
    pairs.every(pair => areNumbersEqual(...pair))
  );
}

function createComparison(
  operator: string,
  left?: MathNode,
  right?: MathNode,
): Comparison[] {
  if (!left || !right) {
    return [];
  }
  const reversed = REVERSED_OPERATORS[operator];
  return [
    reversed
      ? { operator: reversed, left: right, right: left }
      : { operator, left, right },
  ];
}

function listComparisons(relation: MathNode): Comparison[] {
  return splitOperands(relation, ['and', 'or']).flatMap(node => {
    if (math.isRelationalNode(node)) {
      return node.conditionals.flatMap((operator, index) =>
        createComparison(operator, node.params[index], node.params[index + 1]),
      );
    }
    return math.isOperatorNode(node)
      ? createComparison(node.fn, node.args[0], node.args[1])
      : [];
  });
}

/** Comparisons are equivalent when `left - right` of one is a constant multiple of the other's. */
function areComparisonsEquivalent(
  first: Comparison,
  second: Comparison,
): boolean {
  if (first.operator !== second.operator) {
    return false;
  }
  const scopes = createSignedScopes([
    first.left,
    first.right,
    second.left,
    second.right,
  ]);
  const evaluateDifferences = ({ left, right }: Comparison) =>
    evaluateAt(new math.OperatorNode('-', 'subtract', [left, right]), scopes);
  const [reference, ...pairs] = zipFinite(
    evaluateDifferences(first),
    evaluateDifferences(second),
  );
  // Identities and contradictions have a constant difference, and several may be choices.
  if (
    !reference ||
    pairs.every(([difference]) => areNumbersEqual(difference, reference[0]))
  ) {
    return false;
  }
  const ratio = reference[0] / reference[1];
  return (
    (ratio > 0 || !first.operator.startsWith('smaller')) &&
    pairs.every(([firstDifference, secondDifference]) =>
      areNumbersEqual(firstDifference, ratio * secondDifference),
    )
  );
}

function areRelationsEquivalent(first: MathNode, second: MathNode): boolean {
  const isDisjunction = (relation: MathNode) =>
    splitOperands(relation, ['or']).length > 1;
  const isSubset = (subset: MathNode, superset: MathNode) =>
    listComparisons(subset).every(comparison =>
      listComparisons(superset).some(other =>
        areComparisonsEquivalent(comparison, other),
      ),
    );
  return (
    isDisjunction(first) === isDisjunction(second) &&
    isSubset(first, second) &&
    isSubset(second, first)
  );
}

export function areValuesEquivalent(
  first: ChoiceValue,
  second: ChoiceValue,
): boolean {
  if (first.relation && second.relation) {
    return areRelationsEquivalent(first.relation, second.relation);
  }
  return (
    !!first.expression &&
    !!second.expression &&
    areExpressionsEquivalent(first.expression, second.expression)
  );
}
