import { MAX_CHUNK_WIDTH } from './lineBreaks';
import { findTexError, typesetTex } from './typesetTex';

// fontkit is an ES module, which Node's loader can require and Jest's cannot.
jest.mock('fontkit', () =>
  process.getBuiltinModule('node:module').createRequire(__filename)('fontkit'),
);

async function getGlyphChunks(tex: string) {
  const layout = await typesetTex(tex);
  if (layout.kind !== 'glyphs') {
    throw new Error(`Expected a glyphs layout for "${tex}"`);
  }
  return layout.chunks;
}

describe('findTexError', () => {
  test.each([
    '\\$1{,}200 + 5\\%',
    '\\overline{AB} \\perp \\overleftrightarrow{CD}',
    '\\left|\\frac{\\frac{x}{2}}{\\frac{3}{4}}\\right|',
    '\\begin{cases}y = 2x\\\\x + y = 3\\end{cases}',
    '\\begin{aligned}2x &= 6\\\\x &= 3\\end{aligned}',
  ])('accepts %s', async tex => {
    expect(await findTexError(tex)).toBeNull();
  });

  test.each([
    ['\\foo', 'Undefined control sequence'],
    ['\\frac{1}', 'Missing argument'],
    ['\\boxed{x}', '<rect>'],
    ['漢', '<text>'],
    ['a\\\\b', 'line break'],
    ['{}', 'empty'],
  ])('rejects %s', async (tex, expectedMessage) => {
    expect(await findTexError(tex)).toContain(expectedMessage);
  });
});

test.each([
  ['x^2 - 4', 'x² − 4'],
  ['-\\frac{3}{4}', '−3/4'],
  ['\\frac{x + 1}{2y}', '(x + 1)/(2y)'],
  ['\\frac{1}{2}x', '(1/2)x'],
  ['\\sqrt{2}', '√2'],
  ['\\sqrt[3]{x + 1}', '∛(x + 1)'],
  ['2^{t/3}', '2^(t/3)'],
  ['40\\sin 34°', '40 sin 34°'],
  ['(\\cos x)', '(cos x)'],
  ['|-3| - y_1', '|−3| − y₁'],
  ['90^\\circ - x', '90° − x'],
])('the plain text of %s is %s', async (tex, expectedText) => {
  expect((await typesetTex(tex)).plainText).toBe(expectedText);
});

test.each([
  ['x^2 - 4', 'x squared minus 4'],
  ['34° + 34°', '34 degrees plus 34 degrees'],
  ['\\overline{FG}', 'the line segment F G'],
  ['90° - x', '90 degrees minus x'],
  ['\\$1{,}200', '1,200 dollars'],
  ['\\triangle A \\sim \\triangle B', 'triangle A is similar to triangle B'],
  ['x \\cong y', 'x is congruent to y'],
])('the spoken text of %s is %s', async (tex, expectedText) => {
  expect((await typesetTex(tex)).spokenText).toBe(expectedText);
});

test('a flat expression is native text with italic variables', async () => {
  expect(await typesetTex('-2ab+3=7')).toMatchObject({
    kind: 'text',
    chunks: ['−2*ab* + 3 = 7'],
  });
});

test('a long expression breaks at a relation and keeps parentheses whole', async () => {
  expect((await typesetTex('2(x + 10) + 5 = 3(x - 10) - 1')).chunks).toEqual([
    '2(*x* + 10) + 5 =',
    '3(*x* − 10) − 1',
  ]);
});

test('the chunks of a long polynomial fit the maximum width and keep each glyph', async () => {
  const chunks = await getGlyphChunks('4x^4 + 12x^3 - 100x^2 + 17x - 5 = 0');
  expect(chunks.length).toBeGreaterThan(1);
  expect(Math.max(...chunks.map(chunk => chunk.width))).toBeLessThanOrEqual(
    MAX_CHUNK_WIDTH,
  );
  expect(chunks.flatMap(chunk => chunk.glyphs)).toHaveLength(22);
});

test('the digits of a fraction have the size of other digits', async () => {
  const [chunk] = await getGlyphChunks('2 + \\frac{2}{3}');
  expect(chunk?.glyphs[2]?.pathData).toBe(chunk?.glyphs[0]?.pathData);
});

test('an overline is cropped to the width of its base', async () => {
  const [overlined] = await getGlyphChunks('\\overline{ABCD}');
  const [underlying] = await getGlyphChunks('{ABCD}');
  expect(
    Math.abs((overlined?.width ?? 0) - (underlying?.width ?? Infinity)),
  ).toBeLessThan(150);
});
