// The functions marked 'worklet' also run on the UI thread. A worklet must be declared before its callers.
import type { Viewport } from './calculatorState';
import { clampNumber } from './numbers';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A viewport drawn at a size in pixels. Pixel y grows downward. */
export interface Projection {
  viewport: Viewport;
  size: Size;
}

export const MIN_SPAN = 1e-3;
export const MAX_SPAN = 1e4;
/** Keeps enough floating-point precision to draw MIN_SPAN. */
const MAX_CENTER_COORDINATE = 1e7;

export function getCenter({ xMin, xMax, yMin, yMax }: Viewport): Point {
  'worklet';
  return { x: (xMin + xMax) / 2, y: (yMin + yMax) / 2 };
}

export function getUnitsPerPixel({ viewport, size }: Projection): number {
  'worklet';
  return (viewport.xMax - viewport.xMin) / size.width;
}

function clampUnitsPerPixel(unitsPerPixel: number, size: Size): number {
  'worklet';
  return clampNumber(
    unitsPerPixel,
    MIN_SPAN / Math.min(size.width, size.height),
    MAX_SPAN / Math.max(size.width, size.height),
  );
}

/** Returns a viewport with square units whose spans are both within the zoom limits. */
export function createViewport(
  center: Point,
  unitsPerPixel: number,
  size: Size,
): Viewport {
  'worklet';
  const scale = clampUnitsPerPixel(unitsPerPixel, size) / 2;
  const limit = MAX_CENTER_COORDINATE;
  const x = clampNumber(center.x, -limit, limit);
  const y = clampNumber(center.y, -limit, limit);
  return {
    xMin: x - size.width * scale,
    xMax: x + size.width * scale,
    yMin: y - size.height * scale,
    yMax: y + size.height * scale,
  };
}

/** Keeps the center and the x span, and derives the y span that makes units square at `size`. */
export function fitViewport(projection: Projection): Viewport {
  const { viewport, size } = projection;
  return createViewport(
    getCenter(viewport),
    getUnitsPerPixel(projection),
    size,
  );
}

export function convertToPixel(
  { viewport, size }: Projection,
  { x, y }: Point,
): Point {
  const { xMin, xMax, yMin, yMax } = viewport;
  return {
    x: ((x - xMin) / (xMax - xMin)) * size.width,
    y: ((yMax - y) / (yMax - yMin)) * size.height,
  };
}

export function convertFromPixel(
  { viewport, size }: Projection,
  pixel: Point,
): Point {
  'worklet';
  const { xMin, xMax, yMin, yMax } = viewport;
  return {
    x: xMin + (pixel.x / size.width) * (xMax - xMin),
    y: yMax - (pixel.y / size.height) * (yMax - yMin),
  };
}

/** Moves the content by `offset` pixels. */
export function panViewport(projection: Projection, offset: Point): Viewport {
  'worklet';
  const { size } = projection;
  const center = convertFromPixel(projection, {
    x: size.width / 2 - offset.x,
    y: size.height / 2 - offset.y,
  });
  return createViewport(center, getUnitsPerPixel(projection), size);
}

/** Magnifies the content by `factor`, keeping the point at `focalPixel` fixed, also at the zoom limits. */
export function zoomViewport(
  projection: Projection,
  factor: number,
  focalPixel: Point,
): Viewport {
  'worklet';
  const { size } = projection;
  const focus = convertFromPixel(projection, focalPixel);
  const unitsPerPixel = clampUnitsPerPixel(
    getUnitsPerPixel(projection) / factor,
    size,
  );
  const center = {
    x: focus.x + (size.width / 2 - focalPixel.x) * unitsPerPixel,
    y: focus.y - (size.height / 2 - focalPixel.y) * unitsPerPixel,
  };
  return createViewport(center, unitsPerPixel, size);
}

/** Returns the scale about the center, then the translation, that make the drawing of `drawn` show `target`. */
export function getLayerTransform(drawn: Projection, target: Viewport) {
  'worklet';
  const unitsPerPixel = getUnitsPerPixel({
    viewport: target,
    size: drawn.size,
  });
  const drawnCenter = getCenter(drawn.viewport);
  const targetCenter = getCenter(target);
  return {
    translateX: (drawnCenter.x - targetCenter.x) / unitsPerPixel,
    translateY: (targetCenter.y - drawnCenter.y) / unitsPerPixel,
    scale: getUnitsPerPixel(drawn) / unitsPerPixel,
  };
}

/** Extends `projection` by `margin` pixels on every side at the same scale. */
export function extendProjection(
  projection: Projection,
  margin: number,
): Projection {
  const { viewport, size } = projection;
  const units = margin * getUnitsPerPixel(projection);
  return {
    viewport: {
      xMin: viewport.xMin - units,
      xMax: viewport.xMax + units,
      yMin: viewport.yMin - units,
      yMax: viewport.yMax + units,
    },
    size: { width: size.width + 2 * margin, height: size.height + 2 * margin },
  };
}

export function isInViewport(viewport: Viewport, { x, y }: Point): boolean {
  const { xMin, xMax, yMin, yMax } = viewport;
  return x >= xMin && x <= xMax && y >= yMin && y <= yMax;
}
