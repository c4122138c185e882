import { parseChoiceValue } from '../../check/choiceValue';
import type { LocatedQuestion } from '../../loadContent';
import { getChoiceName } from '../fields';
import { selectMessages, type Rule } from '../rule';

export const parsableChoices: Rule<LocatedQuestion> = {
  name: 'choice-value',
  findViolations: ({ section, choices = [] }) =>
    section === 'MATH'
      ? selectMessages(
          choices.map((choice, index) => {
            const { error } = parseChoiceValue(choice);
            return [
              error !== undefined,
              `${getChoiceName(index)} cannot be evaluated (${error}); give it a value in mathjs syntax`,
            ];
          }),
        )
      : [],
};
