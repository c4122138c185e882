import type { Figure } from '../bank/figureSchema';
import { drawCategoryChart } from './categoryCharts';
import { drawCoordinatePlane } from './coordinatePlane';
import { drawBoxPlot, drawDotPlot, drawHistogram } from './distributionCharts';
import { DrawingBuilder, type FigureDrawing } from './drawing';
import { fitGeometry } from './geometryFigure';
import { drawScatterplot } from './scatterplot';

export type GraphicFigure = Exclude<Figure, { kind: 'table' }>;

/** Computes the paths and labels of `figure` for a container that is `width` wide. */
export function layoutFigure(
  figure: GraphicFigure,
  width: number,
): FigureDrawing {
  if (figure.kind === 'geometry') {
    return fitGeometry(figure, width).buildDrawing(width);
  }
  const builder = new DrawingBuilder();
  switch (figure.kind) {
    case 'bar':
    case 'line':
      drawCategoryChart(builder, figure, width);
      break;
    case 'scatter':
      drawScatterplot(builder, figure, width);
      break;
    case 'dotPlot':
      drawDotPlot(builder, figure, width);
      break;
    case 'histogram':
      drawHistogram(builder, figure, width);
      break;
    case 'boxPlot':
      drawBoxPlot(builder, figure, width);
      break;
    case 'plane':
      drawCoordinatePlane(builder, figure, width);
      break;
  }
  return builder.buildDrawing(width);
}
