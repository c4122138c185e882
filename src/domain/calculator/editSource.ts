import { FUNCTION_NAMES } from './tokenizeSource';

export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: TextSelection;
}

export type EditCommand =
  /** The cursor lands between `text` and `closingText`, which also enclose any selection. */
  | { type: 'insert'; text: string; closingText?: string }
  | { type: 'delete' }
  | { type: 'moveLeft' }
  | { type: 'moveRight' };

/** One cursor step: a function name with its parenthesis, or a character with the spaces around it. */
const STEP_SOURCE = ` ?(?:${FUNCTION_NAMES.join('|')}|√)\\(| ?[-+−=<>≤≥] ?|, |[^]`;
const STEP_BEFORE_PATTERN = new RegExp(`(?:${STEP_SOURCE})$`, 'iu');
const STEP_AFTER_PATTERN = new RegExp(`^(?:${STEP_SOURCE})`, 'iu');
const SPACED_OPERATOR_PATTERN = /^[+−=<>≤≥]$/;
const OPERAND_END_PATTERN = /[\w.)|π²%°]$/;
const EMPTY_PAIR_PATTERN = /^(\(\)|\|\|)$/;

function createState(before: string, after: string): EditorState {
  const position = before.length;
  return {
    text: before + after,
    selection: { start: position, end: position },
  };
}

function countOccurrences(text: string, character: string): number {
  return text.split(character).length - 1;
}

/** Adds spaces around a binary operator, and before a function name so that `a` and `sin` do not become `asin`. */
function addSpacing(text: string, before: string): string {
  if (SPACED_OPERATOR_PATTERN.test(text) && OPERAND_END_PATTERN.test(before)) {
    return ` ${text} `;
  }
  return /^[a-z]{2}/.test(text) && /[a-z]$/i.test(before) ? ` ${text}` : text;
}

export function applyEdit(
  { text, selection }: EditorState,
  command: EditCommand,
): EditorState {
  const before = text.slice(0, selection.start);
  const selected = text.slice(selection.start, selection.end);
  const after = text.slice(selection.end);
  const stepBefore = selected
    ? ''
    : (STEP_BEFORE_PATTERN.exec(before)?.[0] ?? '');
  const stepAfter = selected ? '' : (STEP_AFTER_PATTERN.exec(after)?.[0] ?? '');
  const beforeStep = before.slice(0, before.length - stepBefore.length);
  switch (command.type) {
    case 'moveLeft':
      return createState(beforeStep, stepBefore + selected + after);
    case 'moveRight':
      return createState(
        before + selected + stepAfter,
        after.slice(stepAfter.length),
      );
    case 'delete': {
      const isEmptyPair = EMPTY_PAIR_PATTERN.test(
        stepBefore.slice(-1) + stepAfter,
      );
      return createState(beforeStep, isEmptyPair ? after.slice(1) : after);
    }
    case 'insert': {
      const isAlreadyClosed =
        command.text === ')' &&
        stepAfter === ')' &&
        countOccurrences(text, '(') <= countOccurrences(text, ')');
      if (isAlreadyClosed) {
        return createState(`${before})`, after.slice(1));
      }
      const opening = before + addSpacing(command.text, before);
      return command.closingText
        ? createState(opening + selected, command.closingText + after)
        : createState(opening, after);
    }
  }
}

/** Tells whether the cursor is inside the parentheses of a function that takes several values. */
export function isInsideList({ text, selection }: EditorState): boolean {
  const openCalls: string[] = [];
  const before = text.slice(0, selection.start).toLowerCase();
  for (const delimiter of before.match(/[a-z]*\(|\)/g) ?? []) {
    if (delimiter === ')') {
      openCalls.pop();
    } else {
      openCalls.push(delimiter);
    }
  }
  return openCalls.some(call => /(mean|median|root)\($/.test(call));
}
