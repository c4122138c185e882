import type { StorePurchase } from '../../../specs/NativeStoreBilling';
import type { PlanId, StoreName } from '../../domain/entitlement';
import { createPhoneBilling, PRODUCT_IDS } from './phoneBilling';

const PURCHASED_AT = new Date(2027, 0, 5).getTime();
const clock = { getTimeMs: () => new Date(2027, 2, 20).getTime() };

function createPurchase(
  plan: PlanId,
  overrides: Partial<StorePurchase> = {},
): StorePurchase {
  return {
    productId: PRODUCT_IDS[plan],
    transactionId: `${plan}-token`,
    state: 'active',
    purchasedAt: PURCHASED_AT,
    ...overrides,
  };
}

function createFixture(storeName: StoreName, purchases: StorePurchase[] = []) {
  const storeModule = {
    getProducts: jest.fn(),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    purchaseProduct: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    syncPurchases: jest.fn(),
    openSubscriptionManagement: jest.fn(),
    onPurchasesChanged: jest.fn(),
  };
  return {
    storeModule,
    billing: createPhoneBilling({ storeModule, storeName, clock }),
  };
}

describe('getPlans', () => {
  const products = [
    { productId: PRODUCT_IDS.lifetime, displayPrice: '99,99 €', price: 99.99 },
    { productId: PRODUCT_IDS.monthly, displayPrice: '9,99 €', price: 9.99 },
    { productId: PRODUCT_IDS.yearly, displayPrice: '59,99 €', price: 59.99 },
  ];

  it('returns the store prices in plan order', async () => {
    const { billing, storeModule } = createFixture('appStore');
    storeModule.getProducts.mockResolvedValue(products);
    expect(await billing.getPlans()).toEqual([
      { id: 'monthly', displayPrice: '9,99 €', price: 9.99 },
      { id: 'yearly', displayPrice: '59,99 €', price: 59.99 },
      { id: 'lifetime', displayPrice: '99,99 €', price: 99.99 },
    ]);
  });

  it('rejects when the store omits a product', async () => {
    const { billing, storeModule } = createFixture('appStore');
    storeModule.getProducts.mockResolvedValue(products.slice(1));
    await expect(billing.getPlans()).rejects.toThrow(PRODUCT_IDS.lifetime);
  });
});

describe('getEntitlement', () => {
  it('passes on the App Store expiry, also when it is past in billing grace', async () => {
    const expiresAt = clock.getTimeMs() - 1;
    const { billing } = createFixture('appStore', [
      createPurchase('monthly', { expiresAt }),
    ]);
    expect(await billing.getEntitlement()).toEqual({
      plan: 'monthly',
      active: true,
      expiresAt,
      isExpiryEstimated: false,
      transactionId: 'monthly-token',
    });
  });

  it.each([
    ['monthly', new Date(2027, 3, 5).getTime(), true],
    ['yearly', new Date(2028, 0, 5).getTime(), true],
    ['lifetime', null, false],
  ] as const)(
    'derives the Google Play expiry of the %s plan',
    async (plan, expiresAt, isExpiryEstimated) => {
      const { billing } = createFixture('playStore', [createPurchase(plan)]);
      expect(await billing.getEntitlement()).toMatchObject({
        expiresAt,
        isExpiryEstimated,
      });
    },
  );

  it.each(['suspended', 'expired', 'revoked'] as const)(
    'reports state %s as inactive',
    async state => {
      const { billing } = createFixture('playStore', [
        createPurchase('yearly', { state }),
      ]);
      expect(await billing.getEntitlement()).toMatchObject({ active: false });
    },
  );

  it('ignores pending purchases and unknown products', async () => {
    const { billing } = createFixture('playStore', [
      createPurchase('lifetime', { state: 'pending' }),
      createPurchase('yearly', { productId: 'unknown' }),
    ]);
    expect(await billing.getEntitlement()).toBeNull();
  });

  it.each([
    [
      'lifetime over a subscription',
      createPurchase('lifetime'),
      createPurchase('yearly', { purchasedAt: PURCHASED_AT + 1 }),
    ],
    [
      'an active subscription over a refund',
      createPurchase('monthly'),
      createPurchase('lifetime', { state: 'revoked' }),
    ],
    [
      'a lifetime refund over an ended subscription',
      createPurchase('lifetime', { state: 'revoked' }),
      createPurchase('monthly', { state: 'expired' }),
    ],
    [
      'the most recent subscription',
      createPurchase('yearly', { purchasedAt: PURCHASED_AT + 1 }),
      createPurchase('monthly'),
    ],
  ])('prefers %s', async (_, expected, other) => {
    for (const purchases of [
      [expected, other],
      [other, expected],
    ]) {
      const { billing } = createFixture('appStore', purchases);
      expect((await billing.getEntitlement())?.transactionId).toBe(
        expected.transactionId,
      );
    }
  });

  it('rejects when the store query fails', async () => {
    const { billing, storeModule } = createFixture('playStore');
    storeModule.getPurchases.mockRejectedValue(new Error('responseCode=2'));
    await expect(billing.getEntitlement()).rejects.toThrow('responseCode=2');
  });
});

describe('purchase', () => {
  it('grants the returned purchase although the listing is empty', async () => {
    const { billing, storeModule } = createFixture('appStore');
    storeModule.purchaseProduct.mockResolvedValue({
      status: 'purchased',
      purchase: createPurchase('lifetime'),
    });
    expect(await billing.purchase('lifetime')).toMatchObject({
      status: 'purchased',
      entitlement: { plan: 'lifetime', active: true },
    });
  });

  it.each([
    [{ status: 'cancelled' }, 'cancelled'],
    [{ status: 'pending' }, 'pending'],
    [{ status: 'failed' }, 'failed'],
    [{ status: 'purchased' }, 'failed'],
    [
      {
        status: 'purchased',
        purchase: createPurchase('yearly', { state: 'pending' }),
      },
      'pending',
    ],
    [
      {
        status: 'purchased',
        purchase: createPurchase('yearly', { state: 'revoked' }),
      },
      'failed',
    ],
  ])('grants nothing for %j', async (outcome, status) => {
    const { billing, storeModule } = createFixture('playStore');
    storeModule.purchaseProduct.mockResolvedValue(outcome);
    expect(await billing.purchase('yearly')).toEqual({ status });
  });

  it.each([
    ['active', 'purchased'],
    ['pending', 'pending'],
    ['suspended', 'failed'],
  ] as const)(
    'maps an already owned %s product to %s',
    async (state, status) => {
      const { billing, storeModule } = createFixture('playStore', [
        createPurchase('yearly', { state }),
      ]);
      storeModule.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned' });
      expect(await billing.purchase('yearly')).toMatchObject({ status });
    },
  );

  it.each([
    ['playStore', 'yearly', [true, PRODUCT_IDS.monthly, 'monthly-token']],
    ['playStore', 'monthly', [true, null, null]],
    ['playStore', 'lifetime', [false, null, null]],
    ['appStore', 'yearly', [true, null, null]],
  ] as const)(
    'passes the replacement of a monthly plan on %s for %s',
    async (storeName, plan, expectedArguments) => {
      const { billing, storeModule } = createFixture(storeName, [
        createPurchase('monthly'),
      ]);
      await billing.purchase(plan);
      expect(storeModule.purchaseProduct).toHaveBeenCalledWith(
        PRODUCT_IDS[plan],
        ...expectedArguments,
      );
    },
  );
});

it('synchronizes with the store account only on restore', async () => {
  const { billing, storeModule } = createFixture('appStore');
  storeModule.syncPurchases.mockImplementation(async () => {
    storeModule.getPurchases.mockResolvedValue([createPurchase('lifetime')]);
  });
  expect(await billing.getEntitlement()).toBeNull();
  expect(await billing.restore()).toMatchObject({ plan: 'lifetime' });
});

it('forwards change events and removes the subscription', () => {
  const { billing, storeModule } = createFixture('appStore');
  const remove = jest.fn();
  const listener = jest.fn();
  storeModule.onPurchasesChanged.mockReturnValue({ remove });
  const unsubscribe = billing.subscribeToChanges(listener);
  storeModule.onPurchasesChanged.mock.calls[0][0]();
  unsubscribe();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(remove).toHaveBeenCalledTimes(1);
});

it('rejects every request when the native module is missing', async () => {
  const billing = createPhoneBilling({
    storeModule: null,
    storeName: 'appStore',
    clock,
  });
  billing.subscribeToChanges(jest.fn())();
  const results = await Promise.allSettled([
    billing.getPlans(),
    billing.purchase('lifetime'),
    billing.restore(),
    billing.getEntitlement(),
    billing.openSubscriptionManagement(),
  ]);
  expect(results.map(({ status }) => status)).toEqual(
    Array(5).fill('rejected'),
  );
});
