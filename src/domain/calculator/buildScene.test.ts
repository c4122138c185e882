import fc from 'fast-check';
import { buildScene } from './buildScene';
import type { Viewport } from './calculatorState';
import { compileRows } from './compileRows';
import { findTracePoint } from './findTracePoint';
import { formatPoint, formatResult, formatRoles } from './formatResults';
import { convertFromPixel, convertToPixel, type Point } from './viewport';

const SIZE = { width: 400, height: 400 };

function createSquare(radius: number, x = 0): Viewport {
  return { xMin: x - radius, xMax: x + radius, yMin: -radius, yMax: radius };
}

function compileSources(expressions: string[]) {
  return compileRows({
    expressions,
    angleUnit: 'radians',
    sliderValues: {},
  }).map(row => row.expression);
}

function createScene(sources: string[], viewport = createSquare(10)) {
  return buildScene(compileSources(sources), { viewport, size: SIZE });
}

function listPoints(sources: string[], role: string, viewport?: Viewport) {
  return createScene(sources, viewport)
    .markedPoints.filter(point => formatRoles(point).includes(role))
    .map(point => formatPoint(point, 0.05))
    .join(' ');
}

function getPolylines(source: string, viewport?: Viewport): Point[][] {
  const { curves, projection } = createScene([source], viewport);
  return curves
    .flatMap(curve => curve.polylines)
    .map(polyline =>
      polyline.map(pixel => convertFromPixel(projection, pixel)),
    );
}

/** Applies the even-odd rule to the fill path of `source` at `point`. */
function isShaded(source: string, point: Point): boolean {
  const { drawings, projection } = createScene([source]);
  const { x, y } = convertToPixel(projection, point);
  const polygons = drawings[0].fillPath.split('M').slice(1);
  const crossings = polygons.flatMap(polygon => {
    const vertices = polygon
      .split('L')
      .map(pair => pair.split(' ').map(Number));
    return vertices.filter(([x0, y0], index) => {
      const [x1, y1] = vertices[(index + 1) % vertices.length];
      return y0 > y !== y1 > y && x < x0 + ((x1 - x0) * (y - y0)) / (y1 - y0);
    });
  });
  return crossings.length % 2 === 1;
}

describe('marked points', () => {
  it.each([
    ['x^2-4', 'x-intercept', '(−2, 0) (2, 0)'],
    ['x^2-4', 'minimum', '(0, −4)'],
    ['x^2-4', 'y-intercept', '(0, −4)'],
    ['x^2-0.2x+0.01', 'x-intercept', '(0.1, 0)'],
    ['x^2+0.0001', 'x-intercept', ''],
    ['x^3', 'imum', ''],
    ['x^3-3x', 'maximum', '(−1, 2)'],
    ['(x-40)(x-60)', 'minimum', '(50, −100)'],
    ['|x-π|', 'x-intercept', '(3.1416, 0)'],
    ['|2x-3|+1', 'minimum', '(1.5, 1)'],
    ['1-cosx', 'x-intercept', '(−6.2832, 0) (0, 0) (6.2832, 0)'],
    ['xe^-x', 'maximum', '(1, 0.3679)'],
    ['(x+3)/(x-2)', 'x-intercept', '(−3, 0)'],
    ['(x-2)^2/(x-2)', 'x-intercept', ''],
    ['1/x^2', 'imum', ''],
    ['ln|x|', 'imum', ''],
    ['|x|/x', '', ''],
    ['tan(x/2)', 'x-intercept', '(−6.2832, 0) (0, 0) (6.2832, 0)'],
    ['tanx', 'imum', ''],
    ['e^(-x^4)', 'x-intercept', ''],
    ['sin²x+cos²x', 'imum', ''],
    ['sqrt(4-x^2)', 'x-intercept', '(−2, 0) (2, 0)'],
    ['sqrt(2-x^2)', 'x-intercept', '(−1.4142, 0) (1.4142, 0)'],
    ['lnx', 'x-intercept', '(1, 0)'],
    ['x^(1/3)', 'x-intercept', '(0, 0)'],
    ['2x+3y=12', 'intercept', '(0, 4) (6, 0)'],
    ['(x-2)^2+(y+1)^2=25', 'imum', '(2, −6) (2, 4)'],
    ['(x-2)^2+(y+1)^2=25', 'edge', '(−3, −1) (7, −1)'],
    ['(x-0.1)^2+(y-1)^2=8.41', 'edge', '(−2.8, 1) (3, 1)'],
    ['x=|y-1|+2', 'edge', '(2, 1)'],
    ['(2, -3)', 'point', '(2, −3)'],
  ])('of %s with role %j', (source, role, expected) => {
    expect(listPoints([source], role)).toBe(expected);
  });

  it.each([
    ['x^2-4', 'x+2', '(−2, 0) (3, 5)'],
    ['2x+3y=12', 'x-y=1', '(3, 2)'],
    ['2x+3y=12', '4x+6y=24', ''],
    ['2x+3y=12', '4x+6y=25', ''],
    ['2x+3y=12', 'x=4', '(4, 1.3333)'],
    ['x=4', 'y=-2', '(4, −2)'],
    ['x=4', '2y=6', '(4, 3)'],
    ['x=2', 'y=1/(x-2)', ''],
    ['x^2', '2x-1', '(1, 1)'],
    ['x^2+y^2=25', 'y=x+1', '(−4, −3) (3, 4)'],
    ['x^2+y^2=25', '3x+4y=25', '(3, 4)'],
    ['x^2+y^2=25', 'x=5', '(5, 0)'],
    ['x^2+y^2=25', 'y=x-5', '(0, −5) (5, 0)'],
    ['x^2+y^2=25', '(x-6)^2+y^2=25', '(3, −4) (3, 4)'],
    ['x^2+y^2=25', '2x^2+2y^2=50', ''],
    ['x=|y|', 'y=2x-6', '(2, −2) (6, 6)'],
    ['|x|', 'x/2+3', '(−2, 2) (6, 6)'],
    ['|x/3+0.1|', '(x+0.3)/3', ''],
    ['xy=6', 'y=x+1', '(−3, −2) (2, 3)'],
  ])('at the intersections of %s and %s', (first, second, expected) => {
    expect(listPoints([first, second], 'intersection')).toBe(expected);
  });

  it.each([5e-4, 0.1, 100, 5000])(
    'include a tangency at viewport radius %d',
    radius => {
      const viewport = createSquare(radius, 3);
      expect(listPoints(['(x-3)^2/(x^2+1)^0.5'], 'x-int', viewport)).toBe(
        '(3, 0)',
      );
    },
  );

  // A factor that is not a polynomial forces the numeric search.
  it.each([
    ['polynomial', ''],
    ['sampled', '×2^(x/9)'],
  ])('include every root of a generated %s function', (_, suffix) => {
    const factors = fc.uniqueArray(
      fc.tuple(fc.integer({ min: -36, max: 36 }), fc.constantFrom(1, 2)),
      { selector: ([numerator]) => numerator, minLength: 1, maxLength: 3 },
    );
    const leading = fc.constantFrom(-3, -0.1, 0.5, 1, 7);
    fc.assert(
      fc.property(factors, leading, (roots, coefficient) => {
        const product = roots
          .map(([numerator, power]) => `(x-${numerator}/4)^${power}`)
          .join('');
        const { markedPoints } = createScene([coefficient + product + suffix]);
        expect(
          markedPoints
            .filter(point => point.roles.includes('xIntercept'))
            .map(point => point.x),
        ).toEqual(roots.map(([value]) => value / 4).sort((a, b) => a - b));
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});

describe('curves', () => {
  it.each([
    ['tanx', Math.PI / 2],
    ['(x+3)/(x-2)', 2],
    ['|x-1|/(x-1)', 1],
  ])('of %s never cross its discontinuity', (source, discontinuity) => {
    fc.assert(
      fc.property(fc.integer({ min: 2000, max: 40000 }), thousandths => {
        const polylines = getPolylines(source, createSquare(thousandths / 1e3));
        const sides = polylines.map(
          polyline => new Set(polyline.map(({ x }) => x < discontinuity)).size,
        );
        expect(Math.max(...sides)).toBe(1);
      }),
      { seed: 3, numRuns: 100 },
    );
  });

  it('reach the axis at both ends of sqrt(4-x^2)', () => {
    const [polyline] = getPolylines('sqrt(4-x^2)');
    expect(polyline[0].x).toBeCloseTo(-2, 6);
    expect(polyline[0].y).toBeCloseTo(0, 6);
    expect(polyline[polyline.length - 1].y).toBeCloseTo(0, 6);
  });

  it.each(['x^(1/3)', '1000x', '|x|', '2^x', 'sin(5x)'])(
    'of %s are one piece',
    source => {
      expect(getPolylines(source)).toHaveLength(1);
    },
  );

  it('keep a circle round at its vertical tangents', () => {
    for (const polyline of getPolylines('x^2+y^2=25')) {
      polyline.slice(1).forEach(({ x, y }, index) => {
        const previous = polyline[index];
        const radius = Math.hypot(x + previous.x, y + previous.y) / 2;
        expect(Math.abs(radius - 5)).toBeLessThan(0.025);
      });
    }
  });
});

describe('inequalities', () => {
  it.each([
    ['y>2x+1', { x: 0, y: 3 }, { x: 0, y: 0 }],
    ['2x-3y≥6', { x: 5, y: -5 }, { x: 0, y: 0 }],
    ['x<=4', { x: 3.9, y: 9 }, { x: 4.1, y: 9 }],
    ['y<3', { x: 1, y: 2.9 }, { x: 1, y: 3.1 }],
    ['x^2>4', { x: -3, y: 1 }, { x: 1, y: 1 }],
    ['x^2+y^2<25', { x: 1, y: 1 }, { x: 1, y: -6 }],
    ['x^2+y^2>25', { x: 8, y: 1 }, { x: 1, y: 1 }],
    ['y>√x', { x: 1, y: 3 }, { x: -1, y: 3 }],
    ['xy>4', { x: -3, y: -3 }, { x: -3, y: 3 }],
    ['x>|y|', { x: 3, y: 1 }, { x: 1, y: 3 }],
  ])('shade the region of %s', (source, inside, outside) => {
    expect([isShaded(source, inside), isShaded(source, outside)]).toEqual([
      true,
      false,
    ]);
  });

  it('dash only a strict boundary', () => {
    const { drawings } = createScene(['y<x', 'y≤x', 'y=x']);
    expect(drawings.map(row => row.isDashed)).toEqual([true, false, false]);
  });
});

describe('trace', () => {
  const scene = createScene(['y = x^2 − 4', 'x=-7']);

  it('snaps to a marked point', () => {
    expect(findTracePoint(scene, { x: 2.2, y: 0.4 })).toMatchObject({
      x: 2,
      y: 0,
    });
  });

  it.each([
    [
      { x: 3.4, y: 5 },
      { x: 3, y: 5, rowIndices: [0] },
    ],
    [
      { x: -6.5, y: 4.1 },
      { x: -7, y: 4, rowIndices: [1] },
    ],
  ])('reads a round point of the curve near %j', (target, expected) => {
    expect(findTracePoint(scene, target)).toMatchObject(expected);
  });

  it('finds nothing away from every curve', () => {
    expect(findTracePoint(scene, { x: 8, y: -8 })).toBeNull();
  });
});

describe('generated input', () => {
  function expectDrawable(sources: string[], radius: number) {
    const expressions = compileSources(sources);
    const viewport = createSquare(radius);
    const scene = buildScene(expressions, { viewport, size: SIZE });
    const output = [
      ...expressions.map(expression => expression && formatResult(expression)),
      ...scene.drawings.map(row => row.strokePath + row.fillPath),
      ...scene.markedPoints.map(point => formatPoint(point, radius / 200)),
    ];
    expect(output.join(' ')).not.toMatch(/NaN|Infinity/);
  }
  const radii = fc.constantFrom(5e-4, 10, 5000);

  it('of arbitrary tokens never throws', () => {
    const tokens = fc.constantFrom(
      ...'xxyykfe0129.+-*/^(())|,=<≥²√π%° ',
      ...['sin', 'log', 'mean', 'nthroot', 'f(x)', '999999999'],
    );
    const sources = fc.array(fc.string({ unit: tokens, maxLength: 9 }), {
      maxLength: 5,
    });
    fc.assert(fc.property(sources, radii, expectDrawable), {
      seed: 4,
      numRuns: 2000,
    });
  });

  it('of well-formed relations never throws', () => {
    const { term } = fc.letrec<{ term: string }>(tie => ({
      term: fc.oneof(
        { maxDepth: 4 },
        fc.constantFrom('x', 'x', 'y', 'k', '0', '2', '-1', '0.5', '9^99'),
        fc
          .tuple(tie('term'), fc.constantFrom(...'+-*/^'), tie('term'))
          .map(parts => `(${parts.join('')})`),
        fc
          .tuple(fc.constantFrom('tan', 'sin', 'ln', '√', 'abs'), tie('term'))
          .map(([name, argument]) => `${name}(${argument})`),
      ),
    }));
    const relation = fc
      .tuple(term, fc.constantFrom('=', '<', '+'), term)
      .map(parts => parts.join(''));
    const sources = fc.array(relation, { maxLength: 3 });
    fc.assert(fc.property(sources, radii, expectDrawable), {
      seed: 5,
      numRuns: 200,
    });
  });
});
