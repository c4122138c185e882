import type {
  Difficulty,
  Domain,
  Section,
  Subskill,
} from '../../src/domain/bank/taxonomy';
import type { ModuleForm } from '../../src/domain/bank/types';

/** Inclusive bounds. */
export type Range = readonly [minimum: number, maximum: number];

export const MIN_QUESTION_COUNTS: Record<Subskill, number> = {
  'Words in Context': 175,
  'Text Structure and Purpose': 85,
  'Cross-Text Connections': 45,
  'Central Ideas and Details': 75,
  'Command of Evidence: Textual': 75,
  'Command of Evidence: Quantitative': 65,
  Inferences: 75,
  Boundaries: 140,
  'Form, Structure, and Sense': 145,
  Transitions: 110,
  'Rhetorical Synthesis': 110,
  'Linear equations in one variable': 65,
  'Linear equations in two variables': 80,
  'Linear functions': 90,
  'Systems of linear equations': 80,
  'Linear inequalities': 55,
  'Equivalent expressions': 85,
  'Nonlinear equations and systems': 110,
  'Nonlinear functions': 155,
  'Ratios, rates, and units': 40,
  Percentages: 40,
  'One-variable data': 35,
  'Two-variable data': 30,
  Probability: 25,
  'Inference and margin of error': 15,
  'Evaluating statistical claims': 15,
  'Area and volume': 45,
  'Lines, angles, and triangles': 50,
  'Right triangles and trigonometry': 45,
  Circles: 40,
};

export const MEDIAN_PASSAGE_WORD_COUNTS: Partial<Record<Subskill, number>> = {
  'Words in Context': 51,
  'Text Structure and Purpose': 89,
  'Cross-Text Connections': 139,
  'Central Ideas and Details': 86,
  'Command of Evidence: Textual': 76,
  'Command of Evidence: Quantitative': 78,
  Inferences: 92,
  Boundaries: 46,
  'Form, Structure, and Sense': 44,
  Transitions: 54,
  'Rhetorical Synthesis': 79,
};

export const MEDIAN_PASSAGE_TOLERANCE = 0.15;

export const SECTION_HARD_SHARE_RANGE: Range = [0.33, 1];

/** Returns the allowed share of each difficulty in a subskill of `questionCount` questions. */
export function getDifficultyShareRange(questionCount: number): Range {
  return questionCount < 40 ? [0.2, 0.47] : [0.25, 0.42];
}

export const MAX_TOPIC_USE_COUNTS: Record<Section, number> = { RW: 1, MATH: 4 };
export const MAX_NEAR_DUPLICATE_SHARES: Record<Section, number> = {
  RW: 0,
  MATH: 0.05,
};

/** `group` is a file or a subskill. */
export const MAX_GUESSING_RATES = { group: 0.36, bank: 0.3 };

export const MIN_FLASHCARD_COUNTS: Record<Section, number> = {
  RW: 250,
  MATH: 150,
};

export const MATH_SHARE_RANGES = {
  numericEntry: [0.22, 0.28],
  context: [0.27, 1],
  figure: [0.2, 1],
} as const satisfies Record<string, Range>;

export type FormRoute = ModuleForm['route'];
export const FORM_ROUTES: readonly FormRoute[] = ['none', 'easy', 'hard'];
export const FORM_COUNT_PER_ROUTE = 8;
export const FORM_NUMERIC_ENTRY_RANGES: Record<Section, Range> = {
  RW: [0, 0],
  MATH: [5, 7],
};
/** The longest allowed run of one key letter, or of one Math domain. */
export const FORM_MAX_RUN_LENGTH = 4;

export const FORM_DOMAIN_RANGES: Record<Domain, Range> = {
  'Craft and Structure': [6, 9],
  'Information and Ideas': [7, 8],
  'Standard English Conventions': [5, 7],
  'Expression of Ideas': [4, 7],
  Algebra: [7, 8],
  'Advanced Math': [7, 8],
  'Problem-Solving and Data Analysis': [3, 4],
  'Geometry and Trigonometry': [3, 4],
};

export const FORM_DIFFICULTY_TOLERANCE = 2;
export const FORM_DIFFICULTY_COUNTS: Record<
  Section,
  Record<FormRoute, Record<Difficulty, number>>
> = {
  RW: {
    none: { easy: 7, medium: 14, hard: 6 },
    easy: { easy: 16, medium: 9, hard: 2 },
    hard: { easy: 2, medium: 7, hard: 18 },
  },
  MATH: {
    none: { easy: 7, medium: 9, hard: 6 },
    easy: { easy: 14, medium: 6, hard: 2 },
    hard: { easy: 2, medium: 6, hard: 14 },
  },
};

export function isInRange(value: number, [minimum, maximum]: Range): boolean {
  return value >= minimum && value <= maximum;
}
