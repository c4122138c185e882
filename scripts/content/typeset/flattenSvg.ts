import { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { PlacedGlyph } from '../../../src/domain/bank/mathLayout';
import { clampValue } from '../../../src/domain/figures/coordinates';
import {
  formatOutline,
  getOutlineBounds,
  mapOutline,
  parseOutline,
  type Bounds,
  type Point,
} from './outline';

export interface BoundedGlyph extends PlacedGlyph {
  bounds: Bounds;
}

interface DrawingState {
  scale: Point;
  offset: Point;
  clip?: Bounds;
}

type Shape = Pick<BoundedGlyph, 'pathData' | 'bounds'>;

/** MathJax draws with y pointing up. */
const ROOT_STATE: DrawingState = {
  scale: { x: 1, y: -1 },
  offset: { x: 0, y: 0 },
};

const shapeCache = new Map<string, Shape>();

function getAttribute(element: LiteElement, name: string): string {
  return String(element.attributes[name] ?? '');
}

function parseNumbers(text: string): number[] {
  return text.split(/[ ,]+/).map(Number);
}

function getBox(element: LiteElement) {
  const [x = 0, y = 0, width = 0, height = 0] = [
    'x',
    'y',
    'width',
    'height',
  ].map(name => Number(getAttribute(element, name)));
  return { x, y, width, height };
}

function getChildElements(element: LiteElement): LiteElement[] {
  return element.children.filter(child => child instanceof LiteElement);
}

function transformPoint(
  { scale, offset }: DrawingState,
  { x, y }: Point,
): Point {
  return { x: offset.x + x * scale.x, y: offset.y + y * scale.y };
}

function applyTransform(state: DrawingState, transform: string): DrawingState {
  return [...transform.matchAll(/(\w+)\(([^)]*)\)/g)].reduce(
    (current, [, name, argumentText = '']) => {
      const [x = 0, y] = parseNumbers(argumentText);
      if (name === 'translate') {
        return {
          ...current,
          offset: transformPoint(current, { x, y: y ?? 0 }),
        };
      }
      if (name === 'scale') {
        return {
          ...current,
          scale: { x: current.scale.x * x, y: current.scale.y * (y ?? x) },
        };
      }
      throw new Error(`Unsupported SVG transform "${name}"`);
    },
    state,
  );
}

/** A nested `<svg>` crops the stretched middle part of a bar, arrow or tall delimiter. */
function enterViewport(
  state: DrawingState,
  element: LiteElement,
): DrawingState {
  const { x, y, width, height } = getBox(element);
  const [viewX = 0, viewY = 0] = parseNumbers(getAttribute(element, 'viewBox'));
  const corners = [
    { x, y },
    { x: x + width, y: y + height },
  ].map(corner => transformPoint(state, corner));
  return {
    scale: state.scale,
    offset: transformPoint(state, { x: x - viewX, y: y - viewY }),
    clip: getOutlineBounds([[corners]]),
  };
}

/** Clamping equals clipping here, because a cropped part has straight edges. */
function createShape(
  pathData: string,
  { scale, offset, clip }: DrawingState,
): Shape {
  const outline = mapOutline(parseOutline(pathData), point => {
    const x = point.x * scale.x;
    const y = point.y * scale.y;
    return {
      x: Math.round(
        clip ? clampValue(x, clip.minX - offset.x, clip.maxX - offset.x) : x,
      ),
      y: Math.round(
        clip ? clampValue(y, clip.minY - offset.y, clip.maxY - offset.y) : y,
      ),
    };
  });
  return {
    pathData: formatOutline(outline),
    bounds: getOutlineBounds(outline),
  };
}

function getShape(pathData: string, state: DrawingState): Shape {
  if (state.clip) {
    return createShape(pathData, state);
  }
  const cacheKey = `${state.scale.x} ${state.scale.y} ${pathData}`;
  const shape = shapeCache.get(cacheKey) ?? createShape(pathData, state);
  shapeCache.set(cacheKey, shape);
  return shape;
}

function placeGlyph(sourcePathData: string, state: DrawingState): BoundedGlyph {
  const { pathData, bounds } = getShape(sourcePathData, state);
  const x = Math.round(state.offset.x);
  const y = Math.round(state.offset.y);
  return {
    pathData,
    x,
    y,
    bounds: {
      minX: bounds.minX + x,
      minY: bounds.minY + y,
      maxX: bounds.maxX + x,
      maxY: bounds.maxY + y,
    },
  };
}

function collectGlyphs(
  element: LiteElement,
  parentState: DrawingState,
): BoundedGlyph[] {
  const state = applyTransform(parentState, getAttribute(element, 'transform'));
  const collectChildGlyphs = (childState: DrawingState) =>
    getChildElements(element).flatMap(child =>
      collectGlyphs(child, childState),
    );
  if (element.kind === 'g') {
    return collectChildGlyphs(state);
  }
  if (element.kind === 'svg') {
    return collectChildGlyphs(enterViewport(state, element));
  }
  if (element.kind === 'path') {
    const pathData = getAttribute(element, 'd');
    return pathData === '' ? [] : [placeGlyph(pathData, state)];
  }
  const isFilledRectangle =
    element.kind === 'rect' &&
    Object.keys(element.attributes).every(name => name in getBox(element));
  if (isFilledRectangle) {
    const { x, y, width, height } = getBox(element);
    return [
      placeGlyph(`M0 0H${width}V${height}H0Z`, {
        ...state,
        offset: transformPoint(state, { x, y }),
      }),
    ];
  }
  throw new Error(
    `Unsupported SVG element <${element.kind}>: remove boxes, table rules and characters that the math font lacks`,
  );
}

/** Converts the output of `renderSvg` to the filled outlines of each top-level node of the expression. */
export function flattenSvg(container: LiteElement): BoundedGlyph[][] {
  const [svg] = getChildElements(container);
  const [math] = svg ? getChildElements(svg).flatMap(getChildElements) : [];
  if (math === undefined || !svg?.attributes.viewBox) {
    throw new Error(
      'The expression has no fixed width: remove tags and line breaks',
    );
  }
  const state = applyTransform(ROOT_STATE, getAttribute(math, 'transform'));
  return getChildElements(math).map(node => collectGlyphs(node, state));
}
