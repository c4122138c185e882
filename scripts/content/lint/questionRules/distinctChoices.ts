import { parseChoiceValue } from '../../check/choiceValue';
import { areValuesEquivalent } from '../../check/equivalence';
import { listPairs } from '../../collections';
import type { LocatedQuestion } from '../../loadContent';
import { getChoiceName } from '../fields';
import type { Rule } from '../rule';

export const distinctChoices: Rule<LocatedQuestion> = {
  name: 'distinct-choices',
  findViolations({ section, choices = [] }) {
    const entries = choices.map((choice, index) => ({
      name: getChoiceName(index),
      content:
        choice.text?.replace(/\s+/g, ' ') ??
        JSON.stringify({ ...choice.figure, description: undefined }),
      value: section === 'MATH' ? parseChoiceValue(choice).value : undefined,
    }));
    return listPairs(entries).flatMap(([first, second]) => {
      if (first.content === second.content) {
        return [`${first.name} and ${second.name} are identical`];
      }
      return first.value &&
        second.value &&
        areValuesEquivalent(first.value, second.value)
        ? [`${first.name} and ${second.name} are equal in value`]
        : [];
    });
  },
};
