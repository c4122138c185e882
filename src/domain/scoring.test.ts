import { computeSectionScore, selectRoute } from './scoring';

test.each([
  ['RW', 17, 'easy'],
  ['RW', 18, 'hard'],
  ['MATH', 14, 'easy'],
  ['MATH', 15, 'hard'],
])(
  '%s with %i correct in Module 1 takes the %s route',
  (section, count, route) => {
    expect(selectRoute(section, count)).toBe(route);
  },
);

test('acceptance check 4: the easy route with everything correct scores 620', () => {
  expect(
    computeSectionScore({
      section: 'RW',
      route: 'easy',
      module1CorrectCount: 27,
      module2CorrectCount: 27,
    }),
  ).toBe(620);
});

test.each([
  ['RW', 'hard', 27, 27, 800],
  ['MATH', 'hard', 22, 22, 800],
  ['MATH', 'easy', 22, 22, 620],
  ['RW', 'easy', 0, 0, 200],
  ['RW', 'hard', 21, 21, 670],
  ['MATH', 'hard', 18, 15, 640],
  ['RW', 'easy', 10, 20, 430],
])(
  '%s on the %s route with %i and %i correct scores %i',
  (section, route, module1CorrectCount, module2CorrectCount, score) => {
    expect(
      computeSectionScore({
        section,
        route,
        module1CorrectCount,
        module2CorrectCount,
      }),
    ).toBe(score);
  },
);

test('a raw score of 305 rounds half up', () => {
  expect(
    computeSectionScore({
      section: 'MATH',
      route: 'easy',
      module1CorrectCount: 5,
      module2CorrectCount: 6,
    }),
  ).toBe(310);
});
