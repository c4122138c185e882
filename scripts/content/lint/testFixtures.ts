import type { z } from 'zod';
import {
  figureSchema,
  type Figure,
} from '../../../src/domain/bank/figureSchema';
import { SUBSKILLS } from '../../../src/domain/bank/taxonomy';
import { createSeededRandom } from '../../../src/domain/random';
import { MEDIAN_PASSAGE_WORD_COUNTS, MIN_QUESTION_COUNTS } from '../blueprint';
import { getSubskillSection, type LocatedQuestion } from '../loadContent';
import type { SourceChoice } from '../sourceSchema';

export function createWords(wordCount: number, prefix = 'word'): string {
  return Array.from(
    { length: wordCount },
    (_, index) => `${prefix}${index}`,
  ).join(' ');
}

export function createChoices(texts: string[], keyIndex = 0): SourceChoice[] {
  return texts.map((text, index) =>
    index === keyIndex
      ? { text, correct: true }
      : { text, mistake: createWords(20) },
  );
}

export function createTexChoices(
  expressions: string[],
  keyIndex = 0,
): SourceChoice[] {
  return createChoices(
    expressions.map(tex => `\\(${tex}\\)`),
    keyIndex,
  );
}

export function createFigure(input: z.input<typeof figureSchema>): Figure {
  return figureSchema.parse(input);
}

export function createReadingQuestion(
  overrides: Partial<LocatedQuestion> = {},
): LocatedQuestion {
  return {
    path: 'content/questions/rw/transitions/01.yaml',
    section: 'RW',
    subskill: 'Transitions',
    id: 'trn-001',
    difficulty: 'easy',
    topic: 'cork',
    passage: `${createWords(50)}. ______ the oak regrows.`,
    stem: 'Which choice completes the text with the most logical transition?',
    choices: createChoices(['However,', 'Thus,', 'Also,', 'Next,']),
    rationale: createWords(40),
    ...overrides,
  };
}

export function createMathQuestion(
  overrides: Partial<LocatedQuestion> = {},
): LocatedQuestion {
  return {
    path: 'content/questions/math/linear-functions/01.yaml',
    section: 'MATH',
    subskill: 'Linear functions',
    id: 'lin-001',
    difficulty: 'easy',
    topic: 'find an input',
    stem: 'If \\(3x + 5 = 20\\), what is the value of \\(x\\)?',
    choices: overrides.answers
      ? undefined
      : createChoices(['5', '8', '15', '45']),
    check: '3*answer + 5 == 20',
    rationale: createWords(40),
    ...overrides,
  };
}

export function createQuestions(
  count: number,
  createQuestion: (index: number) => LocatedQuestion,
): LocatedQuestion[] {
  return Array.from({ length: count }, (_, index) => ({
    ...createQuestion(index),
    id: `question-${index}`,
  }));
}

/** Has the blueprint's minimum counts and shares, with random key letters. */
export function createBlueprintBank(): LocatedQuestion[] {
  const random = createSeededRandom(7);
  return SUBSKILLS.flatMap((subskill, subskillIndex) =>
    Array.from({ length: MIN_QUESTION_COUNTS[subskill] }, (_, index) => {
      const id = `skill${subskillIndex}-${index}`;
      const difficulty = (['hard', 'medium', 'easy'] as const)[index % 3];
      const choices = createChoices(
        ['1', '2', '3', '4'],
        Math.floor(random() * 4),
      );
      const text = createWords(
        MEDIAN_PASSAGE_WORD_COUNTS[subskill] ?? 10,
        random()
          .toString(36)
          .replace(/[^a-z]/g, ''),
      );
      if (getSubskillSection(subskill) === 'RW') {
        return createReadingQuestion({
          id,
          subskill,
          difficulty,
          choices,
          topic: id,
          passage: text,
        });
      }
      return createMathQuestion({
        id,
        subskill,
        difficulty,
        topic: `${subskill} ${Math.floor(index / 4)}`,
        stem: text,
        context: index % 10 < 3,
        figure:
          index % 5 === 0
            ? createFigure({
                kind: 'table',
                columns: ['x', 'y'],
                rows: [[1, 2]],
              })
            : undefined,
        ...(index % 4 === 1 ? { answers: ['5'] } : { choices }),
      });
    }),
  );
}
