import { groupIntoWords, isTextRun, mergeShortWords } from './inlineRuns';

const MATH_RUN = { kind: 'glyphs', chunk: {} };

function createTextRun(text) {
  return { kind: 'text', text, styles: [], isMath: false };
}

function listMergedWords(runs) {
  return mergeShortWords(groupIntoWords(runs)).map(word =>
    word
      .map(run => (isTextRun(run) ? run.text : '#'))
      .join('')
      .replaceAll('\u00a0', '_'),
  );
}

describe('mergeShortWords', () => {
  test('joins words up to 12 characters with breaking spaces', () => {
    expect(
      listMergedWords([createTextRun('So it is the hypotenuse of a side')]),
    ).toEqual(['So it is_', 'the_', 'hypotenuse_', 'of a side']);
  });

  test('joins nothing to drawn math', () => {
    expect(
      listMergedWords([createTextRun('a '), MATH_RUN, createTextRun(', b')]),
    ).toEqual(['a_', '#,_', 'b']);
  });
});
