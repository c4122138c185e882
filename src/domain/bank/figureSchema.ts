import { z } from 'zod';

const text = z.union([z.string(), z.number()]).transform(String);
const point = z.tuple([z.number(), z.number()]);
const pointName = z.string();
const labelPosition = z.enum(['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw']);

const axis = z.strictObject({
  label: text.optional(),
  min: z.number(),
  max: z.number(),
  step: z.number().positive(),
});

const curve = z.strictObject({
  /** A mathjs expression in x. */
  y: text,
  from: z.number().optional(),
  to: z.number().optional(),
  dashed: z.boolean().optional(),
  shade: z.enum(['above', 'below']).optional(),
  /** Polylines in axis coordinates. The content build samples them from `y`. */
  polylines: z.array(z.array(point)).default([]),
});

const tableFigure = z.strictObject({
  kind: z.literal('table'),
  title: text.optional(),
  columns: z.array(text).min(2).max(6),
  rows: z.array(z.array(text)).min(1).max(10),
});

const categoryChartFields = {
  title: text.optional(),
  xLabel: text.optional(),
  y: axis,
  categories: z.array(text).min(2).max(10),
  series: z
    .array(
      z.strictObject({ name: text.optional(), values: z.array(z.number()) }),
    )
    .min(1)
    .max(3),
};

const barFigure = z.strictObject({
  kind: z.literal('bar'),
  ...categoryChartFields,
});
const lineFigure = z.strictObject({
  kind: z.literal('line'),
  ...categoryChartFields,
});

const scatterFigure = z.strictObject({
  kind: z.literal('scatter'),
  title: text.optional(),
  x: axis,
  y: axis,
  points: z.array(point).min(3),
  curves: z.array(curve).default([]),
});

const dotPlotFigure = z.strictObject({
  kind: z.literal('dotPlot'),
  title: text.optional(),
  xLabel: text,
  values: z.array(z.number()).min(2).max(12),
  series: z
    .array(
      z.strictObject({
        name: text.optional(),
        counts: z.array(z.int().min(0).max(10)),
      }),
    )
    .min(1)
    .max(2),
});

const histogramFigure = z.strictObject({
  kind: z.literal('histogram'),
  title: text.optional(),
  xLabel: text,
  y: axis,
  binEdges: z.array(z.number()).min(3).max(10),
  series: z
    .array(
      z.strictObject({
        name: text.optional(),
        counts: z.array(z.number().min(0)),
      }),
    )
    .min(1)
    .max(2),
});

const boxPlotFigure = z.strictObject({
  kind: z.literal('boxPlot'),
  title: text.optional(),
  x: axis,
  /** `values` is the minimum, first quartile, median, third quartile and maximum. */
  series: z
    .array(
      z.strictObject({
        name: text.optional(),
        values: z.array(z.number()).length(5),
      }),
    )
    .min(1)
    .max(3),
});

const planeFigure = z.strictObject({
  kind: z.literal('plane'),
  description: z.string(),
  x: axis,
  y: axis,
  curves: z.array(curve).default([]),
  segments: z
    .array(
      z.strictObject({
        from: point,
        to: point,
        dashed: z.boolean().optional(),
      }),
    )
    .default([]),
  circles: z
    .array(z.strictObject({ center: point, radius: z.number().positive() }))
    .default([]),
  points: z
    .array(
      z.strictObject({
        at: point,
        label: text.optional(),
        position: labelPosition.optional(),
      }),
    )
    .default([]),
  texts: z.array(z.strictObject({ at: point, text })).default([]),
});

const geometryFigure = z.strictObject({
  kind: z.literal('geometry'),
  description: z.string(),
  toScale: z.boolean(),
  /** Coordinates with y pointing up. A name that starts with `_` gets no label. */
  points: z.record(pointName, point),
  labelPositions: z.record(pointName, labelPosition).default({}),
  dots: z.array(pointName).default([]),
  paths: z.array(z.array(pointName).min(2)).default([]),
  dashedPaths: z.array(z.array(pointName).min(2)).default([]),
  shadedPolygons: z.array(z.array(pointName).min(3)).default([]),
  /** A circle, or an ellipse with `radiusY`, or their arc counterclockwise over `degrees`. */
  circles: z
    .array(
      z.strictObject({
        center: pointName,
        radius: z.number().positive(),
        radiusY: z.number().positive().optional(),
        degrees: point.optional(),
        dashed: z.boolean().optional(),
        shaded: z.boolean().optional(),
      }),
    )
    .default([]),
  sides: z
    .array(
      z.strictObject({
        between: z.tuple([pointName, pointName]),
        text: text.optional(),
        ticks: z.int().min(1).max(3).optional(),
        position: labelPosition.optional(),
      }),
    )
    .default([]),
  /** The vertex is the middle name of `at`. */
  angles: z
    .array(
      z.strictObject({
        at: z.tuple([pointName, pointName, pointName]),
        text: text.optional(),
        right: z.boolean().optional(),
      }),
    )
    .default([]),
  texts: z.array(z.strictObject({ at: point, text })).default([]),
});

export const figureSchema = z.discriminatedUnion('kind', [
  tableFigure,
  barFigure,
  lineFigure,
  scatterFigure,
  dotPlotFigure,
  histogramFigure,
  boxPlotFigure,
  planeFigure,
  geometryFigure,
]);

export type Figure = z.output<typeof figureSchema>;
export type FigureOfKind<Kind extends Figure['kind']> = Extract<
  Figure,
  { kind: Kind }
>;
export type FigureAxis = z.output<typeof axis>;
export type FigureCurve = z.output<typeof curve>;
export type FigurePoint = z.output<typeof point>;
export type LabelPosition = z.output<typeof labelPosition>;
