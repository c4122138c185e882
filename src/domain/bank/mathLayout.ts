/** The shape of src/assets/bank/math.json. */
export interface MathTable {
  /** SVG path data in relative commands, so that a preceding `M` positions it. */
  glyphs: string[];
  /** Encoded layouts, keyed by TeX source. */
  layouts: Record<string, string>;
}

export interface MathLabels {
  spokenText: string;
  plainText: string;
}

export interface PlacedGlyph {
  pathData: string;
  x: number;
  y: number;
}

/** Lengths are in 1/`UNITS_PER_EM` em. The baseline is y = 0, and y points down. */
export interface GlyphChunk {
  width: number;
  ascent: number;
  descent: number;
  glyphs: PlacedGlyph[];
}

/**
 * A line may break between chunks. A `text` layout needs only characters of the
 * serif font, and each of its chunks has its italic parts between asterisks.
 */
export type MathLayout = MathLabels &
  (
    | { kind: 'text'; chunks: string[] }
    | { kind: 'glyphs'; chunks: GlyphChunk[] }
  );

export const UNITS_PER_EM = 1000;

// An encoded layout is the fields spokenText, plainText, kind and one per chunk.
// It is ASCII, because Hermes stores any other string in two bytes per character.
const FIELD_SEPARATOR = '\t';
const TEXT_KIND_CODE = 't';
const GLYPHS_KIND_CODE = 'g';
const RADIX = 36;

function escapeText(text: string): string {
  return text.replace(
    /[^ -}]/g,
    character => `~${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function unescapeText(text: string): string {
  return text.replace(/~(.{4})/g, (_match, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

function encodeIntegers(integers: number[]): string {
  return integers.map(integer => integer.toString(RADIX)).join(',');
}

function decodeIntegers(encoded: string): number[] {
  return encoded.split(',').map(digits => parseInt(digits, RADIX));
}

/** Encodes the box, then `glyphIndex,x,y` for each glyph, omitting a `y` of 0. */
function encodeChunk(
  { width, ascent, descent, glyphs }: GlyphChunk,
  getGlyphIndex: (pathData: string) => number,
): string {
  const placements = glyphs.map(({ pathData, x, y }) => [
    getGlyphIndex(pathData),
    x,
    ...(y === 0 ? [] : [y]),
  ]);
  return [[width, ascent, descent], ...placements]
    .map(encodeIntegers)
    .join(' ');
}

function decodeChunk(encoded: string, math: MathTable): GlyphChunk {
  const [box = [], ...placements] = encoded.split(' ').map(decodeIntegers);
  const [width = 0, ascent = 0, descent = 0] = box;
  const glyphs = placements.map(([glyphIndex = -1, x = 0, y = 0]) => {
    const pathData = math.glyphs[glyphIndex];
    if (pathData === undefined) {
      throw new Error(`math.glyphs has no entry at index ${glyphIndex}`);
    }
    return { pathData, x, y };
  });
  return { width, ascent, descent, glyphs };
}

export function createMathTable(
  layoutsByTex: Iterable<readonly [string, MathLayout]>,
): MathTable {
  const glyphIndexes = new Map<string, number>();
  const getGlyphIndex = (pathData: string) => {
    const glyphIndex = glyphIndexes.get(pathData) ?? glyphIndexes.size;
    glyphIndexes.set(pathData, glyphIndex);
    return glyphIndex;
  };
  const layouts: MathTable['layouts'] = {};
  for (const [tex, layout] of layoutsByTex) {
    const chunkFields =
      layout.kind === 'text'
        ? [TEXT_KIND_CODE, ...layout.chunks.map(escapeText)]
        : [
            GLYPHS_KIND_CODE,
            ...layout.chunks.map(chunk => encodeChunk(chunk, getGlyphIndex)),
          ];
    layouts[tex] = [
      escapeText(layout.spokenText),
      escapeText(layout.plainText),
      ...chunkFields,
    ].join(FIELD_SEPARATOR);
  }
  return { glyphs: [...glyphIndexes.keys()], layouts };
}

function getEncodedLayout(tex: string, math: MathTable): string {
  const encoded = math.layouts[tex];
  if (encoded === undefined) {
    throw new Error(`math.layouts has no entry for tex "${tex}"`);
  }
  return encoded;
}

export function getMathLabels(tex: string, math: MathTable): MathLabels {
  const [spokenText = '', plainText = ''] = getEncodedLayout(tex, math)
    .split(FIELD_SEPARATOR, 2)
    .map(unescapeText);
  return { spokenText, plainText };
}

export function getMathLayout(tex: string, math: MathTable): MathLayout {
  const labels = getMathLabels(tex, math);
  const [kindCode, ...chunks] = getEncodedLayout(tex, math)
    .split(FIELD_SEPARATOR)
    .slice(2);
  return kindCode === TEXT_KIND_CODE
    ? { ...labels, kind: 'text', chunks: chunks.map(unescapeText) }
    : {
        ...labels,
        kind: 'glyphs',
        chunks: chunks.map(chunk => decodeChunk(chunk, math)),
      };
}

/** Merges `glyphs` into the data of one SVG path. */
export function mergeGlyphPaths(glyphs: readonly PlacedGlyph[]): string {
  return glyphs.map(({ pathData, x, y }) => `M${x} ${y}${pathData}`).join('');
}
