import { createMathTable } from '../bank/mathLayout';
import { sumValues } from '../collections';
import { layoutTable } from './tableLayout';

const WIDE_CHUNK = { width: 6000, ascent: 700, descent: 0, glyphs: [] };
const math = createMathTable([
  [
    'w',
    { kind: 'glyphs', spokenText: '', plainText: '', chunks: [WIDE_CHUNK] },
  ],
]);
const WORD_COLUMNS = ['Species', 'Mean wing length (millimeters)', 'Habitat'];
const WORD_ROW = ['Alpine swift', '226', 'Mountainous'];

function layoutRow(columns: string[], row: string[], width: number) {
  return layoutTable({ kind: 'table', columns, rows: [row] }, math, {
    width,
    fontSize: 17,
  });
}

test('does not stretch a narrow table', () => {
  const { columnWidths } = layoutRow(['x', 'y'], ['1', '2'], 358);
  expect(sumValues(columnWidths)).toBeLessThan(120);
});

test('sizes a column by its typeset math', () => {
  const { columnWidths, fontRatio } = layoutRow(
    ['x', 'y'],
    ['1', '\\(w\\)'],
    358,
  );
  expect(columnWidths[1]).toBeGreaterThan(6 * 17 * fontRatio);
});

test('wraps a long header to fit the width', () => {
  const { columnWidths, overflows } = layoutRow(WORD_COLUMNS, WORD_ROW, 358);
  expect(overflows).toBe(false);
  expect(sumValues(columnWidths)).toBeLessThan(358);
});

test('reduces the font before it overflows', () => {
  const narrowLayout = layoutRow(WORD_COLUMNS, WORD_ROW, 240);
  expect(narrowLayout.overflows).toBe(false);
  expect(narrowLayout.fontRatio).toBeLessThan(
    layoutRow(WORD_COLUMNS, WORD_ROW, 358).fontRatio,
  );
});

test('overflows when the longest words cannot fit', () => {
  expect(layoutRow(WORD_COLUMNS, WORD_ROW, 180).overflows).toBe(true);
});
