/** @jest-environment node */
import type { Section } from '../../../../src/domain/bank/taxonomy';
import { assembleSection } from '../../forms/assembleSection';
import type { ResolvedForm } from '../../forms/resolvedForm';
import type { LocatedQuestion } from '../../loadContent';
import {
  createBlueprintBank,
  createChoices,
  createMathQuestion,
  createQuestions,
  createReadingQuestion,
} from '../testFixtures';
import { formComposition } from './formComposition';
import { formKeyRuns } from './formKeyRuns';
import { formOrder } from './formOrder';
import { formTopics } from './formTopics';

function createForm(
  section: Section,
  questions: LocatedQuestion[],
): ResolvedForm {
  return { section, route: 'none', questions };
}

describe('form-composition', () => {
  const [{ questions }] = assembleSection('MATH', createBlueprintBank(), 1);

  test('accepts a form that meets the blueprint', () => {
    expect(
      formComposition.findViolations(createForm('MATH', questions)),
    ).toEqual([]);
  });

  test.each<[Partial<LocatedQuestion>, string]>([
    [{ subskill: 'Circles' }, '0 in Algebra; expected 7–8'],
    [{ difficulty: 'hard' }, '22 hard; expected 4–8'],
    [{ answers: undefined }, '0 numeric entry; expected 5–7'],
  ])('rejects a form in which every question has %j', (overrides, message) => {
    expect(
      formComposition.findViolations(
        createForm(
          'MATH',
          questions.map(question => ({ ...question, ...overrides })),
        ),
      ),
    ).toContain(message);
  });

  test('rejects a short form', () => {
    expect(
      formComposition.findViolations(createForm('MATH', questions.slice(1))),
    ).toContain('21 questions; expected 22');
  });
});

describe('form-order', () => {
  const lintReadingOrder = (...overrides: Partial<LocatedQuestion>[]) =>
    formOrder.findViolations(
      createForm(
        'RW',
        createQuestions(overrides.length, index =>
          createReadingQuestion(overrides[index]),
        ),
      ),
    );

  test('accepts subskill order with Conventions interleaved', () => {
    expect(
      lintReadingOrder(
        { subskill: 'Inferences', difficulty: 'hard' },
        { subskill: 'Form, Structure, and Sense' },
        { subskill: 'Boundaries' },
        { subskill: 'Form, Structure, and Sense', difficulty: 'hard' },
        { subskill: 'Transitions' },
      ),
    ).toEqual([]);
  });

  test.each<Partial<LocatedQuestion>>([
    { subskill: 'Rhetorical Synthesis' },
    { difficulty: 'medium' },
  ])('rejects %j before an easy Transitions question', overrides => {
    expect(lintReadingOrder(overrides, {})).toEqual([
      'question-1 must precede question-0',
    ]);
  });

  test('rejects Conventions in two blocks', () => {
    expect(
      lintReadingOrder(
        { subskill: 'Boundaries' },
        { subskill: 'Boundaries' },
        { subskill: 'Form, Structure, and Sense' },
      ),
    ).toEqual([expect.stringContaining('not interleaved')]);
  });

  test('rejects a run of five in one Math domain', () => {
    expect(
      formOrder.findViolations(
        createForm(
          'MATH',
          createQuestions(5, () => createMathQuestion()),
        ),
      ),
    ).toEqual([expect.stringContaining('one domain')]);
  });
});

test.each([
  ['10000100', 0],
  ['10000010', 1],
])('form-key-runs: key indices %s give %i findings', (keys, findingCount) => {
  const questions = [...keys].map(key =>
    createMathQuestion({ choices: createChoices(['1', '2'], Number(key)) }),
  );
  expect(
    formKeyRuns.findViolations(createForm('MATH', questions)),
  ).toHaveLength(findingCount);
});

test.each([
  ['slope', 'intercept', 0],
  ['slope', 'Slope', 1],
])(
  'form-topics: %s and %s give %i findings',
  (firstTopic, secondTopic, findingCount) => {
    expect(
      formTopics.findViolations(
        createForm(
          'MATH',
          [firstTopic, secondTopic].map(topic => createMathQuestion({ topic })),
        ),
      ),
    ).toHaveLength(findingCount);
  },
);
