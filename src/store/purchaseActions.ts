import {
  applyStoreAnswer,
  getLockTimeMs,
  isUnlocked,
  observeTime,
  type PlanId,
  type StoreEntitlement,
} from '../domain/entitlement';
import { pauseSession } from '../domain/session/sessionMachine';
import type { PurchaseResult } from '../services/billing';
import type { StoreCore } from './storeCore';

const STORE_TIMEOUT_MS = 5000;

export type RestoreStatus = 'restored' | 'nothingFound' | 'unreachable';

function rejectAfterTimeout<Value>(request: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () =>
        reject(
          new Error(`The store did not answer within ${STORE_TIMEOUT_MS} ms`),
        ),
      STORE_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}

export function createPurchaseActions(
  { store, services, commitChanges }: StoreCore,
  onUnlock: () => void,
) {
  const { billing, clock } = services;

  function hasAccess(): boolean {
    return isUnlocked(store.getState().entitlement, clock.getTimeMs());
  }

  /** Removes the bank and stops every countdown at the moment that access ended. */
  function lockApp(): void {
    const { entitlement, activeSessions } = store.getState();
    const nowMs = clock.getTimeMs();
    const lockTimeMs = entitlement?.active
      ? Math.min(nowMs, getLockTimeMs(entitlement))
      : nowMs;
    commitChanges({
      bank: null,
      entitlement: entitlement && observeTime(entitlement, nowMs),
      activeSessions: activeSessions.map(session =>
        pauseSession(session, lockTimeMs),
      ),
    });
  }

  /** Locks or unlocks the app according to the cached entitlement. */
  async function applyAccess(): Promise<void> {
    if (!hasAccess()) {
      lockApp();
    } else if (store.getState().bank === null) {
      const bank = await services.loadBank();
      if (hasAccess() && store.getState().bank === null) {
        store.setState({ bank });
        onUnlock();
      }
    }
  }

  /** For launch and foreground. Call refreshEntitlement afterward, which ends the wait for a renewal. */
  async function applyCachedAccess(): Promise<void> {
    const { entitlement, bank, loadStatus } = store.getState();
    const isPaywallVisible = bank === null && loadStatus === 'ready';
    if (entitlement?.active && !hasAccess() && !isPaywallVisible) {
      store.setState({ isAwaitingRenewal: true });
    }
    await applyAccess();
  }

  async function acceptStoreAnswer(
    answer: StoreEntitlement | null,
  ): Promise<void> {
    const context = { nowMs: clock.getTimeMs(), storeName: billing.storeName };
    commitChanges({
      entitlement: applyStoreAnswer(
        store.getState().entitlement,
        answer,
        context,
      ),
    });
    await applyAccess();
  }

  /** Asks the store. If it is unreachable or slow, the cached entitlement decides. */
  async function refreshEntitlement(): Promise<void> {
    const entitlementAtStart = store.getState().entitlement;
    const answer = await rejectAfterTimeout(billing.getEntitlement()).catch(
      () => 'unreachable' as const,
    );
    const { entitlement } = store.getState();
    // A purchase that completed during the request is newer than its answer.
    const isVerifiedMeanwhile =
      entitlement?.lastVerifiedAt !== entitlementAtStart?.lastVerifiedAt;
    if (answer === 'unreachable' || (isVerifiedMeanwhile && !answer?.active)) {
      commitChanges({
        entitlement: entitlement && observeTime(entitlement, clock.getTimeMs()),
      });
      await applyAccess();
    } else {
      await acceptStoreAnswer(answer);
    }
    store.setState({ isAwaitingRenewal: false });
  }

  async function purchasePlan(
    planId: PlanId,
  ): Promise<PurchaseResult['status']> {
    const result = await billing
      .purchase(planId)
      .catch(() => ({ status: 'failed' as const }));
    if (result.status === 'purchased') {
      await acceptStoreAnswer(result.entitlement);
    }
    return result.status;
  }

  /** Has no timeout, because the store may be waiting for the student to sign in. */
  async function restorePurchases(): Promise<RestoreStatus> {
    const answer = await billing.restore().catch(() => 'unreachable' as const);
    if (answer === 'unreachable') {
      return answer;
    }
    await acceptStoreAnswer(answer);
    return answer?.active ? 'restored' : 'nothingFound';
  }

  return {
    applyCachedAccess,
    refreshEntitlement,
    purchasePlan,
    restorePurchases,
    loadPlans: () => rejectAfterTimeout(billing.getPlans()),
  };
}
