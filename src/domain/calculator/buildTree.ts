import type {
  ConstantNode,
  FunctionNode,
  MathNode,
  OperatorNode,
  ParenthesisNode,
  SymbolNode,
} from 'mathjs';
import { parse } from 'mathjs/number';
import type { AngleUnit } from './calculatorState';
import { ExpressionError, TOO_COMPLEX_MESSAGE } from './ExpressionError';
import {
  createBinary,
  createList,
  createNegation,
  createNumber,
  createUnary,
  type ExpressionTree,
} from './expressionTree';
import { DEGREE_FUNCTION_NAME, normalizeTokens } from './normalizeTokens';
import {
  BINARY_OPERATIONS,
  LIST_FUNCTIONS,
  RADIANS_PER_UNIT,
  UNARY_FUNCTIONS,
  type BinaryOperator,
} from './operations';
import type { Definition } from './parseStatement';
import type { Token } from './tokenizeSource';

export interface TreeContext {
  angleUnit: AngleUnit;
  definitions: ReadonlyMap<string, Definition>;
  /** Returns the tree of a letter that is neither a parameter nor in `definitions`. */
  resolveLetter: (letter: string) => ExpressionTree;
}

interface Scope {
  /** The letters of the definitions being expanded, outermost first. */
  expandedLetters: readonly string[];
  parameter?: { letter: string; buildArgument: () => ExpressionTree };
}

/** Bounds evaluation time, since nested definitions expand exponentially. */
const MAX_NODE_COUNT = 600;
/** Bounds recursion over the tree, yet fits the longest sum that a row can hold. */
const MAX_NODE_DEPTH = 110;
const CONSTANT_VALUES: Record<string, number> = { pi: Math.PI, e: Math.E };
const OPERATOR_GLYPHS: Record<string, string> = { '*': '×', '/': '÷' };
const UNSUPPORTED_SYNTAX_MESSAGE = 'Syntax error. Check what you typed.';

function parseText(text: string): MathNode {
  if (text === '') {
    throw new ExpressionError('Type a number or an equation.');
  }
  try {
    return parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError && 'char' in error)) {
      throw error;
    }
    // Normalized text can only fail on a missing operand. `char` is the 1-based position after the operator.
    const [operator] = /[-+*/^](?=[^-+*/^]*$)/.exec(
      text.slice(0, Number(error.char)),
    ) ?? ['^'];
    const glyph = OPERATOR_GLYPHS[operator] ?? operator;
    throw new ExpressionError(
      `Syntax error: something is missing next to “${glyph}”.`,
    );
  }
}

function buildBuiltInCall(
  name: string,
  operands: ExpressionTree[],
  angleUnit: AngleUnit,
): ExpressionTree {
  const [first, second, third] = operands;
  const listFunction = LIST_FUNCTIONS[name];
  const unaryFunction = UNARY_FUNCTIONS[name];
  const radiansPerUnit = createNumber(RADIANS_PER_UNIT[angleUnit]);
  if (listFunction) {
    return createList(listFunction, operands);
  }
  if (name === 'nthroot') {
    if (!first || !second || third) {
      throw new ExpressionError('Write a root like nthroot(8, 3).');
    }
    return createBinary(first, '^', createBinary(createNumber(1), '/', second));
  }
  if (name === 'log' && first && second && !third) {
    const divisor = createUnary(Math.log, second);
    return createBinary(createUnary(Math.log, first), '/', divisor);
  }
  if (name === DEGREE_FUNCTION_NAME && first) {
    const factor = RADIANS_PER_UNIT.degrees / RADIANS_PER_UNIT[angleUnit];
    return createBinary(first, '*', createNumber(factor));
  }
  if (!unaryFunction) {
    throw new ExpressionError(`Define ${name} first, like ${name}(x) = 2x.`);
  }
  if (!first || second) {
    throw new ExpressionError(`Put just one value inside ${name}( ).`);
  }
  const { evaluate, angleRole } = unaryFunction;
  const call = createUnary(
    evaluate,
    angleRole === 'input' ? createBinary(first, '*', radiansPerUnit) : first,
  );
  return angleRole === 'output'
    ? createBinary(call, '/', radiansPerUnit)
    : call;
}

/** Parses `tokens` with mathjs and converts the allowed node types. Throws ExpressionError for invalid input. */
export function buildTree(
  tokens: readonly Token[],
  { angleUnit, definitions, resolveLetter }: TreeContext,
): ExpressionTree {
  const functionLetters = [...definitions.values()]
    .filter(definition => definition.parameter !== null)
    .map(definition => definition.letter);
  let nodeCount = 0;
  let nodeDepth = 0;

  function convertTokens(input: readonly Token[], scope: Scope) {
    return convertNode(
      parseText(normalizeTokens(input, functionLetters)),
      scope,
    );
  }

  function expandDefinition(
    { letter, parameter, bodyTokens }: Definition,
    argumentNodes: MathNode[],
    scope: Scope,
  ): ExpressionTree {
    const [argumentNode] = argumentNodes;
    if (scope.expandedLetters.includes(letter)) {
      throw new ExpressionError(`${letter} can’t be defined using itself.`);
    }
    if (parameter && argumentNodes.length !== 1) {
      throw new ExpressionError(`Give ${letter} one value, like ${letter}(2).`);
    }
    return convertTokens(bodyTokens, {
      expandedLetters: [...scope.expandedLetters, letter],
      // The argument is rebuilt at each use, so that nodeCount is the size of the expanded tree.
      parameter:
        parameter && argumentNode
          ? {
              letter: parameter,
              buildArgument: () => convertNode(argumentNode, scope),
            }
          : undefined,
    });
  }

  function convertSymbol({ name }: SymbolNode, scope: Scope): ExpressionTree {
    const constantValue = CONSTANT_VALUES[name];
    const definition = definitions.get(name);
    if (constantValue !== undefined) {
      return createNumber(constantValue);
    }
    if (name === scope.parameter?.letter) {
      return scope.parameter.buildArgument();
    }
    return definition
      ? expandDefinition(definition, [], scope)
      : resolveLetter(name);
  }

  function convertOperator({ op, args }: OperatorNode, scope: Scope) {
    const [left, right] = args.map(node => convertNode(node, scope));
    if (!left || !(op in BINARY_OPERATIONS)) {
      throw new ExpressionError(UNSUPPORTED_SYNTAX_MESSAGE);
    }
    if (right) {
      return createBinary(left, op as BinaryOperator, right);
    }
    return op === '-' ? createNegation(left) : left;
  }

  function convertCall({ fn, args }: FunctionNode, scope: Scope) {
    const definition = definitions.get(fn.name);
    if (definition?.parameter) {
      return expandDefinition(definition, args, scope);
    }
    const operands = args.map(node => convertNode(node, scope));
    return buildBuiltInCall(fn.name, operands, angleUnit);
  }

  function convertNode(node: MathNode, scope: Scope): ExpressionTree {
    nodeCount += 1;
    nodeDepth += 1;
    if (nodeCount > MAX_NODE_COUNT || nodeDepth > MAX_NODE_DEPTH) {
      throw new ExpressionError(TOO_COMPLEX_MESSAGE);
    }
    const tree = convertAllowedNode(node, scope);
    nodeDepth -= 1;
    return tree;
  }

  function convertAllowedNode(node: MathNode, scope: Scope): ExpressionTree {
    switch (node.type) {
      case 'ConstantNode':
        return createNumber((node as ConstantNode).value);
      case 'ParenthesisNode':
        return convertNode((node as ParenthesisNode).content, scope);
      case 'SymbolNode':
        return convertSymbol(node as SymbolNode, scope);
      case 'OperatorNode':
        return convertOperator(node as OperatorNode, scope);
      case 'FunctionNode':
        return convertCall(node as FunctionNode, scope);
      default:
        throw new ExpressionError(UNSUPPORTED_SYNTAX_MESSAGE);
    }
  }

  return convertTokens(tokens, { expandedLetters: [] });
}
