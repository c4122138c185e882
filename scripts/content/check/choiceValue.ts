import type { MathNode } from 'mathjs';
import { parseMarkup, type MarkupBlock } from '../../../src/domain/bank/markup';
import { getErrorMessage } from '../errorMessage';
import type { SourceChoice } from '../sourceSchema';
import { COMPARISON_OPERATORS, convertTexToMathjs } from './convertTex';
import {
  createSampleScopes,
  listVariables,
  math,
  removeParentheses,
  splitOperands,
} from './mathEngine';

/** An equation that is solved for one variable, such as `y = 2x`, has both fields. */
export interface ChoiceValue {
  expression?: MathNode;
  relation?: MathNode;
}

/** A choice that is prose or a figure has neither field. */
export interface ChoiceValueResult {
  value?: ChoiceValue;
  error?: string;
}

/** Words and statements about geometric objects have no value, even inside TeX. */
const PROSE_COMMAND_PATTERN =
  /\\(text|mathrm|angle|triangle|overline|overleftrightarrow|cong|sim|parallel|perp)/;

function isRelation(node: MathNode): boolean {
  return (
    math.isRelationalNode(node) ||
    (math.isOperatorNode(node) && COMPARISON_OPERATORS.includes(node.op))
  );
}

function findSolvedSide(relation: MathNode): MathNode | undefined {
  if (!math.isOperatorNode(relation) || relation.op !== '==') {
    return undefined;
  }
  const [left, right] = relation.args;
  return math.isSymbolNode(left) &&
    right &&
    !listVariables(right).includes(left.name)
    ? right
    : undefined;
}

/** Parses mathjs `source`, in which `=` is accepted for `==`. */
function parseValue(source: string): ChoiceValue {
  const normalized = source
    .replace(/(?<![=<>!])=(?!=)/g, '==')
    .replace(/^([a-zA-Z])\([a-zA-Z]\)\s*==/, '$1 ==');
  const node = removeParentheses(math.parse(normalized));
  // Throws for source that parses but cannot be evaluated, such as an unknown function.
  node.evaluate(createSampleScopes(listVariables(node))[0]);
  return splitOperands(node, ['and', 'or']).every(isRelation)
    ? { relation: node, expression: findSolvedSide(node) }
    : { expression: node };
}

function containsProse(block: MarkupBlock): boolean {
  return block.kind === 'displayMath'
    ? PROSE_COMMAND_PATTERN.test(block.tex)
    : block.spans.some(span =>
        span.kind === 'math'
          ? PROSE_COMMAND_PATTERN.test(span.tex)
          : /(?!π)\p{L}/u.test(span.text),
      );
}

function convertBlockToTex(block: MarkupBlock): string {
  if (block.kind === 'displayMath') {
    return block.tex;
  }
  return block.spans
    .map(span =>
      span.kind === 'math' ? span.tex : span.text.replace(/^\s+$|;/, ', '),
    )
    .join('');
}

/** Returns the TeX of `markup` as one comma-separated list, or undefined if it has prose. */
function extractPureMath(markup: string): string | undefined {
  const blocks = parseMarkup(markup);
  return blocks.some(containsProse)
    ? undefined
    : blocks
        .map(block => convertBlockToTex(block).replace(/[.,]\s*$/, ''))
        .join(', ');
}

export function parseChoiceValue({
  text,
  value,
}: SourceChoice): ChoiceValueResult {
  const tex = text === undefined ? undefined : extractPureMath(text);
  try {
    const source =
      value ?? (tex === undefined ? undefined : convertTexToMathjs(tex));
    return source === undefined ? {} : { value: parseValue(source) };
  } catch (error) {
    return { error: getErrorMessage(error) };
  }
}

/** Returns the number that `value` denotes, if it is a constant scalar. */
export function evaluateConstant({
  expression,
  relation,
}: ChoiceValue): number | undefined {
  if (!expression || relation || listVariables(expression).length > 0) {
    return undefined;
  }
  const result: unknown = expression.evaluate();
  return typeof result === 'number' ? result : undefined;
}
