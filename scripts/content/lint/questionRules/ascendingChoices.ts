import { evaluateConstant, parseChoiceValue } from '../../check/choiceValue';
import { listAdjacentPairs } from '../../collections';
import type { LocatedQuestion } from '../../loadContent';
import { selectMessages, type Rule } from '../rule';

export const ascendingChoices: Rule<LocatedQuestion> = {
  name: 'ascending-choices',
  findViolations({ section, choices = [] }) {
    const numbers = choices.flatMap(({ text }) => {
      const { value } = section === 'MATH' ? parseChoiceValue({ text }) : {};
      return (value && evaluateConstant(value)) ?? [];
    });
    return selectMessages([
      [
        numbers.length === choices.length &&
          listAdjacentPairs(numbers).some(
            ([value, nextValue]) => value > nextValue,
          ),
        `numeric choices do not ascend: ${numbers.map(value => Number(value.toPrecision(6))).join(', ')}`,
      ],
    ]);
  },
};
