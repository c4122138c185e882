/** @jest-environment node */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { stringify } from 'yaml';
import { formatFinding } from './lint/finding';
import { lintBank } from './lint/lintBank';
import { lintFiles } from './lint/lintFiles';
import {
  createChoices,
  createMathQuestion,
  createWords,
} from './lint/testFixtures';
import { loadBankContent } from './loadContent';
import { loadSolveRecords, writeSolveRecords } from './solves/recordFiles';
import { createSolveRecord } from './solves/solveRecord';

// fontkit is an ES module, which Node's loader can require and Jest's cannot.
jest.mock('fontkit', () =>
  process.getBuiltinModule('node:module').createRequire(__filename)('fontkit'),
);

jest.mock('./typeset/typesetTex', () => ({ findTexError: async () => null }));

const QUESTION_PATH = 'content/questions/math/circles/01.yaml';
const QUESTION = {
  id: 'cir-001',
  difficulty: 'easy',
  topic: 'radius',
  stem: 'What is the radius of a circle of diameter 10?',
  choices: createChoices(['2', '5', '10', '20'], 1),
  check: '2*answer == 10',
  rationale: createWords(40),
};
const repositoryDirectory = process.cwd();

function writeYaml(path: string, data: unknown): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, typeof data === 'string' ? data : stringify(data));
}

function writeQuestions(...questions: object[]): void {
  writeYaml(QUESTION_PATH, { subskill: 'Circles', questions });
}

beforeEach(() => process.chdir(mkdtempSync(join(tmpdir(), 'content-'))));

afterEach(() => {
  const temporaryDirectory = process.cwd();
  process.chdir(repositoryDirectory);
  rmSync(temporaryDirectory, { recursive: true });
});

test('loads missing directories as empty', () => {
  expect(loadBankContent()).toEqual({
    questions: [],
    forms: [],
    flashcards: [],
  });
});

test('derives the key, domain and form fields', () => {
  writeQuestions(QUESTION);
  writeYaml('content/forms/math.yaml', {
    section: 'MATH',
    forms: [{ id: 'math-hard-1', route: 'hard', questionIds: ['cir-001'] }],
  });
  expect(loadBankContent()).toMatchObject({
    questions: [
      {
        section: 'MATH',
        domain: 'Geometry and Trigonometry',
        format: 'mcq',
        correctAnswer: 'B',
        moduleForms: ['math-hard-1'],
      },
    ],
    forms: [{ stage: 2, timeLimitSec: 2100 }],
  });
});

test('gives figure choices empty text', () => {
  const figure = { kind: 'table', columns: ['x', 'y'], rows: [['1', '2']] };
  writeQuestions({
    ...QUESTION,
    choices: QUESTION.choices.map(choice => ({
      ...choice,
      text: undefined,
      figure,
    })),
  });
  expect(loadBankContent().questions).toMatchObject([
    {
      choices: ['', '', '', ''],
      choiceFigures: [figure, figure, figure, figure],
    },
  ]);
});

test('names the file and id of a schema error', () => {
  writeQuestions({ ...QUESTION, difficulty: 'extreme' });
  expect(loadBankContent).toThrow(
    `${QUESTION_PATH}: cir-001: schema: difficulty`,
  );
});

test('lints the valid questions of a file that has a schema error', async () => {
  writeQuestions(
    { ...QUESTION, id: 'cir-002', stem: undefined },
    { ...QUESTION, check: undefined },
  );
  const { findings } = await lintFiles([QUESTION_PATH]);
  expect(findings.map(({ id, rule }) => `${id} ${rule}`)).toEqual([
    'cir-002 schema',
    'cir-001 computed-check',
  ]);
});

test('lints only the given files', async () => {
  writeQuestions(QUESTION);
  writeYaml('content/questions/math/circles/02.yaml', 'questions: [');
  expect((await lintFiles([QUESTION_PATH])).findings).toEqual([]);
});

test('lints the markup of flashcards', async () => {
  const path = 'content/flashcards/algebra.yaml';
  writeYaml(path, {
    domain: 'Algebra',
    flashcards: [{ id: 'card-1', front: 'Slope', back: '*rise' }],
  });
  expect((await lintFiles([path])).findings.map(formatFinding)).toEqual([
    expect.stringContaining(`${path}: card-1: balanced-markup: back:`),
  ]);
});

test('reports YAML, form and solve findings in one bank run', async () => {
  writeQuestions(QUESTION);
  writeYaml('content/questions/math/circles/02.yaml', 'questions: [');
  writeYaml('content/forms/math.yaml', {
    section: 'MATH',
    forms: [{ id: 'math-m1-1', route: 'none', questionIds: ['cir-001'] }],
  });
  expect((await lintBank()).findings.map(finding => finding.rule)).toEqual(
    expect.arrayContaining([
      'yaml',
      'form-composition',
      'blind-solve',
      'minimum-counts',
    ]),
  );
});

test('reads back the solve records of a question file', () => {
  const records = new Map([
    [
      'lin-001',
      createSolveRecord(createMathQuestion(), {
        answer: '5',
        ratedDifficulty: 'easy',
      }),
    ],
  ]);
  writeSolveRecords(QUESTION_PATH, records);
  expect(loadSolveRecords([QUESTION_PATH])).toEqual(records);
});
