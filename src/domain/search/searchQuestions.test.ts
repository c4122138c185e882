import fc from 'fast-check';
import { createMathTable } from '../bank/mathLayout';
import { buildSearchIndex } from './searchIndex';
import { searchQuestions } from './searchQuestions';
import { createSnippet } from './snippet';

const MATH = createMathTable([]);
const STEM = 'Which choice completes the text?';
const QUESTIONS = [
  {
    id: 'long',
    passage: `${'Filler words open this passage. '.repeat(30)}It ends with a *glacier*.`,
    stem: STEM,
  },
  {
    id: 'accented',
    passage: 'Sepúlveda’s café sold 1,200 rolls amid poverty.',
    stem: STEM,
  },
  {
    id: 'story',
    passage:
      'The following text is from a short story.\nThe whale would not receive visitors.',
    stem: STEM,
  },
];
const INDEX = buildSearchIndex(QUESTIONS, MATH);

function searchIds(query) {
  return searchQuestions(QUESTIONS, query, INDEX).questions.map(
    question => question.id,
  );
}

test.each([
  ['a word at the end of a long passage', 'glacier', ['long']],
  ['a word in the stem', 'completes', ['long', 'accented', 'story']],
  ['words in any order and case', ' GLACIER  filler ', ['long']],
  ['the start of a word', 'glac', ['long']],
  ['a word without its accents', 'cafe', ['accented']],
  ['a straight apostrophe for a curly one', "sepulveda's", ['accented']],
  ['a number without its separator', '1200', ['accented']],
  ['a wrong letter', 'glacoer', ['long']],
  ['a missing letter', 'glcier', ['long']],
  ['an extra letter', 'whaale', ['story']],
  ['swapped letters', 'recieve', ['story']],
])('search finds %s', (_, query, ids) => {
  expect(searchIds(query)).toEqual(ids);
});

test.each([
  'xqzvw',
  'qwerty',
  'glacier whale',
  '(',
  '\\',
  '.*',
  'glacier '.repeat(625),
])('query %# matches nothing, neither throwing nor stalling', query => {
  expect(searchIds(query)).toEqual([]);
});

test('an empty query matches everything', () => {
  expect(searchIds('  ')).toHaveLength(3);
});

test('any string gives a subset of the questions', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      query => searchIds(query).length <= QUESTIONS.length,
    ),
    { seed: 1 },
  );
});

describe('createSnippet', () => {
  test('skips an opening that many passages share', () => {
    expect(createSnippet(QUESTIONS[2], [], MATH)[0].text).toMatch(/^The whale/);
  });

  test('marks a match that is late in the passage', () => {
    expect(
      createSnippet(QUESTIONS[0], ['glacier'], MATH).filter(
        segment => segment.isMatch,
      ),
    ).toEqual([{ text: 'glacier.', isMatch: true }]);
  });
});
