import { DOMAINS } from '../bank/taxonomy';
import { createSeededRandom } from '../random';
import { drawQuestions } from './drillSelection';

const QUESTIONS = [
  { id: 'seen', domain: 'Algebra', moduleForms: [] },
  { id: 'revealed', domain: 'Algebra', moduleForms: [] },
  { id: 'inForm', domain: 'Algebra', moduleForms: ['math-m1-1'] },
  { id: 'outsideForms', domain: 'Algebra', moduleForms: [] },
];
const PROGRESS = {
  statuses: { seen: 'correct' },
  revealedQuestions: { revealed: 0 },
  bookmarks: {},
};

function drawIds(count) {
  return drawQuestions(QUESTIONS, count, PROGRESS, createSeededRandom(1))
    .map(question => question.id)
    .sort();
}

test('unseen questions outside the forms are drawn first', () => {
  expect(drawIds(1)).toEqual(['outsideForms']);
});

test('seen and revealed questions are drawn last', () => {
  expect(drawIds(2)).toEqual(['inForm', 'outsideForms']);
});

test('a count above the candidate count draws each question once', () => {
  expect(drawIds(10)).toHaveLength(4);
});

test('ten questions cover all eight domains', () => {
  const questions = DOMAINS.flatMap(domain =>
    [1, 2, 3, 4, 5].map(number => ({
      id: domain + number,
      domain,
      moduleForms: [],
    })),
  );
  const drawn = drawQuestions(questions, 10, PROGRESS, createSeededRandom(2));
  expect(new Set(drawn.map(question => question.domain)).size).toBe(8);
});
