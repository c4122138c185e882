import type {
  Spec as StoreModule,
  StorePurchase,
} from '../../../specs/NativeStoreBilling';
import {
  estimateRenewalTime,
  PLAN_IDS,
  type PlanId,
  type StoreEntitlement,
  type StoreName,
} from '../../domain/entitlement';
import type { Billing, PurchaseResult } from '../billing';
import type { Clock } from '../types';

/** The same ids are configured in App Store Connect and in Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'app.upslope.study.monthly',
  yearly: 'app.upslope.study.yearly',
  lifetime: 'app.upslope.study.lifetime',
};

interface PlanPurchase extends StorePurchase {
  plan: PlanId;
}

interface PhoneBillingOptions {
  /** `null` when the native module is not registered; every request then rejects. */
  storeModule: StoreModule | null;
  storeName: StoreName;
  clock: Pick<Clock, 'getTimeMs'>;
}

export function createPhoneBilling({
  storeModule,
  storeName,
  clock,
}: PhoneBillingOptions): Billing {
  function getStoreModule(): StoreModule {
    if (!storeModule) {
      throw new Error('The NativeStoreBilling module is not registered.');
    }
    return storeModule;
  }

  async function getPurchases(): Promise<PlanPurchase[]> {
    const productIds = Object.values(PRODUCT_IDS);
    return attachPlans(await getStoreModule().getPurchases(productIds));
  }

  function selectEntitlement(
    purchases: PlanPurchase[],
  ): StoreEntitlement | null {
    const [purchase] = purchases
      .filter(({ state }) => state !== 'pending')
      .sort(comparePurchases);
    if (!purchase) {
      return null;
    }
    const { plan, state, transactionId, purchasedAt } = purchase;
    const isExpiryEstimated = storeName === 'playStore' && plan !== 'lifetime';
    const expiresAt = isExpiryEstimated
      ? estimateRenewalTime(plan, purchasedAt, clock.getTimeMs())
      : (purchase.expiresAt ?? null);
    const active = state === 'active';
    return { plan, active, expiresAt, isExpiryEstimated, transactionId };
  }

  function createPurchaseResult(purchases: PlanPurchase[]): PurchaseResult {
    const entitlement = selectEntitlement(purchases);
    if (entitlement?.active) {
      return { status: 'purchased', entitlement };
    }
    const isPending = purchases.some(({ state }) => state === 'pending');
    return { status: isPending ? 'pending' : 'failed' };
  }

  /** The App Store switches plans within a subscription group; Google Play would bill both. */
  async function findReplacedSubscription(planId: PlanId) {
    if (storeName === 'appStore' || planId === 'lifetime') {
      return undefined;
    }
    return (await getPurchases()).find(
      ({ plan, state }) =>
        plan !== planId && plan !== 'lifetime' && state !== 'pending',
    );
  }

  return {
    storeName,
    async getPlans() {
      const products = await getStoreModule().getProducts(
        [PRODUCT_IDS.monthly, PRODUCT_IDS.yearly],
        [PRODUCT_IDS.lifetime],
      );
      return PLAN_IDS.map(id => {
        const product = products.find(
          ({ productId }) => productId === PRODUCT_IDS[id],
        );
        if (!product) {
          throw new Error(`The store omitted product "${PRODUCT_IDS[id]}".`);
        }
        return { id, displayPrice: product.displayPrice, price: product.price };
      });
    },
    async purchase(planId) {
      const replaced = await findReplacedSubscription(planId);
      const { status, purchase } = await getStoreModule().purchaseProduct(
        PRODUCT_IDS[planId],
        planId !== 'lifetime',
        replaced?.productId ?? null,
        replaced?.transactionId ?? null,
      );
      switch (status) {
        case 'purchased':
          return createPurchaseResult(attachPlans(purchase ? [purchase] : []));
        case 'alreadyOwned':
          return createPurchaseResult(await getPurchases());
        default:
          return { status };
      }
    },
    async restore() {
      await getStoreModule().syncPurchases();
      return selectEntitlement(await getPurchases());
    },
    getEntitlement: async () => selectEntitlement(await getPurchases()),
    subscribeToChanges(listener) {
      const subscription = storeModule?.onPurchasesChanged(() => listener());
      return () => subscription?.remove();
    },
    openSubscriptionManagement: async () =>
      getStoreModule().openSubscriptionManagement(),
  };
}

/** Drops purchases of unknown products. */
function attachPlans(purchases: StorePurchase[]): PlanPurchase[] {
  return purchases.flatMap(purchase => {
    const plan = PLAN_IDS.find(id => PRODUCT_IDS[id] === purchase.productId);
    return plan ? [{ ...purchase, plan }] : [];
  });
}

/** Orders active purchases first, then the lifetime plan, then the most recent. */
function comparePurchases(left: PlanPurchase, right: PlanPurchase): number {
  return (
    Number(right.state === 'active') - Number(left.state === 'active') ||
    Number(right.plan === 'lifetime') - Number(left.plan === 'lifetime') ||
    right.purchasedAt - left.purchasedAt
  );
}
