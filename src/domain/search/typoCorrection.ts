import Fuse from 'fuse.js';

const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,30}$/;
const CORRECTION_PATTERN = /^[a-z]+$/;

/**
 * One typo changes a word's length by at most 1, leaves either its first or its
 * last part intact, and introduces at most one letter that the word lacks.
 */
function prefilterVocabulary(
  word: string,
  vocabulary: readonly string[],
): string[] {
  const middleIndex = Math.floor(word.length / 2);
  const prefix = word.slice(0, middleIndex);
  const suffix = word.slice(middleIndex + 1);
  const letters = [...word];
  const minLength = word.length - 1;
  const maxLength = word.length + 1;
  return vocabulary.filter(
    candidate =>
      candidate.length >= minLength &&
      candidate.length <= maxLength &&
      (candidate.startsWith(prefix) || candidate.endsWith(suffix)) &&
      CORRECTION_PATTERN.test(candidate) &&
      letters.filter(letter => !candidate.includes(letter)).length <= 1,
  );
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Returns the word of `vocabulary` that is one typo from `word`, or null. */
export function correctTypo(
  word: string,
  vocabulary: readonly string[],
): string | null {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) {
    return null;
  }
  // With these options a score is the edit count divided by the word's length.
  const options = {
    includeScore: true,
    ignoreLocation: true,
    ignoreFieldNorm: true,
    threshold: 2 / word.length,
  };
  const matches = new Fuse(
    prefilterVocabulary(word, vocabulary),
    options,
  ).search(word);
  // Fuse counts two swapped letters as two edits.
  const swapped = matches.find(
    ({ item }) => sortLetters(item) === sortLetters(word),
  );
  return (
    (
      swapped ??
      matches.find(({ score = 1 }) => Math.round(score * word.length) <= 1)
    )?.item ?? null
  );
}
