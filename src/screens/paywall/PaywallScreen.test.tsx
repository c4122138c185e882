import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createTestPhone } from '../../../dev/testing/storeHarness';
import { LIFETIME_PURCHASE } from '../../../dev/services.fake';
import { DAY_MS } from '../../domain/calendar';
import { formatInteger } from '../../domain/format';
import { loadBank } from '../../services/bankLoader';

const NOT_COMPLETED = 'Purchase not completed. Try again.';
const ONBOARDING_TITLE = 'When is your test?';

beforeEach(() => jest.useFakeTimers());

async function renderPaywall(initialOutcome, initialPurchase = null) {
  const phone = createTestPhone({
    billingOptions: { initialOutcome, initialPurchase },
  });
  await renderApp(phone);
  return phone.services.billing;
}

test('shows the three plans at store prices, with the computed saving', async () => {
  await renderPaywall('succeed');
  expect(screen.getAllByRole('radio')).toHaveLength(3);
  ['$49.99', '$9.99', '$89.99', 'Save 58%'].forEach(text =>
    expect(screen.getByText(text)).toBeOnTheScreen(),
  );
});

test('states the number of questions in the bank', async () => {
  await renderPaywall('succeed');
  expect(
    screen.getByText(
      `${formatInteger((await loadBank()).questions.length)} questions, every choice explained`,
    ),
  ).toBeOnTheScreen();
});

test('a successful purchase opens Onboarding', async () => {
  await renderPaywall('succeed');
  await pressControl(/^Continue/);
  expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
});

test('a cancelled purchase stays on the Paywall silently', async () => {
  await renderPaywall('cancel');
  await pressControl(/^Continue/);
  expect(screen.getByRole('button', { name: /^Continue/ })).toBeEnabled();
  expect(screen.queryByText(NOT_COMPLETED)).toBeNull();
});

test.each(['fail', 'pending'])(
  'the outcome %s shows the message',
  async outcome => {
    await renderPaywall(outcome);
    await pressControl(/^Continue/);
    expect(screen.getByText(NOT_COMPLETED)).toBeOnTheScreen();
  },
);

test('a purchase approved later unlocks without a restart', async () => {
  const billing = await renderPaywall('pending');
  await pressControl(/^Continue/);
  billing.approvePendingPurchase();
  await advanceTimers();
  expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
});

test('a double tap buys once', async () => {
  const purchase = jest.spyOn(await renderPaywall('cancel'), 'purchase');
  const button = screen.getByRole('button', { name: /^Continue/ });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(purchase).toHaveBeenCalledTimes(1);
});

test.each(['nothingToRestore', 'expired', 'revoked'])(
  'restoring with the outcome %s finds no purchase',
  async outcome => {
    await renderPaywall(outcome);
    await pressControl('Restore purchases');
    expect(screen.getByText('No previous purchase found.')).toBeOnTheScreen();
  },
);

test('restoring an earlier purchase unlocks the app', async () => {
  const billing = await renderPaywall('unreachable', LIFETIME_PURCHASE);
  billing.setOutcome('succeed');
  await pressControl('Restore purchases');
  expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
});

test('a subscriber whose cached plan ran out sees no Paywall until the store has had time to answer', async () => {
  const phone = createTestPhone({ billingOptions: {} });
  const { actions } = await phone.launchApp();
  await actions.purchasePlan('monthly');
  await actions.saveNow();
  phone.clock.advanceTime(40 * DAY_MS);
  phone.services.billing.setOutcome('slow');
  await renderApp(phone);
  expect(screen.getByLabelText('Opening Upslope')).toBeOnTheScreen();
  await advanceTimers(5000);
  expect(screen.getByText('Restore purchases')).toBeOnTheScreen();
});

test('an unreachable store offers Retry', async () => {
  const billing = await renderPaywall('unreachable');
  billing.setOutcome('succeed');
  await pressControl('Retry');
  expect(screen.getByText('$49.99')).toBeOnTheScreen();
});

test('a slow store shows the loading state, and then Retry', async () => {
  await renderPaywall('slow');
  expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
  await advanceTimers(5000);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test.each([
  ['Terms', 'Subscriptions'],
  ['Privacy', 'We collect nothing'],
])('%s is readable with the store unreachable', async (linkName, heading) => {
  await renderPaywall('unreachable');
  await pressControl(linkName);
  expect(screen.getByText(heading)).toBeOnTheScreen();
});
