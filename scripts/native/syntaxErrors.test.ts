import { findSyntaxErrors } from './syntaxErrors';

it.each([
  ['Valid.swift', 'func getCount() -> Int { return max(1, 2) }\n'],
  ['Valid.kt', 'fun getCount(): Int = maxOf(1, 2)\n'],
  ['Valid.plist', '<plist><dict /></plist>'],
])('accepts %s', (path, source) => {
  expect(findSyntaxErrors(path, source)).toEqual([]);
});

it.each([
  ['MissingParenthesis.swift', 'func getCount() -> Int { return max(1, 2 }\n'],
  ['MissingBrace.swift', 'class Store { func start() {}\n'],
  ['MissingParenthesis.kt', 'fun getCount(): Int { return maxOf(1, 2 }\n'],
  ['MissingBrace.kt', 'class Store { fun start() {}\n'],
  ['Unclosed.xml', '<manifest><application></manifest>'],
])('rejects %s', (path, source) => {
  expect(findSyntaxErrors(path, source)[0]).toContain(path);
});
