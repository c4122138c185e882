import type { AngleUnit } from './calculatorState';
import { createRowCompiler, type CompiledExpression } from './compileRows';
import { ExpressionError } from './ExpressionError';

/** Compiles one row by itself. An unknown constant is an error here; `compileRows` gives it a slider. */
export function compileExpression(
  source: string,
  { angleUnit = 'radians' }: { angleUnit?: AngleUnit } = {},
): CompiledExpression {
  const compileRow = createRowCompiler([source], angleUnit);
  return compileRow(0, letter => {
    throw new ExpressionError(`Give ${letter} a value, like ${letter} = 2.`);
  });
}
