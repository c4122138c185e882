import { z } from 'zod';
import {
  CHOICE_LETTERS,
  DIFFICULTIES,
  SECTIONS,
  SUBSKILLS,
} from '../bank/taxonomy';
import { calculatorStateSchema } from '../calculator/calculatorState';
import { TIME_MULTIPLIERS } from '../settings';
import { timerSchema } from './timer';

export const SESSION_TYPES = [
  'fullTest',
  'module',
  'quick10',
  'domain',
  'custom',
  'weak',
  'review',
] as const;

export const scoresSchema = z.object({
  total: z.int(),
  RW: z.int(),
  MATH: z.int(),
});

/** A grade repeats the question's subskill and difficulty, so that it outlives the question. */
const gradeSchema = z.object({
  outcome: z.enum(['correct', 'incorrect', 'omitted']),
  subskill: z.enum(SUBSKILLS),
  difficulty: z.enum(DIFFICULTIES),
  sequence: z.int(),
});

/** A response exists from the moment its question is opened. */
const responseSchema = z.object({
  /** A choice letter or a numeric entry, possibly invalid. Empty when nothing is entered. */
  answer: z.string(),
  isAnswered: z.boolean(),
  firstAnswered: z
    .object({ timeMs: z.number(), date: z.iso.date() })
    .nullable(),
  marked: z.boolean(),
  crossedOutChoices: z.array(z.enum(CHOICE_LETTERS)),
  highlightedSentences: z.array(z.int()),
  timeSpentMs: z.number().min(0),
  grade: gradeSchema.nullable(),
});

const sessionModuleSchema = z
  .object({
    /** Null for a drill or a review. */
    form: z
      .object({
        id: z.string(),
        section: z.enum(SECTIONS),
        route: z.enum(['none', 'easy', 'hard']),
      })
      .nullable(),
    questionIds: z.array(z.string()).min(1),
    previouslySeenCount: z.int().min(0),
    /** Null when untimed. */
    timeLimitMs: z.number().positive().nullable(),
    startedAtMs: z.number(),
    submitted: z.boolean(),
    currentIndex: z.int().min(0),
    responses: z.record(z.string(), responseSchema),
    calculator: calculatorStateSchema.nullable(),
  })
  .refine(module => module.currentIndex < module.questionIds.length);

/**
 * A `sequence` numbers an event across all sessions. It orders history where
 * timestamps cannot, because the student can set the clock back.
 */
export const sessionSchema = z.object({
  id: z.string(),
  type: z.enum(SESSION_TYPES),
  title: z.string(),
  /** `betweenModules`: a module expired off screen, and the next stage waits for the student. */
  status: z.enum([
    'inProgress',
    'betweenModules',
    'onBreak',
    'completed',
    'abandoned',
  ]),
  timeMultiplier: z.literal(TIME_MULTIPLIERS),
  startSequence: z.int(),
  /** The last element is the current module. */
  modules: z.array(sessionModuleSchema).min(1),
  /** The countdown of the current module or of the break. */
  timer: timerSchema.nullable(),
  /** The start of the on-screen time not yet added to the current response. Null while off screen. */
  visibleSinceMs: z.number().nullable(),
  ending: z
    .object({ sequence: z.int(), timeMs: z.number(), date: z.iso.date() })
    .nullable(),
  scores: scoresSchema.nullable(),
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionType = Session['type'];
export type SessionModule = z.infer<typeof sessionModuleSchema>;
export type QuestionResponse = z.infer<typeof responseSchema>;
export type Grade = z.infer<typeof gradeSchema>;
