import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { STATE } from '@mathjax/src/js/core/MathItem.js';
import {
  TEXCLASS,
  type MmlNode,
} from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/base/BaseConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import '@mathjax/src/js/util/asyncLoad/node.js';
import { getTokenText } from './mathTree';
import { applySerifFont } from './serifFont';

/** Runs before the filter of priority -5 in which nodes inherit attributes. */
const ADJUSTMENT_FILTER_PRIORITY = -6;
const SCRIPT_SIZE_MULTIPLIER = 0.74;
const MIN_SCRIPT_SIZE = '0.66em';
/** A minus sign after one of these is a binary operator. */
const POSTFIX_SIGNS = ['°', '%'];
const TEX_DEGREE_PATTERN = /\^(\\circ\b|\{\\circ\})/g;

function setSpacingClass(node: MmlNode, texClass: number): void {
  node.texClass = texClass;
  node.setProperty('texClass', texClass);
}

/** Marks paired bars as delimiters, so that the minus sign of `|-3|` is unary. */
function pairAbsoluteValueBars(row: MmlNode): void {
  const bars = row.childNodes.filter(
    child => child?.isKind('mo') && getTokenText(child) === '|',
  );
  if (bars.length % 2 === 0) {
    bars.forEach((bar, index) =>
      setSpacingClass(bar, index % 2 === 0 ? TEXCLASS.OPEN : TEXCLASS.CLOSE),
    );
  }
}

function adjustNode(node: MmlNode): void {
  if (node.isKind('math')) {
    node.attributes.set('scriptsizemultiplier', SCRIPT_SIZE_MULTIPLIER);
    node.attributes.set('scriptminsize', MIN_SCRIPT_SIZE);
  } else if (node.isKind('mtable')) {
    // Keeps the fractions of a cases environment at full size.
    node.attributes.set('displaystyle', true);
  } else if (node.isKind('mrow')) {
    pairAbsoluteValueBars(node);
  } else if (node.isKind('mo') && POSTFIX_SIGNS.includes(getTokenText(node))) {
    setSpacingClass(node, TEXCLASS.ORD);
  } else if (node.isKind('mo') && node.attributes.get('stretchy') === false) {
    // Keeps a parenthesis at the height that it has in native text.
    node.attributes.set('symmetric', false);
  }
}

function normalizeDegreeSigns({ math }: { math: { math: string } }): void {
  math.math = math.math.replace(TEX_DEGREE_PATTERN, '°');
}

function adjustTree({ data }: { data: { root: MmlNode } }): void {
  data.root.walkTree(adjustNode);
}

const texInput = new TeX({
  packages: ['base', 'ams'],
  preFilters: [normalizeDegreeSigns],
  postFilters: [[adjustTree, ADJUSTMENT_FILTER_PRIORITY]],
  formatError: (_jax: unknown, error: { message: string }) => {
    throw new Error(error.message);
  },
});

const svgOutput = new SVG({ fontCache: 'none', linebreaks: { inline: false } });
applySerifFont(svgOutput.font);

RegisterHTMLHandler(liteAdaptor());
const mathDocument = mathjax.document('', {
  InputJax: texInput,
  OutputJax: svgOutput,
});

/** Returns the MathML tree of `tex`, with the TeX spacing class of each node resolved. */
export function parseTex(tex: string): MmlNode {
  const root = mathDocument.convert(tex, { end: STATE.CONVERT }) as MmlNode;
  // The parameter is the preceding node. MathJax's declaration omits null.
  root.setTeXclass(null as unknown as MmlNode);
  return root;
}

/** Returns the container of the SVG of `tex`. Display style keeps inline fractions legible. */
export async function renderSvg(tex: string): Promise<LiteElement> {
  return (await mathDocument.convertPromise(tex, {
    display: true,
  })) as LiteElement;
}
