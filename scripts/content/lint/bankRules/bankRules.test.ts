/** @jest-environment node */
import type { Section } from '../../../../src/domain/bank/taxonomy';
import { FORM_ROUTES, type FormRoute } from '../../blueprint';
import type { LocatedQuestion } from '../../loadContent';
import { createSolveRecord } from '../../solves/solveRecord';
import type {
  LocatedBank,
  LocatedFlashcard,
  LocatedForm,
} from '../locatedBank';
import type { BankRule } from '../rule';
import {
  createBlueprintBank,
  createChoices,
  createMathQuestion,
  createQuestions,
  createReadingQuestion,
  createWords,
} from '../testFixtures';
import { currentSolves } from './currentSolves';
import { difficultyShares } from './difficultyShares';
import { formMembership } from './formMembership';
import { mathShares } from './mathShares';
import { minimumCounts } from './minimumCounts';
import { nearDuplicates } from './nearDuplicates';
import { passageMedians } from './passageMedians';
import { topicRepeats } from './topicRepeats';
import { uniqueIds } from './uniqueIds';
import { vocabularyRepeats } from './vocabularyRepeats';

const BLUEPRINT_BANK = createBlueprintBank();

function lintWith(
  rule: BankRule<LocatedBank>,
  overrides: Partial<LocatedBank>,
): string[] {
  return rule
    .findViolations({
      questions: [],
      flashcards: [],
      forms: [],
      solveRecords: new Map(),
      ...overrides,
    })
    .map(({ id, message }) => `${id}: ${message}`);
}

function createForm(
  id: string,
  questionIds: string[],
  section: Section = 'RW',
  route: FormRoute = 'none',
): LocatedForm {
  return {
    path: 'forms.yaml',
    id,
    section,
    stage: 1,
    route,
    questionIds,
    timeLimitSec: 1920,
  };
}

function createCards(
  count: number,
  domain: LocatedFlashcard['domain'],
): LocatedFlashcard[] {
  return Array.from({ length: count }, (_, index) => ({
    path: 'cards.yaml',
    id: `card-${index}`,
    domain,
    front: 'Front',
    back: 'Back',
  }));
}

test.each<BankRule<LocatedBank>>([
  uniqueIds,
  topicRepeats,
  difficultyShares,
  passageMedians,
  mathShares,
  nearDuplicates,
])('$name accepts a bank built to the blueprint', rule => {
  expect(lintWith(rule, { questions: BLUEPRINT_BANK })).toEqual([]);
});

test('unique-ids rejects an id that a question and a flashcard share', () => {
  expect(
    lintWith(uniqueIds, {
      questions: [createMathQuestion({ id: 'card-0' })],
      flashcards: createCards(1, 'Algebra'),
    }),
  ).toEqual([expect.stringContaining('card-0: id is already used')]);
});

test('topic-repeats rejects the second use of a Reading topic, ignoring case', () => {
  const questions = createQuestions(2, index =>
    createReadingQuestion({ topic: ['Cork oak', 'cork oak'][index] }),
  );
  expect(lintWith(topicRepeats, { questions })).toEqual([
    expect.stringMatching(/^question-1/),
  ]);
});

test('topic-repeats rejects the fifth use of a Math topic', () => {
  expect(
    lintWith(topicRepeats, {
      questions: createQuestions(5, () => createMathQuestion()),
    }),
  ).toEqual([expect.stringMatching(/^question-4/)]);
});

describe('minimum-counts', () => {
  const flashcards = [
    ...createCards(250, 'Craft and Structure'),
    ...createCards(150, 'Algebra'),
  ];
  const forms = (['RW', 'MATH'] as const).flatMap(section =>
    FORM_ROUTES.flatMap(route =>
      Array.from({ length: 8 }, () => createForm('form-1', [], section, route)),
    ),
  );

  test('accepts the exact minimums', () => {
    expect(
      lintWith(minimumCounts, { questions: BLUEPRINT_BANK, flashcards, forms }),
    ).toEqual([]);
  });

  test('rejects one item fewer', () => {
    expect(
      lintWith(minimumCounts, {
        questions: BLUEPRINT_BANK.slice(1),
        flashcards: flashcards.slice(1),
        forms: forms.slice(1),
      }),
    ).toEqual([
      'Words in Context: 174 questions; the minimum is 175',
      'RW: 249 flashcards; the minimum is 250',
      'RW: 7 forms with route none; the minimum is 8',
    ]);
  });
});

describe('difficulty-shares', () => {
  const createMix = (
    easyCount: number,
    mediumCount: number,
    hardCount: number,
  ) =>
    [
      ...Array(easyCount).fill('easy'),
      ...Array(mediumCount).fill('medium'),
      ...Array(hardCount).fill('hard'),
    ].map(difficulty => createMathQuestion({ difficulty }));

  test('allows a small subskill a wider range', () => {
    expect(
      lintWith(difficultyShares, { questions: createMix(4, 8, 8) }),
    ).toEqual([]);
    expect(
      lintWith(difficultyShares, { questions: createMix(8, 16, 16) }),
    ).toEqual([
      'Linear functions: the share of easy is 20.0%; expected 25%–42%',
    ]);
  });

  test('rejects a section with under a third hard', () => {
    expect(
      lintWith(difficultyShares, { questions: createMix(7, 7, 6) }),
    ).toEqual(['MATH: the share of hard is 30.0%; expected at least 33%']);
  });
});

test('passage-medians rejects a median that is over 15% from the blueprint', () => {
  expect(
    lintWith(passageMedians, {
      questions: [createReadingQuestion({ passage: createWords(63) })],
    }),
  ).toEqual([expect.stringContaining('63 words; expected 54')]);
});

test('math-shares rejects each share that is out of range', () => {
  expect(
    lintWith(mathShares, { questions: [createMathQuestion()] }),
  ).toHaveLength(3);
});

describe('near-duplicates', () => {
  const createStemPair = () =>
    createQuestions(2, index =>
      createMathQuestion({
        stem: `A tank holds ${index + 1}.5 liters and drains ${index * 40} liters each hour.`,
      }),
    );

  test('rejects one pair of similar passages in a full bank', () => {
    const pair = createQuestions(2, index =>
      createReadingQuestion({
        passage: `${createWords(40)} ${createWords(5, `ending${index}`)}`,
      }),
    );
    expect(
      lintWith(nearDuplicates, { questions: [...BLUEPRINT_BANK, ...pair] }),
    ).toEqual([
      expect.stringContaining('question-1: similar to question-0 (0.78)'),
    ]);
  });

  test('rejects Math stems that differ only in their numbers', () => {
    expect(lintWith(nearDuplicates, { questions: createStemPair() })).toEqual([
      expect.stringContaining('(1.00)'),
    ]);
  });

  test('accepts similar Math stems up to 5%', () => {
    expect(
      lintWith(nearDuplicates, {
        questions: [...BLUEPRINT_BANK, ...createStemPair()],
      }),
    ).toEqual([]);
  });
});

describe('vocabulary-repeats', () => {
  const createVocabulary = (keys: string[]): LocatedQuestion[] =>
    createQuestions(keys.length, index =>
      createReadingQuestion({
        subskill: 'Words in Context',
        choices: createChoices(keys.slice(index, index + 1)),
      }),
    );
  const distinctKeys = createWords(60).split(' ');

  test('accepts a rare second use', () => {
    expect(
      lintWith(vocabularyRepeats, {
        questions: createVocabulary([...distinctKeys, 'word1']),
      }),
    ).toEqual([]);
  });

  test('rejects a third use', () => {
    expect(
      lintWith(vocabularyRepeats, {
        questions: createVocabulary([...distinctKeys, 'word1', 'a word1']),
      }),
    ).toHaveLength(1);
  });

  test('rejects second uses above 5%', () => {
    expect(
      lintWith(vocabularyRepeats, {
        questions: createVocabulary([
          ...distinctKeys,
          ...distinctKeys.slice(0, 4),
        ]),
      }),
    ).toHaveLength(4);
  });
});

describe('form-membership', () => {
  const questions = [createReadingQuestion(), createMathQuestion()];

  test('accepts disjoint forms', () => {
    expect(
      lintWith(formMembership, {
        questions,
        forms: [
          createForm('rw-1', ['trn-001']),
          createForm('math-1', ['lin-001'], 'MATH'),
        ],
      }),
    ).toEqual([]);
  });

  test('rejects reused, unknown and other-section questions', () => {
    expect(
      lintWith(formMembership, {
        questions,
        forms: [
          createForm('rw-1', ['trn-001']),
          createForm('rw-2', ['trn-001', 'trn-999', 'lin-001']),
        ],
      }),
    ).toEqual([
      'rw-2: trn-001 is already in rw-1',
      'rw-2: trn-999 is not a question of section RW',
      'rw-2: lin-001 is not a question of section RW',
    ]);
  });
});

test('blind-solve rejects only the question without a record', () => {
  const solved = createMathQuestion();
  const solveRecords = new Map([
    [
      solved.id,
      createSolveRecord(solved, { answer: 'A', ratedDifficulty: 'easy' }),
    ],
  ]);
  expect(
    lintWith(currentSolves, {
      questions: [solved, createReadingQuestion()],
      solveRecords,
    }),
  ).toEqual(['trn-001: the question has no solve record']);
});
