import type { LocatedQuestion } from '../loadContent';
import { listLowercaseWords } from './text';

export interface NearDuplicatePair {
  question: LocatedQuestion;
  original: LocatedQuestion;
  similarity: number;
}

const GRAM_LENGTH = 5;
const MIN_SIMILARITY = 0.5;

function createGrams({ passage, stem }: LocatedQuestion): Set<string> {
  const words = listLowercaseWords(
    passage ?? stem.replace(/\d+((\.|,|\{,\})\d+)*/g, '0'),
  );
  return new Set(
    words
      .slice(GRAM_LENGTH - 1)
      .map((_, index) => words.slice(index, index + GRAM_LENGTH).join(' ')),
  );
}

/** Compares passages, or else stems with numbers masked, by the Jaccard index of their word 5-grams. */
export function findNearDuplicatePairs(
  questions: readonly LocatedQuestion[],
): NearDuplicatePair[] {
  const entries = questions.map(question => ({
    question,
    grams: createGrams(question),
  }));
  const invertedIndex = new Map<string, typeof entries>();
  return entries.flatMap(entry => {
    const sharedGramCounts = new Map<typeof entry, number>();
    for (const gram of entry.grams) {
      const postings = invertedIndex.get(gram) ?? [];
      postings.forEach(other =>
        sharedGramCounts.set(other, (sharedGramCounts.get(other) ?? 0) + 1),
      );
      postings.push(entry);
      invertedIndex.set(gram, postings);
    }
    return [...sharedGramCounts]
      .map(([other, sharedCount]) => ({
        question: entry.question,
        original: other.question,
        similarity:
          sharedCount / (entry.grams.size + other.grams.size - sharedCount),
      }))
      .filter(pair => pair.similarity >= MIN_SIMILARITY);
  });
}

/** Returns the share of `questionCount` questions that belong to one of `pairs`. */
export function computeNearDuplicateShare(
  pairs: readonly NearDuplicatePair[],
  questionCount: number,
): number {
  return (
    new Set(pairs.flatMap(pair => [pair.question, pair.original])).size /
    questionCount
  );
}
