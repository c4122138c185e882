import fc from 'fast-check';
import { gradeNumericEntry } from './grading';

test.each([
  ['0.5', '1/2'],
  ['.5', '1/2'],
  ['2/4', '0.5'],
  [' 7/2 ', '3.5'],
  ['5.', '5'],
  ['005', '5'],
  ['−3', '-3'],
  ['-0', '0'],
  ['1.5/3', '1/2'],
  ['.6666', '2/3'],
  ['.6667', '2/3'],
  ['0.666', '2/3'],
  ['0.667', '2/3'],
  ['-.3333', '-1/3'],
  ['-0.333', '-1/3'],
  ['-.6667', '-2/3'],
  ['33.33', '100/3'],
  ['.0313', '1/32'],
  ['.0312', '1/32'],
])('"%s" is correct for %s', (entry, answer) => {
  expect(gradeNumericEntry(entry, [answer])).toEqual({ status: 'correct' });
});

test.each([
  ['0.67', '2/3'],
  ['.667', '2/3'],
  ['.6668', '2/3'],
  ['-.333', '-1/3'],
  ['3', '-3'],
  ['00033', '100/3'],
  ['000.7', '2/3'],
  ['00.67', '2/3'],
  ['3.499', '7/2'],
])('"%s" is incorrect for %s', (entry, answer) => {
  expect(gradeNumericEntry(entry, [answer])).toEqual({ status: 'incorrect' });
});

test.each([
  ['', 'Enter an answer'],
  ['3 1/2', 'mixed number'],
  ['1/0', '0 on the bottom'],
  ['1..2', 'one number or fraction'],
  ['1/2/3', 'one number or fraction'],
  ['5%', 'only digits'],
  ['1,200', 'only digits'],
  ['1/-2', 'minus sign at the start'],
  ['123456', 'up to 5 characters'],
  ['-123456', 'up to 5 characters'],
])('"%s" is invalid with a message about "%s"', (entry, message) => {
  expect(gradeNumericEntry(entry, ['31/2'])).toEqual({
    status: 'invalid',
    message: expect.stringContaining(message),
  });
});

test('any one of several accepted answers is correct', () => {
  expect(gradeNumericEntry('5', ['-3', '5']).status).toBe('correct');
});

test('every equivalent fraction that fits the field is correct', () => {
  const factor = fc.integer({ min: 1, max: 9 });
  fc.assert(
    fc.property(
      fc.integer({ min: -11, max: 11 }),
      factor,
      factor,
      (numerator, denominator, scale) => {
        expect(
          gradeNumericEntry(`${numerator * scale}/${denominator * scale}`, [
            `${numerator}/${denominator}`,
          ]).status,
        ).toBe('correct');
      },
    ),
    { seed: 1 },
  );
});
