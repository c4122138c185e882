import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createMathTable } from '../../domain/bank/mathLayout';
import { BankContext } from '../../hooks/useBank';
import { createBank } from '../../services/bankLoader';
import { LIGHT_THEME_COLORS } from '../../theme/colors';
import { FONTS } from '../../theme/tokens';
import { FractionPreview } from './FractionPreview';
import { HighlightablePassage } from './HighlightablePassage';
import { createRichBlocks, groupIntoWords, isTextRun } from './inlineRuns';
import { RichText } from './RichText';

const GLYPH = { pathData: 'm0 0l5 5z', x: 0, y: 0 };
const CHUNK = { width: 900, ascent: 900, descent: 50, glyphs: [GLYPH, GLYPH] };
const math = createMathTable([
  [
    '2x',
    { kind: 'text', spokenText: '2 x', plainText: '2x', chunks: ['2*x*'] },
  ],
  [
    'x^2',
    {
      kind: 'glyphs',
      spokenText: 'x squared',
      plainText: 'x²',
      chunks: [CHUNK, CHUNK],
    },
  ],
]);
const bank = createBank(
  { questions: [], forms: [], flashcards: [], referenceSheet: [] },
  math,
  { textsById: {}, vocabulary: [] },
);

function renderWithBank(element: ReactElement) {
  render(<BankContext value={bank}>{element}</BankContext>);
}

describe('RichText', () => {
  test('selects italic and bold by font family', () => {
    renderWithBank(<RichText markup="A *slanted* and **heavy** word" />);
    expect(screen.getByText('slanted')).toHaveStyle({
      fontFamily: FONTS.serifItalic,
    });
    expect(screen.getByText('heavy')).toHaveStyle({
      fontFamily: FONTS.serifBold,
    });
  });

  test('renders a paragraph with flat math as one text', () => {
    renderWithBank(<RichText markup={'Find \\(2x\\) now.'} />);
    expect(screen.getByText('Find 2x now.')).toHaveAccessibleName(
      'Find 2 x now.',
    );
  });

  test('draws one path per chunk', () => {
    renderWithBank(<RichText markup={'Find \\(x^2\\).'} />);
    expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(2);
  });

  test('makes a paragraph with drawn math one accessible element', () => {
    renderWithBank(<RichText markup={'Find \\(x^2\\).'} />);
    expect(screen.getByLabelText('Find x squared.')).toHaveProp(
      'accessible',
      true,
    );
  });

  test('underlines text and announces it', () => {
    renderWithBank(<RichText markup="A <u>key</u> claim" />);
    expect(screen.getByText('key')).toHaveStyle({
      textDecorationLine: 'underline',
    });
    expect(screen.getByLabelText(/begin underline/)).toBeOnTheScreen();
  });

  test('strikes through text and drawn math', () => {
    renderWithBank(<RichText markup={'Find \\(x^2\\)'} isStruckThrough />);
    expect(screen.getByText('Find')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
    expect(screen.UNSAFE_getAllByType(Path)[0]?.props.d).toContain('h900');
  });
});

test('groupIntoWords keeps punctuation attached to drawn math', () => {
  const [block] = createRichBlocks('So (\\(x^2\\)), then', math);
  const words = groupIntoWords(block?.runs ?? []).map(word =>
    word.map(run => (isTextRun(run) ? run.text.trim() : '#')).join(''),
  );
  expect(words).toEqual(['So', '(#', '#),', 'then']);
});

describe('HighlightablePassage', () => {
  const markup = 'Dr. Lee came. She *really* left.\n- Nobody knew.';
  const highlightStyle = { backgroundColor: LIGHT_THEME_COLORS.highlight };

  test('paints each run of a highlighted sentence and no other', () => {
    renderWithBank(
      <HighlightablePassage markup={markup} highlightedSentences={[1]} />,
    );
    expect(screen.getByText('really')).toHaveStyle(highlightStyle);
    expect(screen.getByText('left.')).toHaveStyle(highlightStyle);
    expect(screen.getByText('Nobody knew.')).not.toHaveStyle(highlightStyle);
  });

  test('reports the index of a tapped sentence across blocks', () => {
    const onToggleSentence = jest.fn();
    renderWithBank(
      <HighlightablePassage
        markup={markup}
        highlightedSentences={[]}
        onToggleSentence={onToggleSentence}
      />,
    );
    fireEvent.press(screen.getByText('Dr. Lee came.'));
    fireEvent.press(screen.getByText('Nobody knew.'));
    expect(onToggleSentence.mock.calls).toEqual([[0], [2]]);
  });
});

describe('FractionPreview', () => {
  test('stacks and labels a fraction', () => {
    render(<FractionPreview entry="-7/2" />);
    expect(screen.getByLabelText('negative 7 over 2')).toHaveTextContent('−72');
  });

  test.each([
    ['-3.5', '−3.5'],
    ['1/2/3', '1/2/3'],
  ])('shows %s on one line', (entry, expectedText) => {
    render(<FractionPreview entry={entry} />);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
