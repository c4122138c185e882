import { createMathTable } from './mathLayout';
import { getPlainText, getSpokenChoiceText, getSpokenText } from './spokenText';

const math = createMathTable([
  [
    '-2.5',
    {
      kind: 'text',
      spokenText: 'negative 2.5',
      plainText: '−2.5',
      chunks: ['−2.5'],
    },
  ],
]);

test('getPlainText uses the plain form of math', () => {
  expect(getPlainText('*It* is \\(-2.5\\).', math)).toBe('It is −2.5.');
});

test('getSpokenText uses the spoken form of math', () => {
  expect(getSpokenText('So\n\\[-2.5\\]', math)).toBe('So negative 2.5');
});

test('getSpokenText reads a blank', () => {
  expect(getSpokenText('It was ______.', math)).toBe('It was blank.');
});

test('getSpokenText announces an underline once, across nested styles', () => {
  expect(getSpokenText('A <u>b *c*</u> d', math)).toBe(
    'A (begin underline) b c (end underline) d',
  );
});

test('getSpokenChoiceText names punctuation', () => {
  expect(getSpokenChoiceText('birds’; however,', math)).toBe(
    'birds apostrophe semicolon however comma',
  );
});

test('getSpokenChoiceText leaves the separators of numbers unnamed', () => {
  expect(getSpokenChoiceText('1,200, \\(-2.5\\)', math)).toBe(
    '1,200 comma negative 2.5',
  );
});
