import type { Figure } from './figureSchema';
import type { Difficulty, Domain, Section, Subskill } from './taxonomy';

/** Every text field is in source markup; see docs/writing-questions.md. */
export interface Question {
  id: string;
  section: Section;
  domain: Domain;
  subskill: Subskill;
  difficulty: Difficulty;
  passage?: string;
  stem: string;
  figure?: Figure;
  format: 'mcq' | 'spr';
  choices?: string[];
  /** Parallels `choices` when the choices are tables or graphs. */
  choiceFigures?: Figure[];
  /** Parallels `choices`. The entry of the key is empty. */
  choiceRationales?: string[];
  /** `A` to `D`, or the first of `acceptedAnswers`. */
  correctAnswer: string;
  acceptedAnswers: string[];
  rationale: string;
  moduleForms: string[];
}

export type Route = 'easy' | 'hard';

export interface ModuleForm {
  id: string;
  section: Section;
  stage: 1 | 2;
  route: Route | 'none';
  questionIds: string[];
  timeLimitSec: number;
}

export interface Flashcard {
  id: string;
  domain: Domain;
  front: string;
  back: string;
}

/** The shape of src/assets/bank/content.json. */
export interface BankContent {
  questions: Question[];
  forms: ModuleForm[];
  flashcards: Flashcard[];
}

/** The shape of src/assets/bank/manifest.json, which is readable before unlock. */
export interface BankManifest {
  questionCount: number;
  flashcardCount: number;
  fullTestCount: number;
}
