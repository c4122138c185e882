import type {
  Figure,
  FigureOfKind,
  FigurePoint,
} from '../../../../src/domain/bank/figureSchema';
import { groupItems } from '../../../../src/domain/collections';
import { selectMessages, type Rule } from '../rule';

type Geometry = FigureOfKind<'geometry'>;

const LENGTH_TOLERANCE = 0.03;
const ANGLE_TOLERANCE_DEGREES = 2;
const LENGTH_LABEL_PATTERN =
  /^(?=[\d√])(?<factor>[\d.,]+)?(?:√(?<radicand>\d+))?(?:\/(?<divisor>\d+))?(?: (?<unit>[a-z]+)\.?)?$/;

/** An unknown name gives NaN, which fails no comparison; `pointNames` reports it. */
function getVector(
  { points }: Geometry,
  from: string,
  to: string,
): FigurePoint {
  const [fromX, fromY] = points[from] ?? [NaN, NaN];
  const [toX, toY] = points[to] ?? [NaN, NaN];
  return [toX - fromX, toY - fromY];
}

/** Sides are compared within a group: those with one unit, or those with one tick count. */
function listSideScales(figure: Geometry) {
  return figure.sides.flatMap(({ between, text, ticks }) => {
    const length = Math.hypot(...getVector(figure, ...between));
    const name = `${between.join('')} (drawn ${length.toFixed(2)})`;
    const scales = ticks
      ? [{ name, group: `${ticks} ticks`, scale: length }]
      : [];
    const groups = text?.match(LENGTH_LABEL_PATTERN)?.groups;
    if (groups) {
      const { factor = '1', radicand = '1', divisor = '1', unit = '' } = groups;
      const labelValue =
        (Number(factor.replaceAll(',', '')) * Math.sqrt(Number(radicand))) /
        Number(divisor);
      scales.push({
        name: `${name} labelled ${text}`,
        group: unit,
        scale: length / labelValue,
      });
    }
    return scales;
  });
}

function findSideViolations(figure: Geometry): string[] {
  return [
    ...groupItems(listSideScales(figure), side => side.group).values(),
  ].flatMap(sides => {
    const scales = sides.map(side => side.scale);
    return selectMessages([
      [
        Math.max(...scales) / Math.min(...scales) > 1 + LENGTH_TOLERANCE,
        `sides are not to scale: ${sides.map(side => side.name).join(', ')}`,
      ],
    ]);
  });
}

function findAngleViolations(figure: Geometry): string[] {
  return figure.angles.flatMap(({ at: [start, vertex, end], text, right }) => {
    const [startX, startY] = getVector(figure, vertex, start);
    const [endX, endY] = getVector(figure, vertex, end);
    const drawnDegrees =
      (Math.abs(
        Math.atan2(
          startX * endY - startY * endX,
          startX * endX + startY * endY,
        ),
      ) *
        180) /
      Math.PI;
    const labelDegrees = right ? 90 : Number(text?.match(/^([\d.]+)°$/)?.[1]);
    const expectedDegrees = Math.min(labelDegrees, 360 - labelDegrees);
    return selectMessages([
      [
        Math.abs(drawnDegrees - expectedDegrees) > ANGLE_TOLERANCE_DEGREES,
        `angle ${start}${vertex}${end} is marked ${labelDegrees}° but drawn ${drawnDegrees.toFixed(1)}°`,
      ],
    ]);
  });
}

export const geometryScale: Rule<Figure> = {
  name: 'figure-scale',
  findViolations: figure =>
    figure.kind === 'geometry' && figure.toScale
      ? [...findSideViolations(figure), ...findAngleViolations(figure)]
      : [],
};
