import {
  TEXCLASS,
  type MmlNode,
} from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { UNITS_PER_EM } from '../../../src/domain/bank/mathLayout';
import {
  getTokenText,
  isBinaryOperator,
  isRelation,
  isSeparator,
} from './mathTree';

/** The nodes from index `start` up to, but not including, index `end`. */
export interface NodeRange {
  start: number;
  end: number;
}

/** Fits a 320-point screen at twice the reading size. */
export const MAX_CHUNK_WIDTH = 7.5 * UNITS_PER_EM;
/** A drawn term up to this width scales down instead of breaking between or inside its factors. */
const MAX_DRAWN_TERM_WIDTH = 11 * UNITS_PER_EM;

const PENALTIES = { relation: 0, operator: 1, factor: 2, perNestingLevel: 3 };

function getBasePenalty(node: MmlNode, next: MmlNode | undefined): number {
  if (next === undefined) {
    return Infinity;
  }
  const isWordGap =
    node.isKind('mspace') ||
    (node.isKind('mtext') && /\s$/.test(getTokenText(node)));
  if (isRelation(node) || isSeparator(node)) {
    return PENALTIES.relation;
  }
  if (isBinaryOperator(node)) {
    return PENALTIES.operator;
  }
  const isFactorBoundary =
    node.texClass === TEXCLASS.CLOSE && next.texClass === TEXCLASS.OPEN;
  return isFactorBoundary || isWordGap ? PENALTIES.factor : Infinity;
}

/** Returns the penalty of a line break after each of `nodes`. Infinity forbids the break. */
function getBreakPenalties(nodes: MmlNode[]): number[] {
  let depth = 0;
  return nodes.map((node, index) => {
    // An exponent after a closing parenthesis has that parenthesis as its core.
    const texClass = node.isEmbellished ? node.coreMO().texClass : TEXCLASS.ORD;
    depth +=
      Number(texClass === TEXCLASS.OPEN) - Number(texClass === TEXCLASS.CLOSE);
    return (
      getBasePenalty(node, nodes[index + 1]) + depth * PENALTIES.perNestingLevel
    );
  });
}

/** Splits `nodes` into ranges of at most `MAX_CHUNK_WIDTH` where it can, at the breaks of lowest penalty. */
export function splitIntoRanges(
  nodes: MmlNode[],
  isDrawn: boolean,
  measureWidth: (range: NodeRange) => number,
): NodeRange[] {
  const penalties = getBreakPenalties(nodes);
  const splitRange = ({ start, end }: NodeRange): NodeRange[] => {
    const minPenalty = Math.min(...penalties.slice(start, end - 1));
    const maxWidth =
      isDrawn && minPenalty >= PENALTIES.factor
        ? MAX_DRAWN_TERM_WIDTH
        : MAX_CHUNK_WIDTH;
    if (minPenalty === Infinity || measureWidth({ start, end }) <= maxWidth) {
      return [{ start, end }];
    }
    const ranges: NodeRange[] = [];
    let partStart = start;
    for (let partEnd = start + 1; partEnd <= end; partEnd++) {
      if (partEnd < end && penalties[partEnd - 1] !== minPenalty) {
        continue;
      }
      const previous = ranges.at(-1);
      if (
        previous &&
        measureWidth({ start: previous.start, end: partEnd }) <= MAX_CHUNK_WIDTH
      ) {
        previous.end = partEnd;
      } else {
        ranges.push({ start: partStart, end: partEnd });
      }
      partStart = partEnd;
    }
    return ranges.flatMap(splitRange);
  };
  return splitRange({ start: 0, end: nodes.length });
}
