import type { Section, Subskill } from '../../../src/domain/bank/taxonomy';
import type { Flashcard, ModuleForm } from '../../../src/domain/bank/types';
import { CONTENT_DIRECTORY, type LocatedQuestion } from '../loadContent';
import type { SolveRecord } from '../solves/solveRecord';
import type { FindingLocation } from './rule';

export type LocatedFlashcard = Flashcard & FindingLocation;
export type LocatedForm = ModuleForm & FindingLocation;

export interface LocatedBank {
  questions: LocatedQuestion[];
  flashcards: LocatedFlashcard[];
  forms: LocatedForm[];
  solveRecords: Map<string, SolveRecord>;
}

export type BankQuestions = Pick<LocatedBank, 'questions'>;

/** The location of a finding about a whole section or subskill. */
export function getGroupLocation(group: Section | Subskill): FindingLocation {
  return { path: CONTENT_DIRECTORY, id: group };
}

export function selectGroup(
  questions: readonly LocatedQuestion[],
  group: Section | Subskill,
): LocatedQuestion[] {
  return questions.filter(
    ({ section, subskill }) => section === group || subskill === group,
  );
}
