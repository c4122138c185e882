/** @jest-environment node */
import { balancedMarkup } from './balancedMarkup';
import { curlyQuotes } from './curlyQuotes';
import { glyphCoverage } from './glyphCoverage';
import { hardWrap } from './hardWrap';
import { createValidTexRule } from './validTex';

// fontkit is an ES module, which Node's loader can require and Jest's cannot.
jest.mock('fontkit', () =>
  process.getBuiltinModule('node:module').createRequire(__filename)('fontkit'),
);

jest.mock('../../typeset/typesetTex', () => ({
  findTexError: async (tex: string) =>
    tex === '\\unknown' ? 'Undefined control sequence' : null,
}));

const LONG_LINE =
  'Harvesting most kinds of bark kills the tree, but a cork oak';

describe.each([
  {
    rule: balancedMarkup,
    accepted: [
      '*A* **b** <u>c *d*</u> ______.',
      '\\(a^2 * b_1\\)\n\\[x^2\\]',
      '$5 < $6',
    ],
    rejected: [
      '*open',
      '*one\ntwo',
      '<u>open',
      '</u>a<u>',
      '2 * 3 * 4',
      '\\(x',
      'costs \\$5',
      'x^2',
      '____',
      '<i>a',
      '*a **b** c*',
    ],
  },
  {
    rule: curlyQuotes,
    accepted: ['“It’s”', "\\(A'\\)"],
    rejected: ["It's", 'a "b"'],
  },
  {
    rule: hardWrap,
    accepted: [
      `${LONG_LINE}.\nIt regrows.`,
      `${LONG_LINE}\n\\[x = 1\\]\nwhere it holds.`,
      `> ${LONG_LINE}\n> regrows`,
    ],
    rejected: [`${LONG_LINE}\nregrows.`, `${LONG_LINE} in\nPortugal.`],
  },
  {
    rule: glyphCoverage,
    accepted: ['Café — 30° √2 π', '\\(∠\\)'],
    rejected: ['漢', '😀'],
  },
])('$rule.name', ({ rule, accepted, rejected }) => {
  test.each(accepted)('accepts %j', markup => {
    expect(rule.findViolations(markup)).toEqual([]);
  });

  test.each(rejected)('rejects %j', markup => {
    expect(rule.findViolations(markup)).not.toEqual([]);
  });
});

test.each([
  ['\\(25\\%\\) of $4', []],
  [
    '\\[\\unknown\\]',
    ['"\\unknown" does not typeset: Undefined control sequence'],
  ],
  ['\\(25%\\)', ['"25%" has an unescaped % or $']],
])('valid-tex: %j gives %j', async (markup, expected) => {
  const rule = await createValidTexRule([markup]);
  expect(rule.findViolations(markup)).toEqual(expected);
});

test('valid-tex skips only the typesetting of cached expressions', async () => {
  const markup = '\\(\\unknown\\) and \\(25%\\)';
  const rule = await createValidTexRule(
    [markup],
    new Set(['\\unknown', '25%']),
  );
  expect(rule.findViolations(markup)).toEqual([
    '"25%" has an unescaped % or $',
  ]);
});
