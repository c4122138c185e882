import {
  TEXCLASS,
  type AbstractMmlTokenNode,
  type MmlNode,
} from '@mathjax/src/js/core/MmlTree/MmlNode.js';

const INVISIBLE_OPERATOR_PATTERN = /[\u2061-\u2064]/g;

export function getTokenText(token: MmlNode): string {
  return (token as AbstractMmlTokenNode)
    .getText()
    .replace(INVISIBLE_OPERATOR_PATTERN, '');
}

/** Returns the children of `node`, without the row that MathJax infers around them. */
export function getChildNodes(node: MmlNode): MmlNode[] {
  const [firstChild] = node.childNodes;
  return firstChild?.isInferred ? firstChild.childNodes : node.childNodes;
}

export function isRelation(node: MmlNode): boolean {
  return node.isKind('mo') && node.texClass === TEXCLASS.REL;
}

export function isBinaryOperator(node: MmlNode): boolean {
  return node.isKind('mo') && node.texClass === TEXCLASS.BIN;
}

export function isSeparator(node: MmlNode): boolean {
  return node.isKind('mo') && node.texClass === TEXCLASS.PUNCT;
}

/** Returns whether text that stands for `previous` and `next` needs a space between them. */
export function isSpaceBetween(previous: MmlNode, next: MmlNode): boolean {
  const isSpaced = (node: MmlNode) =>
    isRelation(node) || isBinaryOperator(node);
  const isFunctionApplication =
    previous.isKind('mo') && getTokenText(previous) === '';
  return (
    isSpaced(previous) ||
    isSpaced(next) ||
    isSeparator(previous) ||
    (next.texClass === TEXCLASS.OP &&
      [TEXCLASS.ORD, TEXCLASS.CLOSE].some(
        texClass => texClass === previous.texClass,
      )) ||
    (isFunctionApplication &&
      next.texClass !== TEXCLASS.OPEN &&
      next.texClass !== TEXCLASS.INNER)
  );
}
