import { useState } from 'react';
import { MAX_EXPRESSION_COUNT } from '../../domain/calculator/calculatorState';
import {
  applyEdit,
  type EditCommand,
  type EditorState,
  type TextSelection,
} from '../../domain/calculator/editSource';
import { MAX_SOURCE_LENGTH } from '../../domain/calculator/tokenizeSource';

/** Longer than a valid row, so that a long paste gets its message, yet bounded, since rows are stored. */
export const MAX_INPUT_LENGTH = 2 * MAX_SOURCE_LENGTH;

export type RowEditor = ReturnType<typeof useRowEditor>;

/** Tracks the row being edited and the cursor of each row, and applies edits to `expressions`. */
export function useRowEditor(
  expressions: string[],
  onChange: (expressions: string[]) => void,
) {
  const [activeIndex, setActiveIndex] = useState(
    expressions.some(Boolean) ? null : 0,
  );
  const [selections, setSelections] = useState<
    Record<number, TextSelection | undefined>
  >({});
  /** Changes whenever the active row must take focus back from a pressed control. */
  const [focusRequestId, setFocusRequestId] = useState(0);
  const canAddRow = expressions.length < MAX_EXPRESSION_COUNT;

  function getActiveState(): EditorState | null {
    if (activeIndex === null) {
      return null;
    }
    const text = expressions[activeIndex] ?? '';
    const end = { start: text.length, end: text.length };
    return { text, selection: selections[activeIndex] ?? end };
  }

  function setSelection(rowIndex: number, selection: TextSelection) {
    setSelections(previous => ({ ...previous, [rowIndex]: selection }));
  }

  function setText(rowIndex: number, text: string) {
    onChange(
      expressions.map((source, index) => (index === rowIndex ? text : source)),
    );
  }

  function focusRow(rowIndex: number) {
    setActiveIndex(rowIndex);
    setFocusRequestId(id => id + 1);
  }

  function applyCommand(command: EditCommand) {
    const current = getActiveState();
    if (activeIndex === null || !current) {
      return;
    }
    const { text, selection } = applyEdit(current, command);
    if (text.length > MAX_INPUT_LENGTH) {
      return;
    }
    if (text !== current.text) {
      setText(activeIndex, text);
    }
    setSelection(activeIndex, selection);
    focusRow(activeIndex);
  }

  function addRow(text: string) {
    onChange([...expressions, text]);
    setSelection(expressions.length, { start: text.length, end: text.length });
    focusRow(expressions.length);
  }

  /** Deleting the only row clears it. */
  function deleteRow(rowIndex: number) {
    const remaining = expressions.filter((_, index) => index !== rowIndex);
    onChange(remaining.length > 0 ? remaining : ['']);
    setSelections({});
    if (activeIndex !== null) {
      focusRow(Math.max(0, activeIndex - Number(rowIndex <= activeIndex)));
    }
  }

  /** Moves to the row after `rowIndex`, adding it if there is room and `rowIndex` is not blank. */
  function submitRow(rowIndex: number) {
    if (rowIndex + 1 < expressions.length) {
      focusRow(rowIndex + 1);
    } else if (canAddRow && expressions[rowIndex]) {
      addRow('');
    } else {
      setActiveIndex(null);
    }
  }

  return {
    activeIndex,
    activeState: getActiveState(),
    selections,
    focusRequestId,
    canAddRow,
    setActiveIndex,
    setSelection,
    setText,
    applyCommand,
    addRow,
    deleteRow,
    submitRow,
  };
}
