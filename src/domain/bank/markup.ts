export type TextStyleName = 'italic' | 'bold' | 'underline';

export type InlineSpan =
  | { kind: 'text'; text: string; styles: readonly TextStyleName[] }
  | { kind: 'math'; tex: string };

export type MarkupBlock =
  | { kind: 'paragraph' | 'note' | 'verse'; spans: InlineSpan[] }
  | { kind: 'displayMath'; tex: string };

export const BLANK = '______';

const DISPLAY_MATH_PATTERN = /\\\[([\s\S]+?)\\\]/;
const INLINE_TOKEN_PATTERN = /(\\\(.+?\\\)|\*\*|\*|<\/?u>)/;
const STYLE_BY_DELIMITER = new Map<string, TextStyleName>([
  ['*', 'italic'],
  ['**', 'bold'],
  ['<u>', 'underline'],
  ['</u>', 'underline'],
]);

function parseSpans(line: string): InlineSpan[] {
  const spans: InlineSpan[] = [];
  let styles: readonly TextStyleName[] = [];
  for (const token of line.split(INLINE_TOKEN_PATTERN)) {
    const style = STYLE_BY_DELIMITER.get(token);
    if (style !== undefined) {
      styles = styles.includes(style)
        ? styles.filter(other => other !== style)
        : [...styles, style];
    } else if (token.startsWith('\\(') && token.endsWith('\\)')) {
      spans.push({ kind: 'math', tex: token.slice(2, -2).trim() });
    } else if (token !== '') {
      spans.push({ kind: 'text', text: token, styles });
    }
  }
  return spans;
}

function parseLine(line: string): MarkupBlock {
  if (line.startsWith('- ')) {
    return { kind: 'note', spans: parseSpans(line.slice(2)) };
  }
  if (line.startsWith('> ')) {
    return { kind: 'verse', spans: parseSpans(line.slice(2)) };
  }
  return { kind: 'paragraph', spans: parseSpans(line) };
}

function parseLines(text: string): MarkupBlock[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(parseLine);
}

/** Parses source markup. Each line is one block, and a style never spans lines. */
export function parseMarkup(markup: string): MarkupBlock[] {
  // split() with one capture group alternates text (even index) and TeX (odd index).
  return markup
    .split(DISPLAY_MATH_PATTERN)
    .flatMap((part, index): MarkupBlock[] =>
      index % 2 === 0
        ? parseLines(part)
        : [{ kind: 'displayMath', tex: part.trim() }],
    );
}

/** Removes the markup, replacing each TeX expression with `convertTex(tex)`. */
export function convertToPlainText(
  markup: string,
  convertTex: (tex: string) => string,
): string {
  return parseMarkup(markup)
    .map(block =>
      block.kind === 'displayMath'
        ? convertTex(block.tex)
        : block.spans
            .map(span =>
              span.kind === 'math' ? convertTex(span.tex) : span.text,
            )
            .join(''),
    )
    .join(' ');
}
