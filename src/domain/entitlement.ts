import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod';
import { DAY_MS } from './calendar';

export const PLAN_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type PlanId = (typeof PLAN_IDS)[number];
export type StoreName = 'appStore' | 'playStore';

const OFFLINE_GRACE_MS = 3 * DAY_MS;
const OMISSION_PERIOD_MS = 30 * DAY_MS;
const MIN_OMISSION_COUNT = 3;
const BILLING_PERIOD_MONTHS = { monthly: 1, yearly: 12 } as const;

/** Times are milliseconds since the Unix epoch. */
const storeEntitlementSchema = z.object({
  plan: z.enum(PLAN_IDS),
  active: z.boolean(),
  /** `null` for the lifetime plan. */
  expiresAt: z.number().nullable(),
  /** Google Play reports no expiry. An estimated `expiresAt` must not be displayed. */
  isExpiryEstimated: z.boolean(),
  transactionId: z.string(),
});
export type StoreEntitlement = z.infer<typeof storeEntitlementSchema>;

export const entitlementRecordSchema = storeEntitlementSchema.extend({
  lastVerifiedAt: z.number(),
  /** The maximum clock value since the last verification. */
  latestObservedAt: z.number(),
  /** Consecutive Google Play answers without the lifetime purchase, counted once per 24 hours. */
  omissions: z
    .object({ firstAt: z.number(), lastAt: z.number(), count: z.number() })
    .nullable(),
});
export type EntitlementRecord = z.infer<typeof entitlementRecordSchema>;

/** Merges an answer into the cached record. `answer` is `null` when the store listed nothing. */
export function applyStoreAnswer(
  record: EntitlementRecord | null,
  answer: StoreEntitlement | null,
  { nowMs, storeName }: { nowMs: number; storeName: StoreName },
): EntitlementRecord | null {
  if (answer && !isUnrelatedToRecord(answer, record)) {
    return {
      ...answer,
      lastVerifiedAt: nowMs,
      latestObservedAt: nowMs,
      omissions: null,
    };
  }
  if (!record) {
    return null;
  }
  const observedRecord = observeTime(record, nowMs);
  return storeName === 'playStore' && isActiveLifetime(record)
    ? countOmission(observedRecord, nowMs)
    : observedRecord;
}

/** Records `nowMs` so that a later clock rollback has no effect. Returns `record` itself if unchanged. */
export function observeTime(
  record: EntitlementRecord,
  nowMs: number,
): EntitlementRecord {
  return nowMs > record.latestObservedAt
    ? { ...record, latestObservedAt: nowMs }
    : record;
}

/** The time at which an active `record` stops unlocking the app unless the store renews it. */
export function getLockTimeMs(record: EntitlementRecord): number {
  if (record.plan === 'lifetime') {
    return Infinity;
  }
  // In billing grace the store reports an active subscription whose expiry is in the past.
  return (
    Math.max(record.expiresAt ?? 0, record.lastVerifiedAt) + OFFLINE_GRACE_MS
  );
}

export function isUnlocked(
  record: EntitlementRecord | null,
  nowMs: number,
): boolean {
  return (
    record !== null &&
    record.active &&
    Math.max(nowMs, record.latestObservedAt) < getLockTimeMs(record)
  );
}

/** Returns the first billing anniversary of `purchasedAt` that is later than `nowMs`. */
export function estimateRenewalTime(
  plan: Exclude<PlanId, 'lifetime'>,
  purchasedAt: number,
  nowMs: number,
): number {
  for (let periodCount = 1; ; periodCount += 1) {
    const monthCount = periodCount * BILLING_PERIOD_MONTHS[plan];
    const renewalTime = addMonths(purchasedAt, monthCount).getTime();
    if (renewalTime > nowMs || Number.isNaN(renewalTime)) {
      return renewalTime;
    }
  }
}

function isActiveLifetime(record: EntitlementRecord | null): boolean {
  return record?.plan === 'lifetime' && record.active;
}

/** An ended subscription is no evidence about a lifetime purchase. */
function isUnrelatedToRecord(
  answer: StoreEntitlement,
  record: EntitlementRecord | null,
): boolean {
  return (
    isActiveLifetime(record) && !answer.active && answer.plan !== 'lifetime'
  );
}

/** Google Play reports a refund only by omitting the purchase, and its cache can be wrongly empty. */
function countOmission(
  record: EntitlementRecord,
  nowMs: number,
): EntitlementRecord {
  const previous = record.omissions;
  if (previous && nowMs - previous.lastAt < DAY_MS) {
    return record;
  }
  const omissions = {
    firstAt: previous?.firstAt ?? nowMs,
    lastAt: nowMs,
    count: (previous?.count ?? 0) + 1,
  };
  const isRevoked =
    omissions.count >= MIN_OMISSION_COUNT &&
    nowMs - omissions.firstAt >= OMISSION_PERIOD_MS;
  return { ...record, active: !isRevoked, omissions };
}
