import { formatOutline, parseOutline } from './outline';

test('formats absolute commands as relative ones', () => {
  expect(formatOutline(parseOutline('M10 10H30V20L10 20Z'))).toBe(
    'm10 10l20 0l0 10l-20 0z',
  );
});

test('reverses a counterclockwise outline', () => {
  expect(formatOutline(parseOutline('M10 20L30 20V10H10Z'))).toBe(
    'm10 10l20 0l0 10l-20 0z',
  );
});

test('reflects the control point of a smooth curve', () => {
  expect(parseOutline('M0 0Q5 5 10 0T20 0')).toEqual(
    parseOutline('M0 0Q5 5 10 0Q15 -5 20 0'),
  );
});

test('rejects an unsupported command', () => {
  expect(() => parseOutline('M0 0A1 1 0 0 0 2 2')).toThrow('"A"');
});
