import { groupItems } from '../../../../src/domain/collections';
import type { ResolvedForm } from '../../forms/resolvedForm';
import type { Rule } from '../rule';
import { normalizePhrase } from '../text';

export const formTopics: Rule<ResolvedForm> = {
  name: 'form-topics',
  findViolations: ({ questions }) =>
    [...groupItems(questions, question => normalizePhrase(question.topic))]
      .filter(([, group]) => group.length > 1)
      .map(
        ([topic, group]) =>
          `topic "${topic}" repeats in ${group.map(({ id }) => id).join(', ')}`,
      ),
};
