import type { OneVariableRelation } from './compileRelation';
import type { CompiledExpression } from './compileRows';
import type { MarkedPoint, PointRole } from './findMarkedPoints';
import { findFraction } from './numbers';
import type { Point } from './viewport';

const VALUE_DIGIT_COUNT = 10;
const SOLUTION_DIGIT_COUNT = 7;
const MAX_DENOMINATOR = 10000;

const ROLE_LABELS: Record<PointRole, string> = {
  plotted: 'point',
  intersection: 'intersection',
  minimum: 'minimum',
  maximum: 'maximum',
  edge: 'edge',
  xIntercept: 'x-intercept',
  yIntercept: 'y-intercept',
};

/** Formats `value` with at most `digitCount` significant digits, never rounding its integer part and never as −0. */
export function formatNumber(
  value: number,
  digitCount: number = VALUE_DIGIT_COUNT,
): string {
  if (!Number.isFinite(value)) {
    return 'undefined';
  }
  const exponent = value === 0 ? 0 : Math.floor(Math.log10(Math.abs(value)));
  if (exponent >= 15 || exponent < -6) {
    const [mantissa, power] = value.toExponential(digitCount - 1).split('e');
    return `${Number(mantissa)} × 10^${Number(power)}`.replace(/-/g, '−');
  }
  const text = value.toPrecision(Math.max(digitCount, exponent + 1));
  return String(Number(text)).replace('-', '−');
}

/** Returns `value` as a fraction in lowest terms, or null for an integer or a value that is no simple fraction. */
function formatFraction(value: number): string | null {
  const tolerance = 1e-14 * Math.abs(value);
  // Any value is within 1/q² of some fraction with denominator q, so q is limited to keep chance matches rare.
  const maxDenominator = Math.min(MAX_DENOMINATOR, Math.sqrt(1e-4 / tolerance));
  const fraction = findFraction(value, maxDenominator, tolerance);
  return fraction && fraction.denominator > 1
    ? `${formatNumber(fraction.numerator)}/${fraction.denominator}`
    : null;
}

/** Formats both coordinates with 4 decimal places, or more when zoomed in, and at least 4 significant digits. */
export function formatPoint({ x, y }: Point, unitsPerPixel: number): string {
  const decimalCount = Math.max(4, Math.ceil(-Math.log10(unitsPerPixel)) + 1);
  const formatCoordinate = (value: number) => {
    const integerDigitCount = Math.floor(Math.log10(Math.abs(value))) + 1;
    const digitCount = integerDigitCount + decimalCount;
    return formatNumber(value, Math.min(Math.max(4, digitCount), 12));
  };
  return `(${formatCoordinate(x)}, ${formatCoordinate(y)})`;
}

export function formatRoles({ roles }: MarkedPoint): string {
  return (Object.keys(ROLE_LABELS) as PointRole[])
    .filter(role => roles.includes(role))
    .map(role => ROLE_LABELS[role])
    .join(', ');
}

function formatSolution(variable: string, value: number): string {
  const decimal = formatNumber(value, SOLUTION_DIGIT_COUNT);
  const fraction = formatFraction(value);
  const sign = decimal === formatNumber(value, 13) ? '=' : '≈';
  return fraction
    ? `${variable} = ${fraction} ${sign} ${decimal}`
    : `${variable} ${sign} ${decimal}`;
}

function formatSolutions({
  variable,
  solutions: { values, coverage },
  region,
}: OneVariableRelation): string | null {
  const list = values.map(value => formatSolution(variable, value)).join(',  ');
  const suffix = coverage === 'truncated' ? ', and more' : '';
  if (region) {
    return list ? `Boundary: ${list}${suffix}` : null;
  }
  switch (coverage) {
    case 'identity':
      return `True for every ${variable}`;
    case 'interval':
      return `True for a whole range of ${variable}`;
    case 'exact':
      return list || 'No real solutions';
    default:
      return list ? list + suffix : 'No real solutions found';
  }
}

/** Returns the text under a row that has a value or solutions, or null. */
export function formatResult(expression: CompiledExpression): string | null {
  switch (expression.kind) {
    case 'constant': {
      const { value } = expression;
      const fraction = formatFraction(value);
      return Number.isFinite(value)
        ? `= ${formatNumber(value)}${fraction ? ` = ${fraction}` : ''}`
        : 'Undefined';
    }
    case 'comparison':
      return expression.isTrue ? 'True' : 'False';
    case 'equation':
      return expression.isSolvedForm ? null : formatSolutions(expression);
    default:
      return null;
  }
}
