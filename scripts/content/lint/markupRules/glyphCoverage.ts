import { create } from 'fontkit';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Rule } from '../rule';
import { extractProse } from '../text';

const FONT_DIRECTORY = join(__dirname, '../../../../src/assets/fonts');
const FONTS = ['Regular', 'It', 'Bold'].flatMap(style => {
  const font = create(
    readFileSync(join(FONT_DIRECTORY, `SourceSerif4-${style}.ttf`)),
  );
  return 'fonts' in font ? font.fonts : [font];
});
const CHARACTER_SETS = FONTS.map(font => new Set(font.characterSet));

export function findMissingGlyphs(text: string): string[] {
  return [...new Set(text)]
    .filter(
      character =>
        !CHARACTER_SETS.every(codePoints =>
          codePoints.has(character.codePointAt(0) ?? 0),
        ),
    )
    .map(
      character =>
        `Source Serif 4 has no glyph for ${JSON.stringify(character)} (U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')})`,
    );
}

export const glyphCoverage: Rule<string> = {
  name: 'glyph-coverage',
  findViolations: markup => findMissingGlyphs(extractProse(markup)),
};
