import {
  computeBestStreak,
  computeCurrentStreak,
  setDailyActivity,
} from './activity';

const LOG = [
  '2027-02-10',
  '2027-02-11',
  '2027-02-12',
  '2027-02-13',
  '2027-02-27',
  '2027-02-28',
  '2027-03-01',
].reduce(
  (log, date) =>
    setDailyActivity(log, date, { questionsAnswered: 1, goal: 20 }),
  {},
);

test.each([
  ['counts consecutive dates across months', '2027-03-01', 3],
  ['lasts through the next day', '2027-03-02', 3],
  ['resets after a missed date', '2027-03-03', 0],
])('the streak %s', (_, today, streak) => {
  expect(computeCurrentStreak(LOG, today)).toBe(streak);
});

test('the best streak is the longest run', () => {
  expect(computeBestStreak(LOG)).toBe(4);
});
