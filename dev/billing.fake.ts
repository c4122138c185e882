import { DAY_MS } from '../src/domain/calendar';
import {
  estimateRenewalTime,
  type PlanId,
  type StoreEntitlement,
  type StoreName,
} from '../src/domain/entitlement';
import type { Billing, Plan } from '../src/services/billing';
import type { Clock } from '../src/services/types';

export const FAKE_STORE_OUTCOMES = [
  'succeed',
  'cancel',
  'fail',
  'pending',
  'nothingToRestore',
  'expired',
  'revoked',
  'unreachable',
  'slow',
] as const;
export type FakeStoreOutcome = (typeof FAKE_STORE_OUTCOMES)[number];

const PLANS: Plan[] = [
  { id: 'monthly', displayPrice: '$9.99', price: 9.99 },
  { id: 'yearly', displayPrice: '$49.99', price: 49.99 },
  { id: 'lifetime', displayPrice: '$89.99', price: 89.99 },
];

export interface FakeBillingOptions {
  clock: Pick<Clock, 'getTimeMs'>;
  storeName?: StoreName;
  initialOutcome?: FakeStoreOutcome;
  initialPurchase?: StoreEntitlement | null;
  /** Latency of the `slow` outcome. The default exceeds the app's store timeout. */
  slowDelayMs?: number;
  /** Called after a completed purchase, which also resets an `expired`, `revoked` or `nothingToRestore` outcome. */
  onChange?(purchase: StoreEntitlement): void;
}

export interface FakeBilling extends Billing {
  getOutcome(): FakeStoreOutcome;
  /** Notifies no subscriber: the app sees the outcome at its next store call. */
  setOutcome(outcome: FakeStoreOutcome): void;
  /** Completes the pending purchase, if there is one, and notifies subscribers. */
  approvePendingPurchase(): void;
}

/** An in-memory store. Subscriptions renew unless the outcome is `expired`; the lifetime plan ends only with `revoked`. */
export function createFakeBilling({
  clock,
  storeName = 'appStore',
  initialOutcome = 'succeed',
  initialPurchase = null,
  slowDelayMs = 8000,
  onChange,
}: FakeBillingOptions): FakeBilling {
  const listeners = new Set<() => void>();
  let outcome = initialOutcome;
  let ownedPurchase = initialPurchase;
  let pendingPlanId: PlanId | null = null;

  async function simulateRequest() {
    if (outcome === 'unreachable') {
      throw new Error('The fake store is unreachable.');
    }
    if (outcome === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, slowDelayMs));
    }
  }

  function createPurchase(plan: PlanId): StoreEntitlement {
    const nowMs = clock.getTimeMs();
    const isLifetime = plan === 'lifetime';
    return {
      plan,
      active: true,
      expiresAt: isLifetime ? null : estimateRenewalTime(plan, nowMs, nowMs),
      isExpiryEstimated: !isLifetime && storeName === 'playStore',
      transactionId: `fake-${plan}-${nowMs}`,
    };
  }

  function completePurchase(plan: PlanId): StoreEntitlement {
    if (['expired', 'revoked', 'nothingToRestore'].includes(outcome)) {
      outcome = 'succeed';
    }
    pendingPlanId = null;
    ownedPurchase = createPurchase(plan);
    onChange?.(ownedPurchase);
    return ownedPurchase;
  }

  async function getEntitlement(): Promise<StoreEntitlement | null> {
    await simulateRequest();
    const nowMs = clock.getTimeMs();
    if (outcome === 'nothingToRestore') {
      return null;
    }
    if (outcome === 'revoked') {
      return {
        ...(ownedPurchase ?? createPurchase('lifetime')),
        active: false,
      };
    }
    if (outcome === 'expired' && ownedPurchase?.plan !== 'lifetime') {
      const purchase = ownedPurchase ?? createPurchase('yearly');
      return { ...purchase, active: false, expiresAt: nowMs - DAY_MS };
    }
    return ownedPurchase && renewPurchase(ownedPurchase, nowMs);
  }

  return {
    storeName,
    getEntitlement,
    restore: getEntitlement,
    async getPlans() {
      await simulateRequest();
      return PLANS;
    },
    async purchase(planId) {
      await simulateRequest();
      switch (outcome) {
        case 'cancel':
          return { status: 'cancelled' };
        case 'fail':
          return { status: 'failed' };
        case 'pending':
          pendingPlanId = planId;
          return { status: 'pending' };
        default:
          return { status: 'purchased', entitlement: completePurchase(planId) };
      }
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSubscriptionManagement() {
      await simulateRequest();
    },
    getOutcome: () => outcome,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    approvePendingPurchase() {
      if (pendingPlanId) {
        completePurchase(pendingPlanId);
        listeners.forEach(listener => listener());
      }
    },
  };
}

function renewPurchase(
  purchase: StoreEntitlement,
  nowMs: number,
): StoreEntitlement {
  const { plan, active, expiresAt } = purchase;
  if (
    plan === 'lifetime' ||
    !active ||
    expiresAt === null ||
    expiresAt > nowMs
  ) {
    return purchase;
  }
  return {
    ...purchase,
    expiresAt: estimateRenewalTime(plan, expiresAt, nowMs),
  };
}
