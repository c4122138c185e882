import { screen } from '@testing-library/react-native';
import {
  pressControl,
  readStoredRecord,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createTestPhone } from '../../../dev/testing/storeHarness';

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = createTestPhone({ startTime: '2027-03-10T15:00:00Z' });
  await renderApp(phone);
});

test('stores the test date, the daily goal and the target', async () => {
  await pressControl('27');
  await pressControl('Continue');
  await pressControl('Increase daily goal');
  await pressControl('Continue');
  await pressControl('Decrease target score');
  await pressControl('Start studying');
  expect(readStoredRecord(phone, 'settings')).toMatchObject({
    onboarded: true,
    testDate: '2027-03-27',
    dailyGoal: 21,
    targetScore: 1190,
  });
});

test.each([
  ['10', true],
  ['11', false],
])('on March 10, day %s has isDisabled = %s', (day, isDisabled) => {
  expect(
    screen.getByRole('button', { name: day, disabled: isDisabled }),
  ).toBeOnTheScreen();
});

test('the daily goal stops at 5', async () => {
  await pressControl('Not sure yet');
  await pressControl('10', 'radio');
  for (let pressCount = 0; pressCount < 8; pressCount += 1) {
    await pressControl('Decrease daily goal');
  }
  expect(readStoredRecord(phone, 'settings').dailyGoal).toBe(5);
});
