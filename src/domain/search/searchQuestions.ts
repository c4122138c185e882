import type { Question } from '../bank/types';
import {
  hasWordWithPrefix,
  splitSearchWords,
  type SearchIndex,
} from './searchIndex';
import { correctTypo } from './typoCorrection';

export const MAX_QUERY_LENGTH = 200;

export interface SearchResult {
  questions: readonly Question[];
  /** The normalized query words, after correction. */
  words: string[];
  isCorrected: boolean;
}

/** Returns the questions in which every word of `query` begins a word of the passage or stem. */
export function searchQuestions(
  questions: readonly Question[],
  query: string,
  { textsById, vocabulary }: SearchIndex,
): SearchResult {
  const trimmedQuery = query.trim();
  if (trimmedQuery === '') {
    return { questions, words: [], isCorrected: false };
  }
  const typedWords =
    trimmedQuery.length > MAX_QUERY_LENGTH
      ? []
      : [...new Set(splitSearchWords(trimmedQuery))];
  const selectMatches = (candidates: readonly Question[], word: string) => {
    const wordStart = ` ${word}`;
    return candidates.filter(question =>
      textsById[question.id]?.includes(wordStart),
    );
  };

  let matches = typedWords.length === 0 ? [] : questions;
  const words: string[] = [];
  for (const typedWord of typedWords) {
    if (matches.length === 0) {
      break;
    }
    const word = hasWordWithPrefix(vocabulary, typedWord)
      ? typedWord
      : (correctTypo(typedWord, vocabulary) ?? typedWord);
    matches = selectMatches(matches, word);
    words.push(word);
  }
  return {
    questions: matches,
    words,
    isCorrected: words.some((word, index) => word !== typedWords[index]),
  };
}
