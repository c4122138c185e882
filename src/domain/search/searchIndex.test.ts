import { hasWordWithPrefix } from './searchIndex';

const VOCABULARY = ['12', 'apple', 'apply', 'whale', 'zone'];

test.each([
  ['1', true],
  ['appl', true],
  ['apply', true],
  ['zone', true],
  ['0', false],
  ['apples', false],
  ['hale', false],
  ['zones', false],
])('hasWordWithPrefix for "%s" is %s', (prefix, expected) => {
  expect(hasWordWithPrefix(VOCABULARY, prefix)).toBe(expected);
});
