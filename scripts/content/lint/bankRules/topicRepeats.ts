import { groupItems } from '../../../../src/domain/collections';
import { MAX_TOPIC_USE_COUNTS } from '../../blueprint';
import type { BankQuestions } from '../locatedBank';
import { locateMessages, type BankRule } from '../rule';
import { normalizePhrase } from '../text';

export const topicRepeats: BankRule<BankQuestions> = {
  name: 'topic-repeats',
  findViolations: ({ questions }) =>
    [
      ...groupItems(
        questions,
        ({ section, topic }) => `${section} ${normalizePhrase(topic)}`,
      ).values(),
    ].flatMap(group =>
      group
        .filter(({ section }, index) => index >= MAX_TOPIC_USE_COUNTS[section])
        .flatMap(question =>
          locateMessages(question, [
            `topic "${question.topic}" is used by ${group.map(({ id }) => id).join(', ')}; the maximum is ${MAX_TOPIC_USE_COUNTS[question.section]}`,
          ]),
        ),
    ),
};
