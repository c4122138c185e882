import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { getChildNodes, getTokenText, isSpaceBetween } from './mathTree';
import { SERIF_CHARACTERS } from './serifFont';

const NARROW_NO_BREAK_SPACE = '\u202f';
/** Native text may break a line after these characters. */
const BREAKING_CHARACTERS = '|/-';

function getNativeText(token: MmlNode): string {
  return getTokenText(token).replaceAll('⋅', '·').replace(/\s/g, ' ');
}

/** Returns the token of `node`, unwrapping a group such as `{,}`, or undefined if `node` has structure. */
function findToken(node: MmlNode): MmlNode | undefined {
  if (node.isToken) {
    return node.isKind('mspace') ? undefined : node;
  }
  const [onlyChild, ...otherChildren] = getChildNodes(node);
  return node.isKind('TeXAtom') && onlyChild && otherChildren.length === 0
    ? findToken(onlyChild)
    : undefined;
}

/** Returns whether native text in the serif font shows `node` as MathJax would draw it. */
export function isNativeText(node: MmlNode): boolean {
  const token = findToken(node);
  return (
    token !== undefined &&
    ['normal', 'italic'].includes(
      String(token.attributes.get('mathvariant')),
    ) &&
    [...getNativeText(token)].every(
      character =>
        SERIF_CHARACTERS.has(character) &&
        !BREAKING_CHARACTERS.includes(character),
    )
  );
}

/** Returns a chunk of a `text` layout. Each of `nodes` must satisfy `isNativeText`. */
export function formatTextChunk(nodes: MmlNode[]): string {
  return (
    nodes
      .map((node, index) => {
        const token = findToken(node) ?? node;
        const text = getNativeText(token);
        const previous = nodes[index - 1];
        const space = previous && isSpaceBetween(previous, node) ? ' ' : '';
        return (
          space +
          (token.attributes.get('mathvariant') === 'italic'
            ? `*${text}*`
            : text)
        );
      })
      .join('')
      .replaceAll('**', '')
      .replace(/ +/g, ' ')
      .trim()
      // These italic letters overhang a preceding parenthesis or space, and f also a following one.
      .replace(
        /\((?=\*[fjpy])|(^| )(?=\*[fj])|f\*/g,
        `$&${NARROW_NO_BREAK_SPACE}`,
      )
  );
}
