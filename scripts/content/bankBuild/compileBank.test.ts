import { figureSchema } from '../../../src/domain/bank/figureSchema';
import type { ModuleForm, Question } from '../../../src/domain/bank/types';
import { buildQuestionBank, createManifest } from './compileBank';

// fontkit is an ES module, which Node's loader can require and Jest's cannot.
jest.mock('fontkit', () =>
  process.getBuiltinModule('node:module').createRequire(__filename)('fontkit'),
);

jest.mock('./fileCache', () => ({
  ...jest.requireActual('./fileCache'),
  readCache: jest.fn(),
  writeCache: jest.fn(),
}));

const COLD_TYPESET_TIMEOUT_MS = 60_000;
jest.setTimeout(COLD_TYPESET_TIMEOUT_MS);

const AXIS = { min: 0, max: 4, step: 1 };
const QUESTION: Question = {
  id: 'lin-001',
  section: 'MATH',
  domain: 'Algebra',
  subskill: 'Linear functions',
  difficulty: 'easy',
  stem: 'Find \\(a\\).',
  format: 'mcq',
  figure: figureSchema.parse({
    kind: 'table',
    columns: ['\\(b\\)', 'y'],
    rows: [[1, '\\(c\\)']],
  }),
  choiceFigures: [
    figureSchema.parse({
      kind: 'plane',
      description: 'A line.',
      x: AXIS,
      y: AXIS,
      curves: [{ y: 'x' }],
    }),
  ],
  correctAnswer: 'A',
  acceptedAnswers: [],
  rationale: '\\[d\\]',
  moduleForms: [],
};

test('typesets the TeX of text fields and table cells', async () => {
  const bank = await buildQuestionBank([QUESTION]);
  expect(Object.keys(bank.math.layouts)).toEqual(['a', 'b', 'c', 'd']);
});

test('samples the curves of choice figures', async () => {
  const bank = await buildQuestionBank([QUESTION]);
  expect(bank.questionsById.get('lin-001')?.choiceFigures).toMatchObject([
    {
      curves: [
        {
          polylines: [
            [
              [0, 0],
              [4, 4],
            ],
          ],
        },
      ],
    },
  ]);
});

test('an invalid expression fails with the id of its question', async () => {
  await expect(
    buildQuestionBank([{ ...QUESTION, stem: '\\(\\foo\\)' }]),
  ).rejects.toThrow('lin-001: cannot typeset "\\foo"');
});

test('fullTestCount is the form count of the scarcest kind', () => {
  const oneOfEachKind = (['RW', 'MATH'] as const).flatMap(section =>
    (['none', 'easy', 'hard'] as const).map((route): ModuleForm => ({
      id: 'form',
      section,
      route,
      stage: route === 'none' ? 1 : 2,
      questionIds: [],
      timeLimitSec: 60,
    })),
  );
  const forms = [...oneOfEachKind, ...oneOfEachKind.slice(1)];
  expect(
    createManifest({ questions: [QUESTION], forms, flashcards: [] }),
  ).toEqual({ questionCount: 1, flashcardCount: 0, fullTestCount: 1 });
});
