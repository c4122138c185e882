/** @jest-environment node */
import type { LocatedQuestion } from '../loadContent';
import {
  createChoices,
  createFigure,
  createMathQuestion,
} from '../lint/testFixtures';
import {
  computeSolverHash,
  formatBlindExport,
  formatSolverView,
} from './solverView';

const AXIS = { min: 0, max: 4, step: 1 };

test('exports only the token, the stem and the choices', () => {
  expect(
    formatBlindExport([createMathQuestion()]).replace(/@[\da-f]{6}/, '@HASH'),
  ).toBe(
    '## lin-001@HASH\nIf \\(3x + 5 = 20\\), what is the value of \\(x\\)?\nA) 5\nB) 8\nC) 15\nD) 45',
  );
});

test.each<[Parameters<typeof createFigure>[0], string]>([
  [
    { kind: 'table', title: 'Nests', columns: ['x', 'y'], rows: [[1, 2]] },
    '[table] Nests\nx | y\n1 | 2',
  ],
  [
    {
      kind: 'plane',
      description: 'A line.',
      x: AXIS,
      y: AXIS,
      curves: [{ y: 'x' }],
    },
    '[plane] {description: A line., x: {min: 0, max: 4, step: 1}, y: {min: 0, max: 4, step: 1}, curves: [{y: x}]}',
  ],
  [
    {
      kind: 'geometry',
      description: 'A segment.',
      toScale: false,
      points: { P: [0, 0], Q: [17, 0] },
      sides: [{ between: ['P', 'Q'], text: 'x' }],
    },
    '[geometry] A segment. Labels: PQ: x. Not drawn to scale.',
  ],
])('formats figure %#', (input, expected) => {
  expect(
    formatSolverView(
      createMathQuestion({
        figure: createFigure(input),
        stem: 'Stem',
        answers: ['5'],
      }),
    ),
  ).toBe(`${expected}\nStem\n(numeric entry)`);
});

test.each<Partial<LocatedQuestion>>([
  { difficulty: 'hard' },
  { rationale: 'Other' },
  { topic: 'other' },
  { check: 'other' },
])('keeps the hash when %j changes', overrides => {
  expect(computeSolverHash(createMathQuestion(overrides))).toBe(
    computeSolverHash(createMathQuestion()),
  );
});

test.each<Partial<LocatedQuestion>>([
  { stem: 'Other' },
  { passage: 'Other' },
  { choices: createChoices(['5', '8', '15', '46']) },
])('changes the hash for visible edit %#', overrides => {
  expect(computeSolverHash(createMathQuestion(overrides))).not.toBe(
    computeSolverHash(createMathQuestion()),
  );
});
