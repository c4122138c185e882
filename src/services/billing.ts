import type {
  PlanId,
  StoreEntitlement,
  StoreName,
} from '../domain/entitlement';

export interface Plan {
  id: PlanId;
  /** The price as the store formats it for the student's region. */
  displayPrice: string;
  /** The price in currency units, for computing savings. */
  price: number;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'cancelled' | 'pending' | 'failed' };

/** A method rejects when the store is unreachable. `null` means that the store answered and listed nothing. */
export interface Billing {
  readonly storeName: StoreName;
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement | null>;
  getEntitlement(): Promise<StoreEntitlement | null>;
  /** Calls `listener` after an approval, renewal or refund. Returns a function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}
