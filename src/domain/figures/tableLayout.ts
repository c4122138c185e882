import type { FigureOfKind } from '../bank/figureSchema';
import { parseMarkup, type InlineSpan } from '../bank/markup';
import {
  getMathLayout,
  UNITS_PER_EM,
  type MathTable,
} from '../bank/mathLayout';
import { sumValues } from '../collections';
import { estimateTextWidth } from './labelText';

export interface TableLayout {
  /** The factor by which the cells' font is smaller than the `fontSize` given. */
  fontRatio: number;
  /** The horizontal padding on each side of a cell. */
  cellPadding: number;
  /** Includes the padding and one border. */
  columnWidths: number[];
  /** True if the columns are wider than the container even at the smallest font. */
  overflows: boolean;
}

/** In em: the widest unbreakable part, and the width without any line break. */
interface ContentWidth {
  min: number;
  max: number;
}

export const TABLE_BORDER_WIDTH = 1;
const DENSITIES = [
  { fontRatio: 0.9, cellPadding: 12 },
  { fontRatio: 0.9, cellPadding: 6 },
  { fontRatio: 0.82, cellPadding: 5 },
  { fontRatio: 0.76, cellPadding: 4 },
  { fontRatio: 0.71, cellPadding: 3 },
] as const;
const MIN_CONTENT_WIDTH = 1.4;
const BOLD_WIDTH_RATIO = 1.08;
const SPACE_WIDTH = estimateTextWidth(' ', 1);
const ROUNDING_ALLOWANCE = 1;

function measureSpan(span: InlineSpan, math: MathTable): ContentWidth {
  if (span.kind === 'text') {
    const size = span.styles.includes('bold') ? BOLD_WIDTH_RATIO : 1;
    const words = span.text.split(' ');
    return {
      min: Math.max(...words.map(word => estimateTextWidth(word, size))),
      max: estimateTextWidth(span.text, size),
    };
  }
  const layout = getMathLayout(span.tex, math);
  const widths =
    layout.kind === 'text'
      ? layout.chunks.map(chunk =>
          estimateTextWidth(chunk.replaceAll('*', ''), 1),
        )
      : layout.chunks.map(chunk => chunk.width / UNITS_PER_EM);
  const width = sumValues(widths) + SPACE_WIDTH * widths.length;
  return { min: width, max: width };
}

function measureCell(markup: string, math: MathTable): ContentWidth {
  const spanWidths = parseMarkup(markup)
    .flatMap((block): InlineSpan[] =>
      block.kind === 'displayMath'
        ? [{ kind: 'math', tex: block.tex }]
        : block.spans,
    )
    .map(span => measureSpan(span, math));
  return {
    min: Math.max(MIN_CONTENT_WIDTH, ...spanWidths.map(width => width.min)),
    max: Math.max(
      MIN_CONTENT_WIDTH,
      sumValues(spanWidths.map(width => width.max)),
    ),
  };
}

/** Grows each of `widths` toward its entry of `targets`, in proportion to the difference, up to a sum of `total`. */
function growWidths(widths: number[], targets: number[], total: number) {
  const deficit = sumValues(targets) - sumValues(widths);
  const surplus = Math.max(0, total - sumValues(widths));
  const ratio = deficit <= surplus ? 1 : surplus / deficit;
  return widths.map(
    (width, index) => width + ((targets[index] ?? width) - width) * ratio,
  );
}

/** Sizes the columns by content. Headers wrap before body cells do, and the font shrinks before the table overflows. */
export function layoutTable(
  { columns, rows }: FigureOfKind<'table'>,
  math: MathTable,
  { width, fontSize }: { width: number; fontSize: number },
): TableLayout {
  const contentWidths = columns.map((name, index) => {
    const header = measureCell(name, math);
    const cells = rows.map(row => measureCell(row[index] ?? '', math));
    const min = Math.max(header.min, ...cells.map(cell => cell.min));
    const body = Math.max(min, ...cells.map(cell => cell.max));
    return { min, body, max: Math.max(body, header.max) };
  });
  const availableWidth = width - TABLE_BORDER_WIDTH;
  const getWidths = (
    { fontRatio, cellPadding }: (typeof DENSITIES)[number],
    measure: 'min' | 'body' | 'max',
  ) =>
    contentWidths.map(
      column =>
        Math.ceil(column[measure] * fontSize * fontRatio) +
        2 * cellPadding +
        TABLE_BORDER_WIDTH +
        ROUNDING_ALLOWANCE,
    );
  const findDensity = (
    densities: readonly (typeof DENSITIES)[number][],
    measure: 'min' | 'body' | 'max',
  ) =>
    densities.find(
      density => sumValues(getWidths(density, measure)) <= availableWidth,
    );
  const fittingDensity =
    findDensity(DENSITIES.slice(0, 3), 'max') ??
    findDensity(DENSITIES.slice(1, 3), 'body') ??
    findDensity(DENSITIES.slice(2), 'min');
  const density = fittingDensity ?? DENSITIES[2];
  const bodyWidths = growWidths(
    getWidths(density, 'min'),
    getWidths(density, 'body'),
    availableWidth,
  );
  return {
    ...density,
    columnWidths: growWidths(
      bodyWidths,
      getWidths(density, 'max'),
      availableWidth,
    ).map(Math.floor),
    overflows: fittingDensity === undefined,
  };
}
