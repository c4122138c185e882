import { describeCountdown } from './countdown';

test.each([
  [null, 'Set a test date'],
  ['2027-03-31', '30 days to go'],
  ['2027-03-02', '1 day to go'],
  ['2027-03-01', 'Test day. You’ve got this'],
  ['2027-02-28', 'Test date passed — set a new one'],
])('the test date %s reads "%s"', (testDate, text) => {
  expect(describeCountdown(testDate, '2027-03-01')).toBe(text);
});
