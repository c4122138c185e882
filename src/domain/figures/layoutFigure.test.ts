import fc from 'fast-check';
import type { z } from 'zod';
import { figureSchema } from '../bank/figureSchema';
import {
  areOverlapping,
  clipPolyline,
  createBox,
  getBounds,
  getCenter,
  isInsidePolygon,
  type Point,
} from './coordinates';
import type { FigureDrawing, FigureLabel, LayerName } from './drawing';
import { layoutFigure } from './layoutFigure';

type FigureInput = z.input<typeof figureSchema>;

const AXIS = { label: 'Mass of a seedling (g)', min: 0, max: 2000, step: 100 };
const PLANE_AXIS = { min: -10, max: 10, step: 1 };
const CATEGORY_FIELDS = {
  title: 'Mass of Seedlings at Three Sites in Two Consecutive Years',
  y: AXIS,
  categories: ['North Point', 'South Marsh', 'Gull Island'],
  series: [
    { name: 'Fertilized weekly', values: [100, 900, 2000] },
    { name: 'Not fertilized', values: [300, 500, 700] },
  ],
};
const PLANE = {
  kind: 'plane',
  description: '',
  x: PLANE_AXIS,
  y: PLANE_AXIS,
} satisfies FigureInput;
const TRIANGLE = {
  kind: 'geometry',
  description: '',
  toScale: true,
  points: { P: [0, 0], Q: [24, 0], R: [24, 18] },
  paths: [['P', 'Q', 'R', 'P']],
  sides: [
    { between: ['P', 'Q'], text: 24 },
    { between: ['Q', 'R'], text: '(2x + 14) cm' },
  ],
  angles: [{ at: ['Q', 'P', 'R'], text: 'x°' }],
} satisfies FigureInput;
const FIGURES: FigureInput[] = [
  { kind: 'bar', ...CATEGORY_FIELDS },
  { kind: 'line', ...CATEGORY_FIELDS },
  {
    kind: 'scatter',
    x: AXIS,
    y: AXIS,
    points: [0, 900, 2000].map(value => [value, value]),
  },
  {
    kind: 'dotPlot',
    xLabel: 'Score',
    values: [1000, 1100, 1200, 1300, 1400, 1500, 1600],
    series: [{ name: 'Class A', counts: [1, 0, 10, 2, 3, 4, 1] }],
  },
  {
    kind: 'histogram',
    xLabel: 'Salary (dollars)',
    y: AXIS,
    binEdges: [10000, 20000, 30000, 40000, 50000, 60000],
    series: [{ counts: [100, 200, 2000, 0, 400] }],
  },
  {
    kind: 'boxPlot',
    x: AXIS,
    series: [{ name: 'Class A', values: [0, 400, 500, 900, 2000] }],
  },
  { ...PLANE, points: [{ at: [1, -1], label: '(1, -1)' }] },
  TRIANGLE,
];

function layoutInput(input: FigureInput, width = 358): FigureDrawing {
  const figure = figureSchema.parse(input);
  if (figure.kind === 'table') {
    throw new Error('input.kind must not be "table"');
  }
  return layoutFigure(figure, width);
}

function getText(label: FigureLabel): string {
  return label.runs.map(run => run.text).join('');
}

function getLabelCenter({ labels }: FigureDrawing, text: string): Point {
  const label = labels.find(candidate => getText(candidate) === text);
  if (label === undefined) {
    throw new Error(`No label has the text "${text}"`);
  }
  return getCenter(label.box);
}

function getPolylines({ paths }: FigureDrawing, layer: LayerName): Point[][] {
  return paths
    .filter(path => path.layer === layer)
    .flatMap(path => path.data.replaceAll('Z', '').split('M').slice(1))
    .map(subpath =>
      subpath
        .split('L')
        .map(pair => pair.split(' ').map(Number))
        .map(([x = NaN, y = NaN]): Point => [x, y]),
    );
}

function findOverlappingLabels({ labels }: FigureDrawing): string[] {
  return labels
    .filter(label =>
      labels.some(
        other => other !== label && areOverlapping(label.box, other.box),
      ),
    )
    .map(getText);
}

function createLine(from: [number, number], to: [number, number]) {
  return { y: 'x', polylines: [[from, to]] };
}

describe.each(FIGURES)('$kind', input => {
  test.each([230, 288, 420])('fits a width of %d', width => {
    expect(layoutInput(input, width).viewBox.width).toBe(width);
  });

  test.each([230, 288, 420])('overlaps no labels at a width of %d', width => {
    expect(findOverlappingLabels(layoutInput(input, width))).toEqual([]);
  });

  test('merges the shapes of a layer into one path', () => {
    const layers = layoutInput(input).paths.map(path => path.layer);
    expect(layers).toEqual([...new Set(layers)]);
  });
});

describe('category charts', () => {
  test('ends a bar at the grid line of its value', () => {
    const drawing = layoutInput({ kind: 'bar', ...CATEGORY_FIELDS });
    const tallestBar = getPolylines(drawing, 'mediumFill')[2] ?? [];
    expect(getBounds(tallestBar).top).toBeCloseTo(
      getLabelCenter(drawing, '2,000')[1],
      1,
    );
  });

  test('rotates categories that cannot wrap into their slots', () => {
    const categories = ['Mathematics', 'Photosynthesis', 'Thermodynamics'];
    const input = { kind: 'bar', ...CATEGORY_FIELDS, categories } as const;
    const rotatedTexts = layoutInput(input, 230)
      .labels.filter(label => label.rotation !== 0)
      .map(getText);
    expect(rotatedTexts).toEqual(expect.arrayContaining(categories));
  });
});

describe('plane', () => {
  test('keeps a circle round when the steps differ', () => {
    const drawing = layoutInput({
      ...PLANE,
      y: { min: -4, max: 16, step: 4 },
      circles: [{ center: [5, 9], radius: 3 }],
    });
    const bounds = getBounds(getPolylines(drawing, 'line').flat());
    expect(bounds.right - bounds.left).toBeCloseTo(
      bounds.bottom - bounds.top,
      1,
    );
  });

  test('labels the origin O instead of 0', () => {
    const texts = layoutInput(PLANE).labels.map(getText);
    expect(texts).toContain('O');
    expect(texts).not.toContain('0');
  });

  test('shades only the requested side of a boundary', () => {
    const curve = createLine([-10, -30], [10, 30]);
    const drawing = layoutInput({
      ...PLANE,
      curves: [{ ...curve, shade: 'above' }],
    });
    const [region = []] = getPolylines(drawing, 'region');
    const isShaded = (text: string) =>
      isInsidePolygon(getLabelCenter(drawing, text), [
        ...region,
        ...region.slice(0, 1),
      ]);
    expect([isShaded('−6'), isShaded('6')]).toEqual([true, false]);
  });

  test('hides no intersection under a tick label', () => {
    const drawing = layoutInput({
      ...PLANE,
      curves: [
        createLine([4, -10], [4, 10]),
        createLine([-10, -0.7], [10, -0.7]),
      ],
    });
    const polylines = getPolylines(drawing, 'line');
    const x = polylines[0]?.[0]?.[0] ?? NaN;
    const y = polylines.at(-1)?.[0]?.[1] ?? NaN;
    const intersection = createBox([x, y], 2, 2);
    expect(
      polylines.flatMap(polyline => clipPolyline(polyline, intersection)),
    ).toHaveLength(2);
  });
});

describe('geometry', () => {
  test('puts point and side labels outside and angle labels inside', () => {
    const drawing = layoutInput(TRIANGLE);
    const [outline = []] = getPolylines(drawing, 'line');
    const insideTexts = drawing.labels
      .filter(label => isInsidePolygon(getCenter(label.box), outline))
      .map(getText);
    expect(insideTexts).toEqual(['x°']);
  });

  test('follows an explicit label position', () => {
    const drawing = layoutInput({ ...TRIANGLE, labelPositions: { P: 's' } });
    const [vertexX = NaN, vertexY = NaN] =
      getPolylines(drawing, 'line')[0]?.[0] ?? [];
    const [x, y] = getLabelCenter(drawing, 'P');
    expect(x).toBeCloseTo(vertexX, 1);
    expect(y).toBeGreaterThan(vertexY);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with toScale %s has %d notes', (toScale, expectedCount) => {
    const notes = layoutInput({ ...TRIANGLE, toScale }).labels.filter(label =>
      getText(label).includes('Figure not drawn to scale.'),
    );
    expect(notes).toHaveLength(expectedCount);
  });

  test('names an undefined point in its error', () => {
    expect(() => layoutInput({ ...TRIANGLE, dots: ['Z'] })).toThrow('"Z"');
  });

  test('keeps the labels of any triangle apart and off its sides', () => {
    const property = fc.property(
      fc.integer({ min: -10, max: 34 }),
      fc.integer({ min: 4, max: 30 }),
      fc.integer({ min: 230, max: 420 }),
      (x, y, width) => {
        const points = { ...TRIANGLE.points, R: [x, y] as [number, number] };
        const drawing = layoutInput({ ...TRIANGLE, points }, width);
        // A label on a side would split the outline into several polylines.
        const polylines = getPolylines(drawing, 'line');
        expect(polylines).toHaveLength(1);
        expect(
          drawing.labels.flatMap(label =>
            clipPolyline(polylines.flat(), label.box),
          ),
        ).toEqual([]);
        expect(findOverlappingLabels(drawing)).toEqual([]);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
