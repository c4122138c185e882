import {
  estimateMaxWidth,
  formatAxisValues,
  formatNumber,
  replaceMinusSigns,
  splitIntoRuns,
  wrapText,
  type LabelNotation,
} from './labelText';

function markItalics(text: string, notation: LabelNotation): string {
  return splitIntoRuns(text, notation)
    .map(run => (run.italic ? `*${run.text}*` : run.text))
    .join('');
}

describe('splitIntoRuns', () => {
  test.each([
    '(2*x* + 5)°',
    '*y* = *f*(*x*)',
    '*y* = *mx* + *b*',
    '*a* + *b*',
    '*P*',
    '*m*',
    '5*m*',
    '5 m',
    '*x* m',
    '*h* cm',
    '(*x* + 2) ft',
    '3 in',
    'line *m*',
    '2π*r*',
  ])('sets the math label %s', expected => {
    expect(markItalics(expected.replaceAll('*', ''), 'math')).toBe(expected);
  });

  test.each([
    'Time, *t* (s)',
    'Speed (m/s)',
    'Class A',
    'Temperature (°C)',
    'Cost of a ticket',
    'Ana’s savings',
    'U.S. exports',
    'No',
  ])('sets the prose label %s', expected => {
    expect(markItalics(expected.replaceAll('*', ''), 'prose')).toBe(expected);
  });
});

test.each([
  ['(-1, -4)', 'math', '(−1, −4)'],
  ['2x-4', 'math', '2x−4'],
  ['x-intercept', 'math', 'x-intercept'],
  ['10-19', 'prose', '10–19'],
  ['-5', 'prose', '−5'],
] as const)('replaceMinusSigns converts %s', (text, notation, expected) => {
  expect(replaceMinusSigns(text, notation)).toBe(expected);
});

test.each([
  [0.1 + 0.2, '0.3'],
  [-12500.5, '−12,500.5'],
  [-1e-12, '0'],
])('formatNumber formats %d', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

describe('formatAxisValues', () => {
  test('omits the separator in years', () => {
    expect(formatAxisValues([1990, 2000])).toEqual(['1990', '2000']);
  });

  test('keeps the separator in quantities', () => {
    expect(formatAxisValues([0, 2000])).toEqual(['0', '2,000']);
  });

  test('gives nonzero values equally many decimals', () => {
    expect(formatAxisValues([0, 0.5, 1])).toEqual(['0', '0.5', '1.0']);
  });
});

describe('wrapText', () => {
  test('keeps each word and each line within maxWidth', () => {
    const text = 'Number of active nests per square kilometer';
    const lines = wrapText(text, 13, 120);
    expect(lines.join(' ')).toBe(text);
    expect(estimateMaxWidth(lines, 13)).toBeLessThanOrEqual(120);
  });

  test('keeps a unit on the line of its quantity', () => {
    expect(wrapText('Seedling mass (g)', 13, 10)).toEqual([
      'Seedling',
      'mass (g)',
    ]);
  });
});
