import type { MathNode } from 'mathjs';
import type { ChoiceValue } from './choiceValue';
import { isAnswerSymbol } from './evaluateCheck';
import { math, removeParentheses, splitOperands } from './mathEngine';

function isLiteral(node: MathNode): boolean {
  const content = removeParentheses(node);
  if (math.isArrayNode(content)) {
    return content.items.every(isLiteral);
  }
  return math.isOperatorNode(content)
    ? content.isUnary() && content.args.every(isLiteral)
    : math.isConstantNode(content);
}

function normalizeSource(node: MathNode): string {
  return node
    .toString({ parenthesis: 'auto', implicit: 'show' })
    .replace(/\s/g, '');
}

/** Returns whether `statements` only equate `answer` with a literal or with the source of one of `keys`. */
export function isRestatement(
  statements: MathNode[],
  keys: ChoiceValue[],
): boolean {
  const assignments = new Map(
    statements
      .filter(math.isAssignmentNode)
      .map(assignment => [assignment.name, assignment.value]),
  );
  const resolveAlias = (node: MathNode) =>
    removeParentheses(
      (math.isSymbolNode(node) && assignments.get(node.name)) || node,
    );
  const keySources = keys
    .flatMap(key => key.expression ?? [])
    .map(normalizeSource);
  const isAnswer = (node: MathNode) =>
    isAnswerSymbol(math.isAccessorNode(node) ? node.object : node);
  const isKeyCopy = (node: MathNode) =>
    isLiteral(node) || keySources.includes(normalizeSource(node));
  return statements
    .slice(-1)
    .flatMap(condition => splitOperands(condition, ['and', 'or']))
    .every(clause => {
      const sides = splitOperands(clause, ['==']).map(resolveAlias);
      return (
        sides.length === 2 && sides.some(isAnswer) && sides.some(isKeyCopy)
      );
    });
}
