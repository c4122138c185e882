import type { MathNode } from 'mathjs';
import type { ChoiceValue } from './choiceValue';
import {
  createSampleScopes,
  flattenResult,
  listVariables,
  math,
  type Scope,
} from './mathEngine';

/** Returns the statements of `check`. The last one is its condition. */
export function parseCheck(check: string): MathNode[] {
  const node = math.parse(check);
  return math.isBlockNode(node) ? node.blocks.map(block => block.node) : [node];
}

export function isAnswerSymbol(node: MathNode): boolean {
  return math.isSymbolNode(node) && node.name === 'answer';
}

function requireExpression({ expression }: ChoiceValue): MathNode {
  if (!expression) {
    throw new Error(
      'answer and valueAt require an expression or "y = …"; use satisfies',
    );
  }
  return expression;
}

function requireRelation({ relation }: ChoiceValue): MathNode {
  if (!relation) {
    throw new Error('satisfies requires an equation or inequality');
  }
  return relation;
}

function evaluateInScope(
  statements: MathNode[],
  value: ChoiceValue,
  sample: Scope,
): boolean {
  const scope: Scope = new Map(sample);
  const evaluateAtPoint = (node: MathNode, point: object): unknown =>
    node.evaluate(new Map([...scope, ...Object.entries(point)]));
  scope.set('valueAt', (point: object) =>
    evaluateAtPoint(requireExpression(value), point),
  );
  scope.set('satisfies', (point: object) =>
    evaluateAtPoint(requireRelation(value), point),
  );
  const results = statements.map((statement): unknown =>
    statement.evaluate(scope),
  );
  const outcomes = flattenResult(results.at(-1));
  if (outcomes.some(outcome => typeof outcome !== 'boolean')) {
    throw new Error('the last statement is not a condition');
  }
  return outcomes.every(Boolean);
}

/** Returns whether `statements` hold for `value` at each sample in the domain of `value`. */
export function evaluateCheck(
  statements: MathNode[],
  value: ChoiceValue,
): boolean {
  const substituted = statements.map(statement =>
    statement.transform(node =>
      isAnswerSymbol(node)
        ? new math.ParenthesisNode(requireExpression(value))
        : node,
    ),
  );
  const valueNodes = [value.relation ?? requireExpression(value)];
  const samples = createSampleScopes(
    [...substituted, ...valueNodes].flatMap(listVariables),
  );
  const expression = value.expression?.compile();
  const definedSamples = samples.filter(sample =>
    flattenResult(expression?.evaluate(sample) ?? 0).every(Number.isFinite),
  );
  return (definedSamples.length > 0 ? definedSamples : samples).every(sample =>
    evaluateInScope(substituted, value, sample),
  );
}
