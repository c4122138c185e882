import fc from 'fast-check';
import { splitSentences } from './sentences';

test.each([
  ['each terminator', ['It rained. ', 'Why? ', 'Look! ', 'Done.']],
  ['titles', ['Dr. Lee met Mrs. Ito on Mt. Hood. ', 'They left.']],
  ['initials', ['W. E. B. Du Bois wrote it. ', 'He was 35.']],
  ['an initialism inside a sentence', ['The U.S. Senate met.']],
  [
    'an initialism at the end',
    ['She moved to the U.S. ', 'The trip was long.'],
  ],
  ['a final letter', ['It lacks vitamin C. ', 'This matters.']],
  ['decimals', ['It weighs 3.5 kg. ', '2.5 kg is typical.']],
  ['a species name', ['They grew E. coli overnight.']],
  ['a closing quote', ['She said, “Go.” ', '“Why?” he asked.']],
  ['a closing parenthesis', ['(It was late.) ', 'We left.']],
  [
    'a numbered work',
    ['Symphony No. 5 is loud. ', 'She said no. ', 'Few agreed.'],
  ],
  ['a citation', ['Ruiz et al. (2019) disagree.']],
  ['a leading blank', ['It died. ', '______ the oak regrew.']],
  ['a spaced ellipsis', ['It was . . . strange.']],
])('splitSentences handles %s', (_name, sentences) => {
  expect(splitSentences(sentences.join(''))).toEqual(sentences);
});

test('the sentences are non-empty and concatenate to the input', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'B', '. ', '?', '”', ' ', 'Dr', '3'),
  });
  fc.assert(
    fc.property(text, input => {
      const sentences = splitSentences(input);
      expect(sentences.join('')).toBe(input);
      expect(sentences).not.toContain('');
    }),
    { seed: 1 },
  );
});
