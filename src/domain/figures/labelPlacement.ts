import type { LabelPosition } from '../bank/figureSchema';
import {
  areOverlapping,
  createBox,
  expandBox,
  findIntervalInBox,
  FULL_TURN,
  getBounds,
  getRotation,
  movePoint,
  type Box,
  type Point,
  type Segment,
} from './coordinates';
import { getLabelSize, type DrawingBuilder, type LabelStyle } from './drawing';

export interface LabelCandidate {
  center: Point;
  /** The cost of this position without collisions. 10 is a clearly worse position. */
  cost: number;
}

const LABEL_OVERLAP_COST = 1000;
const LABEL_PROXIMITY_COST = 12;
const STROKE_OVERLAP_COST = 100;
const STROKE_PROXIMITY_COST = 6;
const PROXIMITY_MARGIN = 3;

const POSITIONS_CLOCKWISE = ['e', 'se', 's', 'sw', 'w', 'nw', 'n', 'ne'];

export function getPositionDirection(position: LabelPosition): number {
  return (POSITIONS_CLOCKWISE.indexOf(position) * FULL_TURN) / 8;
}

/** Returns the center of a label of `size` whose nearest edge is about `gap` from `anchor` in `direction`. */
export function offsetLabel(
  anchor: Point,
  direction: number,
  gap: number,
  [width, height]: Point,
): Point {
  const [x, y] = movePoint(anchor, direction, gap);
  const [cosine, sine] = [Math.cos(direction), Math.sin(direction)];
  const norm = (Math.abs(cosine) ** 4 + Math.abs(sine) ** 4) ** 0.25;
  return [x + (cosine / norm) * (width / 2), y + (sine / norm) * (height / 2)];
}

/** Returns candidates all around `anchor`, cheapest at `preferredDirection` and at distance `gap`. */
export function getSurroundingCandidates(
  anchor: Point,
  preferredDirection: number,
  gap: number,
  size: Point,
): LabelCandidate[] {
  return [0, 3, 6, 10, 15].flatMap(extraGap =>
    Array.from({ length: 24 }, (_, index) => {
      const direction = preferredDirection + (index * FULL_TURN) / 24;
      const deviation = Math.abs(getRotation(preferredDirection, direction));
      return {
        center: offsetLabel(anchor, direction, gap + extraGap, size),
        cost: 4 * deviation + 1.5 * extraGap,
      };
    }),
  );
}

/** Returns candidates on and near `center`, for a text whose author chose its position. */
export function getNearbyCandidates(center: Point): LabelCandidate[] {
  const shifted = [4, 8, 13].flatMap(distance =>
    Array.from({ length: 8 }, (_, index) => ({
      center: movePoint(center, (index * FULL_TURN) / 8, distance),
      cost: 2 * distance,
    })),
  );
  return [{ center, cost: 0 }, ...shifted];
}

function computeCollisionCost(
  box: Box,
  obstacles: readonly Segment[],
  labelBoxes: readonly Box[],
): number {
  const innerBox = expandBox(box, 0.75);
  const outerBox = expandBox(box, PROXIMITY_MARGIN);
  const nearLabels = labelBoxes.filter(other =>
    areOverlapping(outerBox, other),
  );
  const nearStrokes = obstacles.filter(segment =>
    findIntervalInBox(segment, outerBox),
  );
  const labelCost = nearLabels.some(other => areOverlapping(innerBox, other))
    ? LABEL_OVERLAP_COST
    : LABEL_PROXIMITY_COST;
  const strokeCost = nearStrokes.some(segment =>
    findIntervalInBox(segment, innerBox),
  )
    ? STROKE_OVERLAP_COST
    : STROKE_PROXIMITY_COST;
  return (
    (nearLabels.length > 0 ? labelCost : 0) +
    (nearStrokes.length > 0 ? strokeCost : 0)
  );
}

/** Adds `text` at the candidate whose own cost plus collision cost is least, and returns that candidate. */
export function placeLabel<Candidate extends LabelCandidate>(
  builder: DrawingBuilder,
  text: string,
  style: LabelStyle,
  candidates: readonly Candidate[],
): Candidate {
  const [width, height] = getLabelSize(text, style);
  const searchArea = expandBox(
    getBounds(candidates.map(candidate => candidate.center)),
    Math.max(width, height) / 2 + PROXIMITY_MARGIN,
  );
  const obstacles = builder.obstacles.filter(segment =>
    findIntervalInBox(segment, searchArea),
  );
  const labelBoxes = builder.labels.map(label => label.box);

  let best: Candidate | undefined;
  let leastCost = Infinity;
  for (const candidate of candidates) {
    if (candidate.cost < leastCost) {
      const box = createBox(candidate.center, width, height);
      const cost =
        candidate.cost + computeCollisionCost(box, obstacles, labelBoxes);
      if (cost < leastCost) {
        [best, leastCost] = [candidate, cost];
      }
    }
  }
  if (best === undefined) {
    throw new Error(`Label "${text}" has no candidate with a finite cost`);
  }
  builder.addLabel(text, best.center, style);
  return best;
}
