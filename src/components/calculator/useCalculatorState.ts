import { useRef, useState } from 'react';
import type { CalculatorState } from '../../domain/calculator/calculatorState';

/** Holds the calculator's state. `previewState` changes it during a drag; `commitState` also calls `onChange`. */
export function useCalculatorState(
  initialState: CalculatorState,
  onChange: (state: CalculatorState) => void,
) {
  const [state, setState] = useState(() =>
    initialState.expressions.length > 0
      ? initialState
      : { ...initialState, expressions: [''] },
  );
  // Gesture callbacks can arrive before the render that follows an earlier change.
  const latestState = useRef(state);

  function previewState(changes: Partial<CalculatorState>) {
    latestState.current = { ...latestState.current, ...changes };
    setState(latestState.current);
  }

  function commitState(changes: Partial<CalculatorState>) {
    previewState(changes);
    onChange(latestState.current);
  }

  return { state, previewState, commitState };
}
