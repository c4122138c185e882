import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { SVG } from '@mathjax/src/js/output/svg.js';
import type { SvgCharData } from '@mathjax/src/js/output/svg/FontData.js';
import { create, type Font } from 'fontkit';
import { UNITS_PER_EM } from '../../../src/domain/bank/mathLayout';
import { FONTS } from '../../../src/theme/tokens';

type MathFont = SVG<unknown, unknown, unknown>['font'];

const FONT_DIRECTORY = join(__dirname, '../../../src/assets/fonts');
const LATIN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const GREEK_LETTERS = 'αβθπ';
const UPRIGHT_CHARACTERS = `${LATIN_LETTERS}0123456789 \u00a0+−=<>≤≥≠≈×÷±·()[]{}|/.,:;!?%$°’-`;

/** The characters that have the same outline in drawn math and in native text. */
export const SERIF_CHARACTERS = new Set(UPRIGHT_CHARACTERS + GREEK_LETTERS);

/** The distance that an italic descender may extend under the preceding glyph, in font units. */
const MAX_LEFT_OVERHANG = 40;

/** TeX font parameters in em, fitted to the operators and digits of Source Serif 4. */
const FONT_PARAMETERS = {
  x_height: 0.475,
  axis_height: 0.33,
  num1: 0.6,
  denom1: 0.56,
  num2: 0.46,
  denom2: 0.3,
  nulldelimiterspace: 0.1,
  scriptspace: 0.03,
};

export function openFont(postScriptName: string): Font {
  const font = create(
    readFileSync(join(FONT_DIRECTORY, `${postScriptName}.ttf`)),
  );
  if ('fonts' in font) {
    throw new Error(`Font "${postScriptName}" is a collection`);
  }
  return font;
}

function getCodePoint(character: string): number {
  return character.charCodeAt(0);
}

/** Returns the code point of `letter` among Unicode's mathematical italic letters. */
function getMathItalicCodePoint(letter: string): number {
  if (letter === 'h') {
    return 0x210e;
  }
  return LATIN_LETTERS.includes(letter)
    ? 0x1d434 + LATIN_LETTERS.indexOf(letter)
    : 0x1d6fc + getCodePoint(letter) - getCodePoint('α');
}

function createCharData(font: Font, character: string): SvgCharData {
  const { advanceWidth, bbox, path } = font.glyphForCodePoint(
    getCodePoint(character),
  );
  if (path.commands.length === 0) {
    return [0, 0, advanceWidth / UNITS_PER_EM, { p: '' }];
  }
  const leftPadding = Math.max(0, -bbox.minX - MAX_LEFT_OVERHANG);
  const italicCorrection = Math.max(0, bbox.maxX - advanceWidth);
  return [
    bbox.maxY / UNITS_PER_EM,
    -bbox.minY / UNITS_PER_EM,
    (leftPadding + advanceWidth) / UNITS_PER_EM,
    {
      // MathJax stores path data without its first M and its last Z.
      p: path.translate(leftPadding, 0).toSVG().slice(1, -1),
      ic: italicCorrection / UNITS_PER_EM,
    },
  ];
}

/** Replaces the letters, digits and common operators of `mathFont` with those of the reading font. */
export function applySerifFont(mathFont: MathFont): void {
  const uprightFont = openFont(FONTS.serif);
  const italicFont = openFont(FONTS.serifItalic);
  const chars: Record<number, SvgCharData> = {};
  for (const character of UPRIGHT_CHARACTERS) {
    chars[getCodePoint(character)] = createCharData(uprightFont, character);
  }
  for (const letter of LATIN_LETTERS + GREEK_LETTERS) {
    chars[getMathItalicCodePoint(letter)] = createCharData(italicFont, letter);
  }
  chars[getCodePoint('⋅')] = createCharData(uprightFont, '·');
  mathFont.defineChars('normal', chars);
  Object.assign(mathFont.params, FONT_PARAMETERS);
}
