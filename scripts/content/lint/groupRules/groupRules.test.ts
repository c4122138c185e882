/** @jest-environment node */
import { computeStrategyRate } from '../guessingStrategies';
import {
  createChoices,
  createQuestions,
  createReadingQuestion,
  createWords,
} from '../testFixtures';
import { explanationLength } from './explanationLength';
import { createGuessingRateRule } from './guessingRate';
import { keyBalance } from './keyBalance';

const SENTENCES = [
  createWords(12),
  `may ${createWords(9)}`,
  `always ${createWords(9)}`,
  createWords(8),
];

function createGroup(
  getKeyIndex: (index: number) => number,
  texts = SENTENCES,
) {
  return createQuestions(20, index =>
    createReadingQuestion({
      choices: createChoices(texts, getKeyIndex(index)),
    }),
  );
}

describe('key-balance', () => {
  test('accepts evenly spread keys', () => {
    expect(keyBalance.findViolations(createGroup(index => index % 4))).toEqual(
      [],
    );
  });

  test('rejects a frequent letter and a rare letter', () => {
    expect(
      keyBalance.findViolations(
        createGroup(index => Number('00000000000111112233'[index])),
      ),
    ).toEqual([
      expect.stringContaining('key A (11 of 20)'),
      expect.stringContaining('key C (2 of 20)'),
      expect.stringContaining('key D (2 of 20)'),
    ]);
  });
});

describe('guessing-rate', () => {
  const rule = createGuessingRateRule(0.36);

  test('accepts keys that no strategy predicts', () => {
    expect(rule.findViolations(createGroup(index => index % 4))).toEqual([]);
  });

  test.each([
    [0, 'longest'],
    [1, 'most hedged'],
    [3, 'shortest'],
  ])('rejects key index %i, which is always the %s', (keyIndex, strategy) => {
    expect(rule.findViolations(createGroup(() => keyIndex))).toEqual([
      expect.stringContaining(`"${strategy}" scores 100.0%`),
    ]);
  });

  test('ignores short choices', () => {
    expect(
      rule.findViolations(createGroup(() => 0, ['longest', 'b', 'c', 'd'])),
    ).toEqual([]);
  });

  test('shares credit among tied choices', () => {
    expect(
      computeStrategyRate(
        createGroup(() => 0),
        'fewest absolutes',
      ),
    ).toBeCloseTo(1 / 3);
  });
});

test.each([
  [40, 0],
  [39, 1],
])(
  'explanation-length: %i rationale words with 60 mistake words give %i findings',
  (wordCount, findingCount) => {
    expect(
      explanationLength.findViolations([
        createReadingQuestion({ rationale: createWords(wordCount) }),
      ]),
    ).toHaveLength(findingCount);
  },
);
