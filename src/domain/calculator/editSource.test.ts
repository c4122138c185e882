import {
  applyEdit,
  isInsideList,
  type EditCommand,
  type EditorState,
} from './editSource';

/** `_` marks the cursor, or both ends of a selection. */
function parseState(markedText: string): EditorState {
  const text = markedText.replace(/_/g, '');
  const start = markedText.indexOf('_');
  const end = Math.max(start, markedText.lastIndexOf('_') - 1);
  return { text, selection: { start, end } };
}

function createInsert(text: string, closingText?: string): EditCommand {
  return { type: 'insert', text, closingText };
}

it.each<[string, EditCommand, string]>([
  ['1_3', createInsert('2'), '12_3'],
  ['1_23_4', createInsert('x'), '1x_4'],
  ['x_', createInsert('−'), 'x − _'],
  ['y = _', createInsert('−'), 'y = −_'],
  ['2_', createInsert('√(', ')'), '2√(_)'],
  ['_x − 1_', createInsert('|', '|'), '|x − 1_|'],
  ['a_', createInsert('sin(', ')'), 'a sin(_)'],
  ['sin(x_)', createInsert(')'), 'sin(x)_'],
  ['sin((x_)', createInsert(')'), 'sin((x)_)'],
  ['x + _', { type: 'delete' }, 'x_'],
  ['2arcsin(_)', { type: 'delete' }, '2_'],
  ['1_23_4', { type: 'delete' }, '1_4'],
  ['_x', { type: 'delete' }, '_x'],
  ['y = _x', { type: 'moveLeft' }, 'y_ = x'],
  ['_sin(x)', { type: 'moveRight' }, 'sin(_x)'],
  ['x_', { type: 'moveRight' }, 'x_'],
])('edits %s with %j', (initial, command, expected) => {
  expect(applyEdit(parseState(initial), command)).toEqual(parseState(expected));
});

it.each([
  ['mean(1_)', true],
  ['median((1+2)_)', true],
  ['mean(1,2)_', false],
  ['sin(_)', false],
])('tells whether the cursor in %s is inside a list', (text, expected) => {
  expect(isInsideList(parseState(text))).toBe(expected);
});
