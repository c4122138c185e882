import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getZonedTimeMs,
} from './calendar';

test.each([
  ['2027-03-01T04:59:00Z', 'America/New_York', '2027-02-28'],
  ['2027-03-01T05:00:00Z', 'America/New_York', '2027-03-01'],
  ['2027-03-01T15:00:00Z', 'Asia/Tokyo', '2027-03-02'],
])('%s in %s falls on %s', (time, timeZone, date) => {
  expect(getLocalDate(Date.parse(time), timeZone)).toBe(date);
});

test.each([
  ['2027-03-13', '2027-03-13T23:00:00.000Z'],
  ['2027-03-14', '2027-03-14T22:00:00.000Z'],
  ['2027-11-07', '2027-11-07T23:00:00.000Z'],
])('18:00 in New York on %s is %s', (date, time) => {
  expect(
    new Date(getZonedTimeMs(date, 18 * 60, 'America/New_York')).toISOString(),
  ).toBe(time);
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('a daylight saving change does not alter a day count', () => {
  expect(countDaysBetween('2027-03-01', '2027-03-31')).toBe(30);
});
