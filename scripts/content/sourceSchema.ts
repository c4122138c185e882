import { z } from 'zod';
import { figureSchema } from '../../src/domain/bank/figureSchema';
import {
  DIFFICULTIES,
  DOMAINS,
  SECTIONS,
  SUBSKILLS,
} from '../../src/domain/bank/taxonomy';
import { FORM_ROUTES } from './blueprint';

const text = z.string().trim().min(1);
const textOrNumber = z.union([text, z.number().transform(String)]);
const contentId = z.string().regex(/^[a-z][a-z0-9]*(-[a-z0-9]+)+$/);

const choiceSchema = z
  .strictObject({
    text: textOrNumber.optional(),
    figure: figureSchema.optional(),
    /** A mathjs expression that replaces the value parsed from `text`. */
    value: textOrNumber.optional(),
    correct: z.literal(true).optional(),
    mistake: text.optional(),
  })
  .refine(
    choice => (choice.text === undefined) !== (choice.figure === undefined),
    'a choice requires exactly one of text and figure',
  )
  .refine(
    choice => (choice.correct === undefined) !== (choice.mistake === undefined),
    'a choice requires exactly one of correct and mistake',
  );

export const sourceQuestionSchema = z
  .strictObject({
    id: contentId,
    difficulty: z.enum(DIFFICULTIES),
    topic: text,
    context: z.boolean().optional(),
    figure: figureSchema.optional(),
    passage: text.optional(),
    stem: text,
    choices: z.array(choiceSchema).length(4).optional(),
    answers: z.array(textOrNumber).min(1).optional(),
    check: text.optional(),
    rationale: text,
  })
  .refine(
    question =>
      (question.choices === undefined) !== (question.answers === undefined),
    'a question requires exactly one of choices and answers',
  )
  .refine(
    question =>
      question.choices === undefined ||
      question.choices.filter(choice => choice.correct).length === 1,
    'choices requires exactly one entry with correct: true',
  );

export const questionFileSchema = z.strictObject({
  subskill: z.enum(SUBSKILLS),
  questions: z.array(sourceQuestionSchema),
});

export const flashcardFileSchema = z.strictObject({
  domain: z.enum(DOMAINS),
  flashcards: z.array(
    z.strictObject({ id: contentId, front: text, back: text }),
  ),
});

export const formFileSchema = z.strictObject({
  section: z.enum(SECTIONS),
  forms: z.array(
    z.strictObject({
      id: contentId,
      route: z.enum(FORM_ROUTES),
      questionIds: z.array(contentId),
    }),
  ),
});

export type SourceQuestion = z.output<typeof sourceQuestionSchema>;
export type SourceChoice = z.output<typeof choiceSchema>;
