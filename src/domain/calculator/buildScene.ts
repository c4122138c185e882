import { buildPolylines, CLIP_MARGIN, type Polyline } from './buildPolylines';
import type { Axis, Region } from './compileRelation';
import type { CompiledExpression } from './compileRows';
import { findMarkedPoints, type MarkedPoint } from './findMarkedPoints';
import { findBoundary } from './numericSearch';
import {
  createPoint,
  getAxisRange,
  getOtherAxis,
  sampleAlongAxis,
  sampleCurves,
  type SampledCurve,
} from './sampleCurves';
import { convertToPixel, extendProjection, type Projection } from './viewport';

export interface DrawnCurve extends SampledCurve {
  polylines: Polyline[];
}

/** The SVG path data of one row, in pixels. */
export interface RowDrawing {
  rowIndex: number;
  strokePath: string;
  /** Uses the even-odd fill rule. Empty unless the row is an inequality. */
  fillPath: string;
  isDashed: boolean;
}

export interface GraphScene {
  projection: Projection;
  curves: DrawnCurve[];
  drawings: RowDrawing[];
  markedPoints: MarkedPoint[];
}

function formatPath(polylines: readonly Polyline[]): string {
  const formatVertex = ({ x, y }: Polyline[number]) =>
    `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  return polylines
    .map(polyline => `M${polyline.map(formatVertex).join('L')}`)
    .join('');
}

/** Closes `polyline` along the edge of `projection` at which the output is least. */
function closePolyline(
  polyline: Polyline,
  inputAxis: Axis,
  { size }: Projection,
): Polyline {
  const edge = inputAxis === 'x' ? size.height + CLIP_MARGIN : -CLIP_MARGIN;
  const corners = [...polyline.slice(-1), ...polyline.slice(0, 1)].map(vertex =>
    createPoint(inputAxis, vertex[inputAxis], edge),
  );
  return [...polyline, ...corners];
}

/** Returns a line along the far edge of `projection` for each run of inputs at which `region` reaches infinity. */
function buildUnboundedEdges(
  { inputAxis, isSatisfiedAtInfinity }: Region,
  projection: Projection,
): Polyline[] {
  const { start, step, values } = sampleAlongAxis(
    input => Number(isSatisfiedAtInfinity(input)),
    projection,
    inputAxis,
  );
  const { max } = getAxisRange(
    extendProjection(projection, CLIP_MARGIN),
    getOtherAxis(inputAxis),
  );
  const findEndpoint = (index: number, direction: number) => {
    const inside = start + index * step;
    const outside = inside + direction * step;
    const input =
      values[index + direction] === undefined
        ? inside
        : findBoundary(isSatisfiedAtInfinity, inside, outside);
    return convertToPixel(projection, createPoint(inputAxis, input, max));
  };
  const edges: Polyline[] = [];
  let firstIndex = 0;
  values.forEach((value, index) => {
    if (!value) {
      firstIndex = index + 1;
    } else if (!values[index + 1]) {
      edges.push([findEndpoint(firstIndex, -1), findEndpoint(index, 1)]);
    }
  });
  return edges;
}

/** The region is the symmetric difference of the areas under its unbounded edges and under each of its curves. */
function buildRegionPolygons(
  region: Region,
  curves: readonly DrawnCurve[],
  projection: Projection,
): Polyline[] {
  const boundaries = curves
    .filter(curve => curve.inputAxis === region.inputAxis)
    .flatMap(curve => curve.polylines);
  return [...buildUnboundedEdges(region, projection), ...boundaries].map(
    polyline => closePolyline(polyline, region.inputAxis, projection),
  );
}

function getRegion(expression: CompiledExpression | null): Region | null {
  const isGraphed =
    expression?.kind === 'relation' ||
    (expression?.kind === 'equation' && /[xy]/.test(expression.variable));
  return isGraphed ? expression.region : null;
}

/** Computes everything that the graph draws for `expressions`, one per row. `projection` must have square units. */
export function buildScene(
  expressions: readonly (CompiledExpression | null)[],
  projection: Projection,
): GraphScene {
  const curves = sampleCurves(expressions, projection).map(curve => ({
    ...curve,
    polylines: buildPolylines(curve, projection),
  }));
  const drawings = expressions.map((expression, rowIndex) => {
    const rowCurves = curves.filter(curve => curve.rowIndex === rowIndex);
    const region = getRegion(expression);
    return {
      rowIndex,
      strokePath: formatPath(rowCurves.flatMap(curve => curve.polylines)),
      fillPath: region
        ? formatPath(buildRegionPolygons(region, rowCurves, projection))
        : '',
      isDashed: region?.isStrict ?? false,
    };
  });
  const plottedPoints = expressions.flatMap(
    (expression, rowIndex): MarkedPoint[] =>
      expression?.kind === 'point'
        ? [
            {
              x: expression.x,
              y: expression.y,
              roles: ['plotted'],
              rowIndices: [rowIndex],
            },
          ]
        : [],
  );
  return {
    projection,
    curves,
    drawings,
    markedPoints: findMarkedPoints(curves, plottedPoints),
  };
}
