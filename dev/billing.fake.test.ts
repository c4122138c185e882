import { createFakeBilling, type FakeBillingOptions } from './billing.fake';

function createFixture(options: Partial<FakeBillingOptions> = {}) {
  const clock = { getTimeMs: jest.fn(() => Date.UTC(2027, 0, 10)) };
  return { clock, billing: createFakeBilling({ clock, ...options }) };
}

it('restores a purchase persisted through onChange', async () => {
  const onChange = jest.fn();
  await createFixture({ onChange }).billing.purchase('lifetime');
  const { billing } = createFixture({
    initialPurchase: onChange.mock.calls[0][0],
  });
  expect(await billing.restore()).toMatchObject({
    plan: 'lifetime',
    active: true,
  });
});

it.each([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
  ['pending', 'pending'],
] as const)(
  'grants nothing for the %s outcome',
  async (initialOutcome, status) => {
    const { billing } = createFixture({ initialOutcome });
    expect(await billing.purchase('yearly')).toEqual({ status });
    expect(await billing.getEntitlement()).toBeNull();
  },
);

it('notifies subscribers when a pending purchase is approved', async () => {
  const { billing } = createFixture({ initialOutcome: 'pending' });
  const listener = jest.fn();
  billing.subscribeToChanges(listener);
  await billing.purchase('yearly');
  billing.approvePendingPurchase();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(await billing.getEntitlement()).toMatchObject({
    plan: 'yearly',
    active: true,
  });
});

it.each(['expired', 'revoked', 'nothingToRestore'] as const)(
  'lists no active purchase for the %s outcome until the next purchase',
  async outcome => {
    const { billing } = createFixture();
    await billing.purchase('monthly');
    billing.setOutcome(outcome);
    expect((await billing.restore())?.active).toBeFalsy();
    await billing.purchase('monthly');
    expect((await billing.restore())?.active).toBe(true);
  },
);

it('renews a subscription as the clock advances', async () => {
  const { billing, clock } = createFixture();
  await billing.purchase('monthly');
  clock.getTimeMs.mockReturnValue(Date.UTC(2027, 5, 1));
  expect((await billing.getEntitlement())?.expiresAt).toBeGreaterThan(
    clock.getTimeMs(),
  );
});

it('rejects while unreachable', async () => {
  const { billing } = createFixture({ initialOutcome: 'unreachable' });
  await expect(billing.getPlans()).rejects.toThrow('unreachable');
});

it('answers only after slowDelayMs while slow', async () => {
  jest.useFakeTimers();
  const { billing } = createFixture({
    initialOutcome: 'slow',
    slowDelayMs: 6000,
  });
  const onAnswer = jest.fn();
  billing.getEntitlement().then(onAnswer);
  await jest.advanceTimersByTimeAsync(5999);
  expect(onAnswer).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onAnswer).toHaveBeenCalledWith(null);
  jest.useRealTimers();
});
