import { MATH_SHARE_RANGES } from '../../blueprint';
import {
  getGroupLocation,
  selectGroup,
  type BankQuestions,
} from '../locatedBank';
import { computeMathShares } from '../measurements';
import { findShareViolations, locateMessages, type BankRule } from '../rule';

export const mathShares: BankRule<BankQuestions> = {
  name: 'math-shares',
  findViolations({ questions }) {
    const shares = computeMathShares(selectGroup(questions, 'MATH'));
    return locateMessages(
      getGroupLocation('MATH'),
      (['numericEntry', 'context', 'figure'] as const).flatMap(name =>
        findShareViolations(name, shares[name], MATH_SHARE_RANGES[name]),
      ),
    );
  },
};
