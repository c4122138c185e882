import { computeMastery, selectWeakDomains } from './mastery';

test('mastery is unrated below 5 answers', () => {
  expect(computeMastery([1, 1, 1, 1])).toBeNull();
});

test('mastery is weighted correct over weighted total', () => {
  expect(computeMastery([1.5, 1.5, -1, -1, -1])).toBe(0.5);
});

test('the weak domains are the two lowest', () => {
  const recent = {
    Algebra: [1, 1, 1, 1, -1],
    'Advanced Math': [1, 1, 1, 1, 1],
    'Expression of Ideas': [1, -1, -1, -1, -1],
  };
  expect(selectWeakDomains(recent).map(entry => entry.domain)).toEqual([
    'Expression of Ideas',
    'Algebra',
  ]);
});

test('with one rated domain, the least practised fills the list', () => {
  expect(
    selectWeakDomains({
      Algebra: [1, 1, 1, 1, 1],
      'Craft and Structure': [-1],
    }),
  ).toEqual([
    { domain: 'Algebra', mastery: 1 },
    { domain: 'Information and Ideas', mastery: null },
  ]);
});
