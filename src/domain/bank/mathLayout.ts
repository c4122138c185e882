/** The shape of src/assets/bank/math.json. */
export interface MathTable {
  /** SVG path data of each glyph. */
  glyphs: string[];
  /** Encoded layouts, keyed by TeX source. */
  layouts: Record<string, string>;
}

export interface MathLabels {
  spokenText: string;
  plainText: string;
}

const FIELD_SEPARATOR = '\t';

export function getMathLabels(tex: string, math: MathTable): MathLabels {
  const layout = math.layouts[tex];
  if (layout === undefined) {
    throw new Error(`math.layouts has no entry for tex "${tex}"`);
  }
  const [spokenText = '', plainText = ''] = layout.split(FIELD_SEPARATOR, 2);
  return { spokenText, plainText };
}
