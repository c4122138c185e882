import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { getChildNodes, getTokenText, isSpaceBetween } from './mathTree';

const BASELINE_CHARACTERS = '0123456789+−';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻';
const SUBSCRIPT_CHARACTERS = '₀₁₂₃₄₅₆₇₈₉₊₋';
const ROOT_SIGNS: Record<string, string> = { 3: '∛', 4: '∜' };
const SINGLE_TERM_PATTERN = /^(√?([\d.,]+|\p{L})[⁰¹²³⁴-⁹₀-₉°]*|\([^()]*\))$/u;

function groupTerm(text: string): string {
  return SINGLE_TERM_PATTERN.test(text) ? text : `(${text})`;
}

function formatScript(
  text: string,
  scriptCharacters: string,
  operator: '^' | '_',
): string {
  const characters = [...text].map(
    character => scriptCharacters[BASELINE_CHARACTERS.indexOf(character)],
  );
  return characters.includes(undefined)
    ? operator + groupTerm(text)
    : characters.join('');
}

function formatSuperscript(text: string): string {
  return /^[′″]+$/.test(text)
    ? text
    : formatScript(text, SUPERSCRIPT_CHARACTERS, '^');
}

function formatSubscript(text: string): string {
  return formatScript(text, SUBSCRIPT_CHARACTERS, '_');
}

function formatRow(nodes: MmlNode[]): string {
  return nodes
    .map((node, index) => {
      const previous = nodes[index - 1];
      const next = nodes[index + 1];
      const isCoefficient =
        node.isKind('mfrac') &&
        next !== undefined &&
        !isSpaceBetween(node, next) &&
        !/^[)\],.|]?$|^ /.test(formatNode(next));
      const text = isCoefficient ? `(${formatNode(node)})` : formatNode(node);
      return previous && isSpaceBetween(previous, node) ? ` ${text}` : text;
    })
    .join('');
}

function formatNode(node: MmlNode): string {
  if (node.isKind('mspace')) {
    return ' ';
  }
  if (node.isToken) {
    return getTokenText(node).replace(/\s/g, ' ');
  }
  const children = getChildNodes(node);
  const formatChild = (index: number) =>
    formatRow(children.slice(index, index + 1));
  switch (node.kind) {
    case 'mfrac':
      return `${groupTerm(formatChild(0))}/${groupTerm(formatChild(1))}`;
    case 'msqrt':
      return `√${groupTerm(formatRow(children))}`;
    case 'mroot': {
      const rootIndex = formatChild(1);
      const sign = ROOT_SIGNS[rootIndex] ?? `${formatSuperscript(rootIndex)}√`;
      return sign + groupTerm(formatChild(0));
    }
    case 'msup':
      return formatChild(0) + formatSuperscript(formatChild(1));
    case 'msub':
      return formatChild(0) + formatSubscript(formatChild(1));
    case 'msubsup':
      return (
        formatChild(0) +
        formatSubscript(formatChild(1)) +
        formatSuperscript(formatChild(2))
      );
    case 'mover':
    case 'munder': {
      // Without its bar, a repeating digit would read as a different number.
      const base = formatChild(0);
      return base.replace(/\d/g, '$&\u0305');
    }
    case 'mtable':
      return children.map(formatNode).join('; ');
    case 'mtr':
      return children.map(formatNode).join(' ');
    case 'mphantom':
      return '';
    default:
      return formatRow(children);
  }
}

/** Returns a one-line form of the expression at `root`, such as `x² − 3/4`. */
export function formatPlainText(root: MmlNode): string {
  return formatNode(root).replace(/ +/g, ' ').trim();
}
