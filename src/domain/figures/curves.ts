import type { FigureCurve } from '../bank/figureSchema';
import {
  clampValue,
  clipPolyline,
  expandBox,
  getSegments,
  type Box,
  type Point,
} from './coordinates';
import type { DrawingBuilder, LayerName } from './drawing';

export interface PlotArea {
  plot: Box;
  /** Converts axis coordinates to drawing coordinates. */
  projectPoint: (point: Point) => Point;
}

export function drawClippedPolyline(
  builder: DrawingBuilder,
  layer: LayerName,
  polyline: readonly Point[],
  { plot, projectPoint }: PlotArea,
) {
  // The margin keeps a stroke that lies on the boundary despite rounding.
  clipPolyline(polyline.map(projectPoint), expandBox(plot, 0.01)).forEach(
    part => builder.addPolyline(layer, part),
  );
}

/** Returns the part of `plot` between `boundary` and the horizontal edge at `edgeY`. */
function getRegion(boundary: Point[], plot: Box, edgeY: number): Point[] {
  const outline = getSegments(boundary)
    .flatMap(segment => [
      segment[0],
      ...clipPolyline(segment, plot).flat(),
      segment[1],
    ])
    .map(([x, y]): Point => [
      clampValue(x, plot.left, plot.right),
      clampValue(y, plot.top, plot.bottom),
    ]);
  const endpoints = [...outline.slice(-1), ...outline.slice(0, 1)];
  return [...outline, ...endpoints.map(([x]): Point => [x, edgeY])];
}

export function drawCurves(
  builder: DrawingBuilder,
  curves: readonly FigureCurve[],
  area: PlotArea,
) {
  const { plot, projectPoint } = area;
  for (const { polylines, dashed, shade } of curves) {
    for (const polyline of polylines) {
      drawClippedPolyline(
        builder,
        dashed ? 'dashedLine' : 'line',
        polyline,
        area,
      );
      if (shade !== undefined && polyline.length > 1) {
        const edgeY = shade === 'above' ? plot.top : plot.bottom;
        const boundary = polyline.map(projectPoint);
        builder.addPolygon('region', getRegion(boundary, plot, edgeY));
      }
    }
  }
}
