import type { PlanId } from './entitlement';

export const PLAN_NAMES: Record<PlanId, string> = {
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};

/** The whole percent that a year costs less than twelve months, rounded down, or null if it saves nothing. */
export function computeYearlySavingPercent(
  plans: readonly { id: PlanId; price: number }[],
): number | null {
  const getPrice = (planId: PlanId) =>
    plans.find(plan => plan.id === planId)?.price ?? NaN;
  const percent = Math.floor(
    100 * (1 - getPrice('yearly') / (12 * getPrice('monthly'))),
  );
  return percent > 0 ? percent : null;
}
