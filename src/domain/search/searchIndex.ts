import type { MathTable } from '../bank/mathLayout';
import { getPlainText } from '../bank/spokenText';
import type { Question } from '../bank/types';

/** Built with the bank, so that the first search has nothing to prepare. */
export interface SearchIndex {
  /** The normalized words of each question's passage and stem, each preceded by a space. */
  textsById: Record<string, string>;
  /** The distinct alphabetic words, for correcting typos. */
  vocabulary: string[];
}

/** Lowercases `text`, removes accents and apostrophes, and splits it at everything but letters and digits. */
export function splitSearchWords(text: string): string[] {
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
    words
      .filter(word => /^[a-z]{3,}$/.test(word))
      .forEach(word => vocabulary.add(word));
  }
  return { textsById, vocabulary: [...vocabulary].sort() };
}
