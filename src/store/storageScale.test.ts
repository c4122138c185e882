import { createFakeClock } from '../../dev/clock.fake';
import { generateHistory, SCALE_PROFILES } from '../../dev/sampleHistories';
import { createTestPhone } from '../../dev/testing/storeHarness';
import { sumValues } from '../domain/collections';

test('100,000 answers fit a storage that refuses values over 1 MB', async () => {
  const clock = createFakeClock(
    () => Date.parse('2027-03-01T15:00:00Z'),
    'America/New_York',
  );
  const entries = await generateHistory(
    SCALE_PROFILES.hundredThousandAnswers,
    clock,
  );
  const { activity, damagedKeys } = (
    await createTestPhone({ entries }).launchApp()
  ).getState();
  const days = Object.values(activity).flatMap(Object.values);
  expect(
    sumValues(days.map(day => day.questionsAnswered)),
  ).toBeGreaterThanOrEqual(100_000);
  expect(
    Math.max(...[...entries.values()].map(value => value.length)),
  ).toBeLessThan(250_000);
  expect(damagedKeys).toEqual([]);
}, 600_000);
