import { SECTIONS } from '../../../../src/domain/bank/taxonomy';
import { groupItems } from '../../../../src/domain/collections';
import { MAX_NEAR_DUPLICATE_SHARES } from '../../blueprint';
import { selectGroup, type BankQuestions } from '../locatedBank';
import { locateMessages, type BankRule } from '../rule';
import { formatShare } from '../shares';
import {
  computeNearDuplicateShare,
  findNearDuplicatePairs,
} from '../similarity';

export const nearDuplicates: BankRule<BankQuestions> = {
  name: 'near-duplicates',
  findViolations: ({ questions }) =>
    SECTIONS.flatMap(section => {
      const group = selectGroup(questions, section);
      const pairs = findNearDuplicatePairs(group);
      const share = computeNearDuplicateShare(pairs, group.length);
      if (share <= MAX_NEAR_DUPLICATE_SHARES[section]) {
        return [];
      }
      return [...groupItems(pairs, pair => pair.question)].flatMap(
        ([question, matches]) =>
          locateMessages(question, [
            `similar to ${matches.map(({ original, similarity }) => `${original.id} (${similarity.toFixed(2)})`).join(', ')}; ` +
              `${formatShare(share, 1)} of ${section} has a near-duplicate and the maximum is ${formatShare(MAX_NEAR_DUPLICATE_SHARES[section])}`,
          ]),
      );
    }),
};
