import { convertToPlainText, parseMarkup } from './markup';

function createTextSpan(text: string, ...styles: string[]) {
  return { kind: 'text', text, styles };
}

function createParagraph(...spans: object[]) {
  return { kind: 'paragraph', spans };
}

describe('parseMarkup', () => {
  test('makes one block of each non-empty line', () => {
    expect(parseMarkup('One.\n\n  Two.\n')).toEqual([
      createParagraph(createTextSpan('One.')),
      createParagraph(createTextSpan('Two.')),
    ]);
  });

  test('recognizes notes and verse by their prefix', () => {
    expect(parseMarkup('- a\n> b\n-c').map(block => block.kind)).toEqual([
      'note',
      'verse',
      'paragraph',
    ]);
  });

  test('applies italic and bold delimiters', () => {
    expect(parseMarkup('*a* **b**')).toEqual([
      createParagraph(
        createTextSpan('a', 'italic'),
        createTextSpan(' '),
        createTextSpan('b', 'bold'),
      ),
    ]);
  });

  test('nests italic inside an underline', () => {
    expect(parseMarkup('<u>a *b*</u>')).toEqual([
      createParagraph(
        createTextSpan('a ', 'underline'),
        createTextSpan('b', 'underline', 'italic'),
      ),
    ]);
  });

  test('ends an unclosed style with its line', () => {
    expect(parseMarkup('*a\nb')[1]).toEqual(
      createParagraph(createTextSpan('b')),
    );
  });

  test('does not read an asterisk inside TeX as a delimiter', () => {
    expect(parseMarkup('\\( a * b \\) c')).toEqual([
      createParagraph({ kind: 'math', tex: 'a * b' }, createTextSpan(' c')),
    ]);
  });

  test('makes display math its own block', () => {
    expect(parseMarkup('a\n\\[y = 2x\\]\nb')).toEqual([
      createParagraph(createTextSpan('a')),
      { kind: 'displayMath', tex: 'y = 2x' },
      createParagraph(createTextSpan('b')),
    ]);
  });

  test('treats dollar signs as text', () => {
    expect(parseMarkup('$4 and $5')).toEqual([
      createParagraph(createTextSpan('$4 and $5')),
    ]);
  });
});

test('convertToPlainText removes styles, converts TeX and joins blocks', () => {
  expect(
    convertToPlainText('*Let* \\(x\\)\n\\[y\\]', tex => tex.toUpperCase()),
  ).toBe('Let X Y');
});
