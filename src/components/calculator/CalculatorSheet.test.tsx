import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  calculatorStateSchema,
  INITIAL_CALCULATOR_STATE,
  type CalculatorState,
} from '../../domain/calculator/calculatorState';
import CalculatorSheet from './CalculatorSheet';

/** At the initial viewport, a unit is 20 pixels and the origin is at (200, 100). */
const GRAPH_LAYOUT = { width: 400, height: 200 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderSheet(expressions: string[]) {
  const callbacks = {
    onChange: jest.fn<void, [CalculatorState]>(),
    onClose: jest.fn(),
    onToggleExpanded: jest.fn(),
  };
  render(
    <GestureHandlerRootView>
      <CalculatorSheet
        initialState={{ ...INITIAL_CALCULATOR_STATE, expressions }}
        isExpanded={false}
        {...callbacks}
      />
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByTestId('calculator-graph'), 'layout', {
    nativeEvent: { layout: GRAPH_LAYOUT },
  });
  const getState = () =>
    calculatorStateSchema.parse(callbacks.onChange.mock.lastCall?.[0]);
  return { ...callbacks, getState };
}

function pressButtons(...names: (string | RegExp)[]) {
  names.forEach(name => fireEvent.press(screen.getByRole('button', { name })));
}

async function fireGesture(testId: string, events: object[]) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    await jest.advanceTimersByTimeAsync(50);
  });
}

describe('rows', () => {
  it('take input from the keypad', () => {
    const { getState } = renderSheet(['']);
    pressButtons('y', 'Equals', 'x', 'Power', '2', 'Minus', '4');
    expect(getState().expressions).toEqual(['y = x^2 − 4']);
  });

  it('take a key at the cursor', () => {
    const { getState } = renderSheet(['13']);
    const input = screen.getByLabelText('Expression 1');
    fireEvent(input, 'focus');
    fireEvent(input, 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });
    pressButtons('2');
    expect(getState().expressions).toEqual(['123']);
  });

  it('offer a comma on the number page inside mean', () => {
    renderSheet(['']);
    pressButtons('More keys', 'Mean', '1', 'Comma', '2');
    expect(screen.getByText('= 1.5 = 3/2')).toBeOnTheScreen();
  });

  it('show an error after a pause in typing', () => {
    renderSheet(['']);
    fireEvent.changeText(screen.getByLabelText('Expression 1'), 'x^^2');
    expect(screen.queryByRole('alert')).toBeNull();
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.getByRole('alert')).toHaveTextContent(/^Syntax error/);
  });

  it('stop at five', () => {
    const { getState } = renderSheet(['1', '2', '3', '4']);
    pressButtons('Add expression', '5');
    expect(getState().expressions).toEqual(['1', '2', '3', '4', '5']);
    expect(screen.queryByText('Add expression')).toBeNull();
  });

  it('keep one blank row after the last is deleted', () => {
    const { getState } = renderSheet(['1', '2']);
    pressButtons('Delete expression 1');
    expect(getState().expressions).toEqual(['2']);
    pressButtons('Delete expression 1');
    expect(getState().expressions).toEqual(['']);
  });

  it('hide the keypad on request', () => {
    renderSheet(['']);
    pressButtons('Hide keypad');
    expect(screen.queryByLabelText('Calculator keypad')).toBeNull();
  });

  it('follow the angle unit', () => {
    renderSheet(['cos(60)']);
    pressButtons(/Switch to degrees/);
    expect(screen.getByText('= 0.5 = 1/2')).toBeOnTheScreen();
  });
});

describe('the graph', () => {
  it('traces a tap near a zero until a row changes', async () => {
    renderSheet(['y = x^2 − 4']);
    await fireGesture(
      'graph-tap',
      [State.BEGAN, State.ACTIVE, State.END].map(state => ({
        state,
        x: 244,
        y: 96,
      })),
    );
    expect(screen.getByText('(2, 0)')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Expression 1'), 'y = x');
    expect(screen.queryByText('(2, 0)')).toBeNull();
  });

  it('reports a pan once, when it ends', async () => {
    const { onChange, getState } = renderSheet(['x']);
    await fireGesture(
      'graph-pan',
      [0, 0, 50, 100, 100].map(translationX => ({ translationX })),
    );
    expect(onChange).toHaveBeenCalledTimes(1);
    expect(getState().viewport).toMatchObject({ xMin: -15, xMax: 5 });
  });

  it('zooms about the fingers', async () => {
    const { getState } = renderSheet(['x']);
    await fireGesture(
      'graph-pinch',
      [1, 1, 2, 2].map(scale => ({ scale, focalX: 400, focalY: 0 })),
    );
    expect(getState().viewport).toEqual({
      xMin: 0,
      xMax: 10,
      yMin: 0,
      yMax: 5,
    });
  });

  it('zooms and resets with buttons', () => {
    const { getState } = renderSheet(['x']);
    pressButtons('Zoom out');
    expect(getState().viewport.xMax).toBe(20);
    pressButtons('Reset view');
    expect(
      screen.getByLabelText('Graph, x from −10 to 10, y from −5 to 5'),
    ).toBeOnTheScreen();
  });

  it('lists its points and centers a selected one', () => {
    const { getState } = renderSheet(['y=2x', 'y=x+30']);
    pressButtons(
      'Marked points',
      '(30, 60), intersection, expressions 1 and 2',
    );
    expect(getState().viewport).toMatchObject({ xMin: 20, yMin: 55 });
  });
});

it('changes an unknown constant with its slider', () => {
  const { getState } = renderSheet(['kx=3']);
  pressButtons('Increase k');
  expect(getState().sliderValues).toEqual({ k: 1.5 });
  expect(screen.getByText('x = 2')).toBeOnTheScreen();
});

it('takes a typed value for an unknown constant', () => {
  renderSheet(['kx=48']);
  pressButtons('k = 1. Type a value', '2', '4');
  expect(screen.getByText('x = 2')).toBeOnTheScreen();
});

it('opens a table of values', () => {
  renderSheet(['6/x']);
  pressButtons('Table for expression 1');
  expect(screen.getByLabelText('x = 0, y = undefined')).toBeOnTheScreen();
  pressButtons(/Change step/);
  expect(screen.getByLabelText('x = 5, y = 1.2')).toBeOnTheScreen();
});

it.each([
  [-60, 'onToggleExpanded'],
  [60, 'onClose'],
] as const)('on a header swipe of %d calls %s', async (translationY, name) => {
  const callbacks = renderSheet(['x']);
  await fireGesture('header-swipe', [{ translationY }]);
  expect(callbacks[name]).toHaveBeenCalledTimes(1);
});
