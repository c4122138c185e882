import {
  DIFFICULTIES,
  SECTIONS,
  SUBSKILLS,
  type Difficulty,
} from '../../../../src/domain/bank/taxonomy';
import {
  getDifficultyShareRange,
  SECTION_HARD_SHARE_RANGE,
  type Range,
} from '../../blueprint';
import type { LocatedQuestion } from '../../loadContent';
import {
  getGroupLocation,
  selectGroup,
  type BankQuestions,
} from '../locatedBank';
import { findShareViolations, locateMessages, type BankRule } from '../rule';
import { computeShare } from '../shares';

function findDifficultyViolations(
  questions: LocatedQuestion[],
  difficulty: Difficulty,
  range: Range,
): string[] {
  return findShareViolations(
    difficulty,
    computeShare(questions, question => question.difficulty === difficulty),
    range,
  );
}

export const difficultyShares: BankRule<BankQuestions> = {
  name: 'difficulty-shares',
  findViolations: ({ questions }) => [
    ...SUBSKILLS.flatMap(subskill => {
      const group = selectGroup(questions, subskill);
      const range = getDifficultyShareRange(group.length);
      return locateMessages(
        getGroupLocation(subskill),
        DIFFICULTIES.flatMap(difficulty =>
          findDifficultyViolations(group, difficulty, range),
        ),
      );
    }),
    ...SECTIONS.flatMap(section =>
      locateMessages(
        getGroupLocation(section),
        findDifficultyViolations(
          selectGroup(questions, section),
          'hard',
          SECTION_HARD_SHARE_RANGE,
        ),
      ),
    ),
  ],
};
