import { findSolveViolations } from '../../solves/solveRecord';
import type { LocatedBank } from '../locatedBank';
import { locateMessages, type BankRule } from '../rule';

export const currentSolves: BankRule<
  Pick<LocatedBank, 'questions' | 'solveRecords'>
> = {
  name: 'blind-solve',
  findViolations: ({ questions, solveRecords }) =>
    questions.flatMap(question =>
      locateMessages(
        question,
        findSolveViolations(question, solveRecords.get(question.id)),
      ),
    ),
};
