import type {
  GlyphChunk,
  MathLayout,
} from '../../../src/domain/bank/mathLayout';
import { getErrorMessage } from '../errorMessage';
import { flattenSvg, type BoundedGlyph } from './flattenSvg';
import { splitIntoRanges, type NodeRange } from './lineBreaks';
import { parseTex, renderSvg } from './mathJax';
import { getChildNodes } from './mathTree';
import { formatPlainText } from './plainText';
import { createSpokenText } from './speech';
import { formatTextChunk, isNativeText } from './textChunks';

/** The margin around the outlines of a chunk that keeps antialiased edges inside its box. */
const CHUNK_PADDING = 45;

function createGlyphChunk(glyphs: BoundedGlyph[]): GlyphChunk {
  const left =
    Math.min(...glyphs.map(({ bounds }) => bounds.minX)) - CHUNK_PADDING;
  const right = Math.max(
    ...glyphs.map(({ bounds }) => bounds.maxX + CHUNK_PADDING),
  );
  return {
    width: right - left,
    ascent:
      Math.max(0, ...glyphs.map(({ bounds }) => -bounds.minY)) + CHUNK_PADDING,
    descent:
      Math.max(0, ...glyphs.map(({ bounds }) => bounds.maxY)) + CHUNK_PADDING,
    glyphs: glyphs.map(({ pathData, x, y }) => ({ pathData, x: x - left, y })),
  };
}

async function layOutTex(tex: string) {
  const root = parseTex(tex);
  const nodes = getChildNodes(root);
  const glyphsByNode = flattenSvg(await renderSvg(tex));
  if (glyphsByNode.length !== nodes.length) {
    throw new Error(
      'A line break (\\\\) is only supported inside an environment such as aligned',
    );
  }
  if (glyphsByNode.flat().length === 0) {
    throw new Error('The expression is empty');
  }
  const getGlyphs = ({ start, end }: NodeRange) =>
    glyphsByNode.slice(start, end).flat();
  const isText = nodes.every(isNativeText);
  const ranges = splitIntoRanges(
    nodes,
    !isText,
    range => createGlyphChunk(getGlyphs(range)).width,
  ).filter(range => getGlyphs(range).length > 0);
  const body = isText
    ? {
        kind: 'text' as const,
        chunks: ranges.map(({ start, end }) =>
          formatTextChunk(nodes.slice(start, end)),
        ),
      }
    : {
        kind: 'glyphs' as const,
        chunks: ranges.map(range => createGlyphChunk(getGlyphs(range))),
      };
  return { root, body };
}

/** Rejects if `tex` is invalid or needs a feature that the renderer lacks. */
export async function typesetTex(tex: string): Promise<MathLayout> {
  const { root, body } = await layOutTex(tex);
  return {
    spokenText: await createSpokenText(root),
    plainText: formatPlainText(root),
    ...body,
  };
}

/** Returns the reason that `tex` cannot be typeset, or null if it can. */
export async function findTexError(tex: string): Promise<string | null> {
  try {
    await layOutTex(tex);
    return null;
  } catch (error) {
    return getErrorMessage(error);
  }
}
