import {
  DIFFICULTIES,
  getSubskillDomain,
  getSubskills,
  SUBSKILLS,
  type Section,
} from '../../../src/domain/bank/taxonomy';
import type { FormRoute } from '../blueprint';
import type { LocatedQuestion } from '../loadContent';

/** A form with its questions in place of their ids. */
export interface ResolvedForm {
  section: Section;
  route: FormRoute;
  questions: LocatedQuestion[];
}

export const INTERLEAVED_SUBSKILLS = getSubskills(
  'Standard English Conventions',
);

/** Difficulty ascends within a block: a subskill, both Conventions subskills, or all of Math. */
function getBlockIndex({ section, subskill }: LocatedQuestion): number {
  const blockSubskills = INTERLEAVED_SUBSKILLS.includes(subskill)
    ? INTERLEAVED_SUBSKILLS
    : [subskill];
  return section === 'MATH'
    ? 0
    : SUBSKILLS.findIndex(other => blockSubskills.includes(other));
}

export function compareFormOrder(
  first: LocatedQuestion,
  second: LocatedQuestion,
): number {
  return (
    getBlockIndex(first) - getBlockIndex(second) ||
    DIFFICULTIES.indexOf(first.difficulty) -
      DIFFICULTIES.indexOf(second.difficulty)
  );
}

export function listFormDomains({ questions }: ResolvedForm) {
  return questions.map(question => getSubskillDomain(question.subskill));
}
