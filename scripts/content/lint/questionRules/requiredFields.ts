import type { LocatedQuestion } from '../../loadContent';
import { selectMessages, type Rule } from '../rule';

export const requiredFields: Rule<LocatedQuestion> = {
  name: 'required-fields',
  findViolations({
    section,
    subskill,
    passage,
    figure,
    choices = [],
    answers,
    check,
    context,
  }) {
    const choiceFigures = choices.flatMap(choice => choice.figure ?? []);
    const hasPassageLine = (pattern: RegExp) => pattern.test(passage ?? '');
    return selectMessages([
      [
        section === 'MATH' && passage !== undefined,
        'a Math question takes no passage',
      ],
      [section === 'RW' && passage === undefined, 'passage is missing'],
      [
        section === 'RW' && [answers, check, context].some(Boolean),
        'answers, check and context apply only to Math',
      ],
      [
        subskill === 'Cross-Text Connections' &&
          !hasPassageLine(/^\*\*Text 1\*\*$[\s\S]+^\*\*Text 2\*\*$/m),
        'passage requires the lines **Text 1** and **Text 2**',
      ],
      [
        subskill === 'Rhetorical Synthesis' &&
          !hasPassageLine(/^(?!- ).+\n+- /),
        'passage requires an introductory line followed by notes',
      ],
      [
        subskill === 'Command of Evidence: Quantitative' && !figure,
        'figure is missing',
      ],
      [
        choiceFigures.length > 0 && choiceFigures.length < choices.length,
        'choices mixes text and figures',
      ],
      [
        choiceFigures.some(({ kind }) => kind !== 'table' && kind !== 'plane'),
        'the figure of a choice must be a table or plane',
      ],
    ]);
  },
};
