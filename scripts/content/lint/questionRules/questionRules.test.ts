/** @jest-environment node */
import type { LocatedQuestion } from '../../loadContent';
import type { Rule } from '../rule';
import {
  createChoices,
  createFigure,
  createMathQuestion,
  createReadingQuestion,
  createTexChoices,
  createWords,
} from '../testFixtures';
import { ascendingChoices } from './ascendingChoices';
import { choiceReference } from './choiceReference';
import { doubledWord } from './doubledWord';
import { enterableAnswers } from './enterableAnswers';
import { parsableChoices } from './parsableChoices';
import { passageLength } from './passageLength';
import { rationaleLength } from './rationaleLength';
import { requiredFields } from './requiredFields';
import { stemReferences } from './stemReferences';

const TABLE = createFigure({
  kind: 'table',
  columns: ['x', 'y'],
  rows: [[1, 2]],
});

function lintReading(
  rule: Rule<LocatedQuestion>,
  overrides: Partial<LocatedQuestion>,
): string[] {
  return rule.findViolations(createReadingQuestion(overrides));
}

function lintMath(
  rule: Rule<LocatedQuestion>,
  overrides: Partial<LocatedQuestion>,
): string[] {
  return rule.findViolations(createMathQuestion(overrides));
}

describe('required-fields', () => {
  test.each<Partial<LocatedQuestion>>([
    {},
    {
      subskill: 'Cross-Text Connections',
      passage: '**Text 1**\nOne.\n**Text 2**\nTwo.',
    },
    { subskill: 'Rhetorical Synthesis', passage: 'Notes:\n- One.\n- Two.' },
    { subskill: 'Command of Evidence: Quantitative', figure: TABLE },
  ])('accepts a complete question %#', overrides => {
    expect(lintReading(requiredFields, overrides)).toEqual([]);
  });

  test.each<[Partial<LocatedQuestion>, string]>([
    [{ passage: undefined }, 'passage is missing'],
    [{ check: 'answer == 1' }, 'only to Math'],
    [{ section: 'MATH' }, 'takes no passage'],
    [{ subskill: 'Cross-Text Connections' }, 'Text 1'],
    [{ subskill: 'Rhetorical Synthesis' }, 'notes'],
    [{ subskill: 'Command of Evidence: Quantitative' }, 'figure is missing'],
    [{ choices: [{ figure: TABLE }, { text: '1' }] }, 'mixes text and figures'],
  ])('rejects an incomplete question %#', (overrides, message) => {
    expect(lintReading(requiredFields, overrides)).toEqual([
      expect.stringContaining(message),
    ]);
  });
});

describe('stem-references', () => {
  test.each<Partial<LocatedQuestion>>([
    {},
    {
      stem: 'What is the function of the underlined sentence?',
      passage: '<u>One.</u> Two.',
    },
    { stem: 'Which choice uses data from the table?', figure: TABLE },
    { stem: 'What does the word “oak” most nearly mean?' },
    { stem: 'The graph of \\(y = x\\) is a line. What is its slope?' },
  ])('accepts a stem whose referent exists %#', overrides => {
    expect(lintReading(stemReferences, overrides)).toEqual([]);
  });

  test.each<[Partial<LocatedQuestion>, string]>([
    [{ passage: 'No blank.' }, '0 blanks'],
    [{ passage: '______ and ______' }, '2 blanks'],
    [{ stem: 'What is the function of the underlined sentence?' }, 'underline'],
    [{ stem: 'The table shows three values.' }, 'figure is missing'],
    [{ stem: 'The graph of \\(y = f(x)\\) is shown.' }, 'figure is missing'],
    [{ stem: 'What does the word “elm” most nearly mean?' }, '“elm”'],
  ])('rejects a stem whose referent is missing %#', (overrides, message) => {
    expect(lintReading(stemReferences, overrides)).toEqual([
      expect.stringContaining(message),
    ]);
  });
});

describe('doubled-word', () => {
  const lintChoice = (passage: string, text: string) =>
    lintReading(doubledWord, { passage, choices: createChoices([text]) });

  test('accepts a repeat across punctuation', () => {
    expect(lintChoice('She keeps ______ Bees need care.', 'bees.')).toEqual([]);
  });

  test.each([
    ['The museum ______ opened.', 'museum, which', 'museum'],
    ['The ______ which opened.', 'museum, which', 'which'],
    ['In the museum ______ art.', 'the museum is', 'the museum'],
    ['It is a ______, though.', 'museum,', ','],
  ])('rejects "%s" filled with "%s"', (passage, text, overlap) => {
    expect(lintChoice(passage, text)).toEqual([
      `choice A doubles "${overlap}" when it fills the blank`,
    ]);
  });
});

describe('choice-reference', () => {
  test.each([
    'Point \\(A\\) is the answer. A line has one slope.',
    'Vitamin C is the best choice.',
  ])('accepts "%s"', rationale => {
    expect(lintMath(choiceReference, { rationale })).toEqual([]);
  });

  test('accepts a name that the stem defines', () => {
    expect(
      lintMath(choiceReference, {
        stem: 'Option A costs $5.',
        rationale: 'Option A is cheaper.',
      }),
    ).toEqual([]);
  });

  test.each([
    'Choice B is wrong.',
    'So the answer is C.',
    'Only (D) fits.',
    'The last choice fails.',
  ])('rejects "%s"', rationale => {
    expect(lintMath(choiceReference, { rationale })).toHaveLength(1);
  });
});

test.each([
  [40, 0],
  [39, 1],
])('rationale-length: %i words give %i findings', (wordCount, findingCount) => {
  expect(
    lintMath(rationaleLength, { rationale: createWords(wordCount) }),
  ).toHaveLength(findingCount);
});

test.each([
  ['Inferences', 24, 1],
  ['Inferences', 25, 0],
  ['Inferences', 150, 0],
  ['Inferences', 151, 1],
  ['Cross-Text Connections', 160, 0],
  ['Cross-Text Connections', 161, 1],
] as const)(
  'passage-length: %s with %i words gives %i findings',
  (subskill, wordCount, findingCount) => {
    expect(
      lintReading(passageLength, { subskill, passage: createWords(wordCount) }),
    ).toHaveLength(findingCount);
  },
);

describe('enterable-answers', () => {
  test.each(['0', '7/2', '-12345', '1000/3', '0.0625', '-100/301'])(
    'accepts %s',
    answer => {
      expect(lintMath(enterableAnswers, { answers: [answer] })).toEqual([]);
    },
  );

  test.each([
    '123456',
    '1234.5',
    '1/300000',
    'sqrt(2)',
    '1/0',
    '1,200',
    '7/2 3.5',
  ])('rejects %s', answers => {
    expect(
      lintMath(enterableAnswers, { answers: answers.split(' ') }),
    ).toHaveLength(1);
  });
});

describe('choice-value', () => {
  test.each([
    { text: '\\(2x\\)' },
    { text: 'About \\(2 \\pm 1\\)' },
    { text: '\\(\\angle A \\cong \\angle B\\)' },
    { text: '\\(3:4\\)', value: '3/4' },
  ])('accepts %j', choice => {
    expect(lintMath(parsableChoices, { choices: [choice] })).toEqual([]);
  });

  test.each([{ text: '\\(3:4\\)' }, { text: 'One', value: 'unknown(1)' }])(
    'rejects %j',
    choice => {
      expect(lintMath(parsableChoices, { choices: [choice] })).toEqual([
        expect.stringContaining('give it a value'),
      ]);
    },
  );
});

describe('ascending-choices', () => {
  test.each([
    ['-2', '0', '\\sqrt{2}', '\\pi'],
    ['3x', '2x', '1', '0'],
  ])('accepts %s, %s, %s, %s', (...expressions) => {
    expect(
      lintMath(ascendingChoices, { choices: createTexChoices(expressions) }),
    ).toEqual([]);
  });

  test('rejects numbers that are out of order', () => {
    expect(
      lintMath(ascendingChoices, {
        choices: createChoices(['$0', '$1,200', '$900', '$2,000']),
      }),
    ).toEqual(['numeric choices do not ascend: 0, 1200, 900, 2000']);
  });
});
