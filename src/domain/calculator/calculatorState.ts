// Session storage imports this module at launch, so it must not import mathjs, directly or transitively.
import { z } from 'zod';

export const MAX_EXPRESSION_COUNT = 5;

const viewportSchema = z
  .object({
    xMin: z.number(),
    xMax: z.number(),
    yMin: z.number(),
    yMax: z.number(),
  })
  .refine(({ xMin, xMax, yMin, yMax }) => xMin < xMax && yMin < yMax, {
    message: 'Expected xMin < xMax and yMin < yMax',
  });

export const calculatorStateSchema = z.object({
  /** The source text of each row, which may be empty or invalid. */
  expressions: z.array(z.string()).max(MAX_EXPRESSION_COUNT),
  viewport: viewportSchema,
  angleUnit: z.enum(['radians', 'degrees']),
  /** Keyed by the lowercase letter of the constant. */
  sliderValues: z.record(z.string(), z.number()),
});

export type CalculatorState = z.infer<typeof calculatorStateSchema>;
export type Viewport = CalculatorState['viewport'];
export type AngleUnit = CalculatorState['angleUnit'];

export const INITIAL_CALCULATOR_STATE: CalculatorState = {
  expressions: [''],
  viewport: { xMin: -10, xMax: 10, yMin: -10, yMax: 10 },
  angleUnit: 'radians',
  sliderValues: {},
};
