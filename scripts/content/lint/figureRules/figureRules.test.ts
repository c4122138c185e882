/** @jest-environment node */
import { createFigure } from '../testFixtures';
import { axisRange } from './axisRange';
import { dataShape } from './dataShape';
import { geometryScale } from './geometryScale';
import { plainLabels } from './plainLabels';
import { pointNames } from './pointNames';
import { visibleCurves } from './visibleCurves';

// fontkit is an ES module, which Node's loader can require and Jest's cannot.
jest.mock('fontkit', () =>
  process.getBuiltinModule('node:module').createRequire(__filename)('fontkit'),
);

type FigureInput = Parameters<typeof createFigure>[0];

const AXIS = { min: 0, max: 10, step: 1 };

function createBar(values: number[], y = AXIS): FigureInput {
  return {
    kind: 'bar',
    y,
    categories: ['North', 'South'],
    series: [{ values }],
  };
}

function createPlane(overrides: object): FigureInput {
  return {
    kind: 'plane',
    description: 'A line.',
    x: AXIS,
    y: AXIS,
    ...overrides,
  };
}

/** A 30-60-90 triangle with its right angle at Q. */
function createTriangle(overrides: object): FigureInput {
  return {
    kind: 'geometry',
    description: 'A triangle.',
    toScale: true,
    points: { P: [0, 0], Q: [1.732, 0], R: [1.732, 1] },
    ...overrides,
  };
}

function labelSides(baseText: string, heightText: string) {
  return {
    sides: [
      { between: ['P', 'Q'], text: baseText },
      { between: ['Q', 'R'], text: heightText },
    ],
  };
}

describe.each<{
  rule: typeof dataShape;
  accepted: FigureInput[];
  rejected: FigureInput[];
}>([
  {
    rule: dataShape,
    accepted: [
      createBar([1, 2]),
      {
        kind: 'histogram',
        xLabel: 'Mass',
        y: AXIS,
        binEdges: [0, 1, 2],
        series: [{ counts: [1, 2] }],
      },
    ],
    rejected: [
      createBar([1]),
      { kind: 'table', columns: ['x', 'y'], rows: [[1, 2], [3]] },
      {
        kind: 'dotPlot',
        xLabel: 'Pets',
        values: [0, 1],
        series: [{ counts: [1] }],
      },
      {
        kind: 'histogram',
        xLabel: 'Mass',
        y: AXIS,
        binEdges: [0, 1, 2],
        series: [{ counts: [1, 2, 3] }],
      },
      { kind: 'boxPlot', x: AXIS, series: [{ values: [1, 3, 2, 4, 5] }] },
    ],
  },
  {
    rule: axisRange,
    accepted: [
      createBar([0, 10]),
      createBar([0, 1], { min: 0, max: 1.4, step: 0.07 }),
    ],
    rejected: [
      createBar([0, 11]),
      createBar([0, 1], { min: 0, max: 21, step: 1 }),
      createPlane({ points: [{ at: [-1, 0] }] }),
      createPlane({ x: { min: 1, max: 1, step: 1 } }),
    ],
  },
  {
    rule: visibleCurves,
    accepted: [createPlane({ curves: [{ y: 'sqrt(x - 4)' }] })],
    rejected: ['2*t', 'x +', 'x + 20'].map(y =>
      createPlane({ curves: [{ y }] }),
    ),
  },
  {
    rule: pointNames,
    accepted: [createTriangle({ paths: [['P', 'Q', 'R']] })],
    rejected: [
      createTriangle({ paths: [['P', 'S']] }),
      createTriangle({ circles: [{ center: 'O', radius: 1 }] }),
    ],
  },
  {
    rule: geometryScale,
    accepted: [
      createTriangle(labelSides('5√3', '5')),
      createTriangle(labelSides('3x', '5')),
      createTriangle({ ...labelSides('4', '3'), toScale: false }),
      createTriangle({
        angles: [
          { at: ['P', 'Q', 'R'], right: true },
          { at: ['Q', 'P', 'R'], text: '31°' },
          { at: ['Q', 'R', 'P'], text: 'x°' },
        ],
      }),
    ],
    rejected: [
      createTriangle(labelSides('9 cm', '5 cm')),
      createTriangle({
        sides: [
          { between: ['P', 'Q'], ticks: 1 },
          { between: ['Q', 'R'], ticks: 1 },
        ],
      }),
      createTriangle({ angles: [{ at: ['Q', 'P', 'R'], text: '33°' }] }),
      createTriangle({ angles: [{ at: ['Q', 'R', 'P'], right: true }] }),
    ],
  },
  {
    rule: plainLabels,
    accepted: [createTriangle(labelSides('3√2', '(2x + 5)'))],
    rejected: [
      createTriangle(labelSides('\\(x\\)', '1')),
      createTriangle(labelSides('漢', '1')),
      createPlane({ description: '' }),
    ],
  },
])('$rule.name', ({ rule, accepted, rejected }) => {
  test.each(accepted)('accepts example %#', input => {
    expect(rule.findViolations(createFigure(input))).toEqual([]);
  });

  test.each(rejected)('rejects example %#', input => {
    expect(rule.findViolations(createFigure(input))).toHaveLength(1);
  });
});
