import { BLANK } from '../../../../src/domain/bank/markup';
import type { LocatedQuestion } from '../../loadContent';
import { listFigureFields } from '../fields';
import { selectMessages, type Rule } from '../rule';
import { extractProse } from '../text';

const FIGURE_NOUN =
  '(table|graph|figure|scatterplot|histogram|dot plot|box plot|bar graph|line graph)s?';
const FIGURE_REFERENCE_PATTERN = new RegExp(
  [
    `\\bthe ${FIGURE_NOUN} (shows?|gives?|lists?|summarizes?|displays?|shown|above)\\b`,
    `\\b(data|information|shown|given) (in|from) the ${FIGURE_NOUN}\\b`,
    `\\b(in|based on|according to) the ${FIGURE_NOUN},`,
    `\\bgraph of [^.?]* is shown\\b`,
  ].join('|'),
  'i',
);

export const stemReferences: Rule<LocatedQuestion> = {
  name: 'stem-references',
  findViolations(question) {
    const { section, passage = '' } = question;
    const stem = extractProse(question.stem);
    const blankCount = passage.split(BLANK).length - 1;
    const expectedBlankCount = /\bcompletes? the\b|\bblank\b/.test(stem)
      ? 1
      : 0;
    const figureReference = stem.match(FIGURE_REFERENCE_PATTERN)?.[0];
    const quotedTerm = stem.match(/\b(?:word|phrase) “(.+?)[,.?]?”/)?.[1];
    return selectMessages([
      [
        section === 'RW' && (blankCount < expectedBlankCount || blankCount > 1),
        `passage has ${blankCount} blanks; expected 1`,
      ],
      [
        /\bunderlined\b/.test(stem) &&
          !(passage + question.stem).includes('<u>'),
        'stem refers to an underline that is missing',
      ],
      [
        figureReference !== undefined &&
          listFigureFields(question).length === 0,
        `stem has "${figureReference}" but figure is missing`,
      ],
      [
        section === 'RW' &&
          quotedTerm !== undefined &&
          !extractProse(passage)
            .toLowerCase()
            .includes(quotedTerm.toLowerCase()),
        `passage does not contain “${quotedTerm}”`,
      ],
    ]);
  },
};
