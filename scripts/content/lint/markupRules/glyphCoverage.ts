import { FONTS } from '../../../../src/theme/tokens';
import { openFont } from '../../typeset/serifFont';
import type { Rule } from '../rule';
import { extractProse } from '../text';

const CHARACTER_SETS = [FONTS.serif, FONTS.serifItalic, FONTS.serifBold].map(
  name => new Set(openFont(name).characterSet),
);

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
