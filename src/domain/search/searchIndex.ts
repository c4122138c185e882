import type { MathTable } from '../bank/mathLayout';
import { getPlainText } from '../bank/spokenText';
import type { Question } from '../bank/types';

/** Built with the bank, so that the first search has nothing to prepare. */
export interface SearchIndex {
  /** The normalized words of each question's passage and stem, each preceded by a space. */
  textsById: Record<string, string>;
  /** The distinct words in sorted order, for detecting and correcting typos. */
  vocabulary: string[];
}

/** Lowercases `text`, removes accents and apostrophes, and splits it at everything but letters and digits. */
export function splitSearchWords(text: string): string[] {
  // A snippet calls this for each token, and most tokens need no normalization.
  if (/^[A-Za-z]+$/.test(text)) {
    return [text.toLowerCase()];
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘ʻ]/g, '')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .split(/[^a-z0-9\u00df-\u024f\u0370-\u1fff\u3040-\ud7ff]+/)
    .filter(word => word !== '');
}

export function buildSearchIndex(
  questions: readonly Question[],
  math: MathTable,
): SearchIndex {
  const textsById: Record<string, string> = {};
  const vocabulary = new Set<string>();
  for (const { id, passage = '', stem } of questions) {
    const words = [
      ...new Set(splitSearchWords(getPlainText(`${passage}\n${stem}`, math))),
    ];
    textsById[id] = words.map(word => ` ${word}`).join('');
    words.forEach(word => vocabulary.add(word));
  }
  return { textsById, vocabulary: [...vocabulary].sort() };
}

/** Whether a word of the sorted `vocabulary` starts with `prefix`, by binary search. */
export function hasWordWithPrefix(
  vocabulary: readonly string[],
  prefix: string,
): boolean {
  let lowIndex = 0;
  let highIndex = vocabulary.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((vocabulary[middleIndex] ?? '') < prefix) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return vocabulary[lowIndex]?.startsWith(prefix) ?? false;
}
