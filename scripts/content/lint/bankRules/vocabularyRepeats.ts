import { groupItems } from '../../../../src/domain/collections';
import type { LocatedQuestion } from '../../loadContent';
import { selectGroup, type BankQuestions } from '../locatedBank';
import { locateMessages, type BankRule } from '../rule';
import { normalizePhrase } from '../text';

const MAX_USE_COUNT = 2;
const MAX_REPEAT_SHARE = 0.05;

function getKeyWord({ choices }: LocatedQuestion): string {
  return normalizePhrase(
    choices?.find(choice => choice.correct)?.text ?? '',
  ).replace(/^an? /, '');
}

export const vocabularyRepeats: BankRule<BankQuestions> = {
  name: 'vocabulary-repeats',
  findViolations({ questions }) {
    const vocabularyQuestions = selectGroup(questions, 'Words in Context');
    const groups = groupItems(vocabularyQuestions, getKeyWord);
    const repeatShare =
      (vocabularyQuestions.length - groups.size) / vocabularyQuestions.length;
    const allowedUseCount = repeatShare > MAX_REPEAT_SHARE ? 1 : MAX_USE_COUNT;
    return [...groups].flatMap(([word, group]) =>
      group
        .slice(allowedUseCount)
        .flatMap(question =>
          locateMessages(question, [
            `"${word}" is the key of ${group.map(({ id }) => id).join(', ')}`,
          ]),
        ),
    );
  },
};
