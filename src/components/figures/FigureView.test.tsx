import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import Svg from 'react-native-svg';
import { figureSchema, type Figure } from '../../domain/bank/figureSchema';
import { createMathTable } from '../../domain/bank/mathLayout';
import { BankContext } from '../../hooks/useBank';
import { createBank } from '../../services/bankLoader';
import { FigureView } from './FigureView';

const bank = createBank(
  { questions: [], forms: [], flashcards: [], referenceSheet: [] },
  createMathTable([]),
  { textsById: {}, vocabulary: [] },
);
const AXIS = { min: -5, max: 5, step: 1 };
const PLANE = figureSchema.parse({
  kind: 'plane',
  description: 'An empty plane.',
  x: AXIS,
  y: AXIS,
});
const TABLE = figureSchema.parse({
  kind: 'table',
  columns: ['Photosynthesis', 'Transpiration', 'Germination'],
  rows: [[1, 2, 3]],
});

function renderFigure(figure: Figure, width: number) {
  render(
    <BankContext value={bank}>
      <FigureView figure={figure} />
    </BankContext>,
  );
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width } },
  });
}

test('is one image with a spoken description', () => {
  renderFigure(PLANE, 300);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Graph. An empty plane.',
  );
});

test.each([
  [250, '250'],
  [700, '420'],
])('lays out a drawing in a container of %d at %s', (width, expected) => {
  renderFigure(PLANE, width);
  const { viewBox } = screen.UNSAFE_getByType(Svg).props;
  expect(viewBox.split(' ')[2]).toBe(expected);
});

test.each([
  [358, 0],
  [230, 1],
])('gives a table of width %d %d scroll views', (width, expectedCount) => {
  renderFigure(TABLE, width);
  expect(screen.UNSAFE_queryAllByType(ScrollView)).toHaveLength(expectedCount);
});
