import fc from 'fast-check';
import {
  createMathTable,
  getMathLayout,
  mergeGlyphPaths,
  type MathLayout,
} from './mathLayout';

const GLYPHS = [
  { pathData: 'm0 0l5 5z', x: 40, y: 0 },
  { pathData: 'm0 0l5 5z', x: 600, y: -413 },
];
const DRAWN_LAYOUT: MathLayout = {
  kind: 'glyphs',
  spokenText: '2 squared',
  plainText: '2²',
  chunks: [{ width: 900, ascent: 910, descent: 45, glyphs: GLYPHS }],
};

test('a drawn layout survives encoding', () => {
  expect(
    getMathLayout('2^2', createMathTable([['2^2', DRAWN_LAYOUT]])),
  ).toEqual(DRAWN_LAYOUT);
});

test('identical outlines share one glyph entry', () => {
  expect(createMathTable([['2^2', DRAWN_LAYOUT]]).glyphs).toHaveLength(1);
});

test('any text survives encoding as ASCII', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom('a', '~', '\t', '−', '2', '𝑥') }),
      text => {
        const layout: MathLayout = {
          kind: 'text',
          spokenText: text,
          plainText: text,
          chunks: [text, text],
        };
        const math = createMathTable([['x', layout]]);
        expect(math.layouts.x).toMatch(/^[\t -~]*$/);
        expect(getMathLayout('x', math)).toEqual(layout);
      },
    ),
    { seed: 1 },
  );
});

test('a missing expression throws an error that names it', () => {
  expect(() => getMathLayout('y', createMathTable([]))).toThrow('tex "y"');
});

test('mergeGlyphPaths moves to each position before its outline', () => {
  expect(mergeGlyphPaths(GLYPHS)).toBe('M40 0m0 0l5 5zM600 -413m0 0l5 5z');
});
