import type { LayoutFinding } from './galleryApi';

type Violation = Omit<LayoutFinding, 'id'>;

const TOLERANCE_PX = 1;
/** A drawing that is wider than its container is scaled down. Below this factor it is hard to read. */
const MIN_DRAWING_SCALE = 0.85;
/** The extent of a label above and below its baseline, in em. */
const LABEL_ASCENT = 0.68;
const LABEL_DESCENT = 0.08;

function findOverflowViolations(part: HTMLElement): Violation[] {
  const { left, right } = part.getBoundingClientRect();
  const excess = Math.max(
    ...[...part.querySelectorAll('div, svg')].map(element => {
      const bounds = element.getBoundingClientRect();
      return Math.max(bounds.right - right, left - bounds.left);
    }),
    0,
  );
  const message = `content is ${Math.ceil(excess)} px too wide`;
  return excess > TOLERANCE_PX ? [{ rule: 'overflow', message }] : [];
}

/** Returns the corners of the label's rectangle, which may be rotated, in viewport coordinates. */
function getLabelCorners(label: SVGTextElement): DOMPoint[] {
  const { x, width } = label.getBBox();
  const baseline = label.y.baseVal.getItem(0).value;
  const fontSize = parseFloat(getComputedStyle(label).fontSize);
  const top = baseline - LABEL_ASCENT * fontSize;
  const bottom = baseline + LABEL_DESCENT * fontSize;
  const matrix = label.getScreenCTM() ?? undefined;
  return [
    new DOMPoint(x, top),
    new DOMPoint(x + width, top),
    new DOMPoint(x + width, bottom),
    new DOMPoint(x, bottom),
  ].map(corner => corner.matrixTransform(matrix));
}

/** Returns whether all of `points` are outside one edge of the clockwise convex `polygon`. */
function hasSeparatingEdge(polygon: DOMPoint[], points: DOMPoint[]): boolean {
  return polygon.some((from, index) => {
    const to = polygon[(index + 1) % polygon.length] ?? from;
    return points.every(
      ({ x, y }) =>
        (to.x - from.x) * (y - from.y) <= (to.y - from.y) * (x - from.x),
    );
  });
}

function findScaleViolations(svg: SVGSVGElement): Violation[] {
  const { width, height } = svg.getBoundingClientRect();
  const viewBox = svg.viewBox.baseVal;
  // A figure's view box is in px. Math has font units and keeps its full-size height.
  const isFigure = svg.querySelector('text') !== null;
  const fullScale = isFigure ? 1 : height / viewBox.height;
  const scale = width / viewBox.width / fullScale;
  const message = `a drawing or expression fits only at ${Math.round(scale * 100)}% of its size`;
  return scale < MIN_DRAWING_SCALE ? [{ rule: 'overflow', message }] : [];
}

function findLabelViolations(svg: SVGSVGElement): Violation[] {
  const bounds = svg.getBoundingClientRect();
  const labels = [...svg.querySelectorAll('text')].map(label => ({
    text: label.textContent,
    corners: getLabelCorners(label),
  }));
  const violations: Violation[] = [];
  labels.forEach(({ text, corners }, index) => {
    const isClipped = corners.some(
      ({ x, y }) =>
        Math.max(bounds.left - x, x - bounds.right) > TOLERANCE_PX ||
        Math.max(bounds.top - y, y - bounds.bottom) > TOLERANCE_PX,
    );
    if (isClipped) {
      violations.push({
        rule: 'label-clipped',
        message: `"${text}" is clipped`,
      });
    }
    for (const other of labels.slice(index + 1)) {
      if (
        !hasSeparatingEdge(corners, other.corners) &&
        !hasSeparatingEdge(other.corners, corners)
      ) {
        const message = `"${text}" overlaps "${other.text}"`;
        violations.push({ rule: 'label-overlap', message });
      }
    }
  });
  return violations;
}

/** Measures the parts of the question card in `section`, whose id is the question's. */
export function findLayoutViolations(section: HTMLElement): LayoutFinding[] {
  return [...section.querySelectorAll<HTMLElement>('[data-testid]')].flatMap(
    part =>
      [
        ...findOverflowViolations(part),
        ...[...part.querySelectorAll('svg')].flatMap(svg => [
          ...findScaleViolations(svg),
          ...findLabelViolations(svg),
        ]),
      ].map(({ rule, message }) => ({
        id: section.id,
        rule,
        message: `${part.dataset.testid}: ${message}`,
      })),
  );
}
