import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InfoNote } from '../../components/InfoNote';
import { LoadingBlocks } from '../../components/LoadingBlocks';
import { MessageState } from '../../components/MessageState';
import { RadioCard } from '../../components/RadioCard';
import type { PlanId } from '../../domain/entitlement';
import { computeYearlySavingPercent, PLAN_NAMES } from '../../domain/plans';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useRestoreAction } from '../../hooks/useRestoreAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useStudyActions } from '../../hooks/useStudyStore';
import type { Plan } from '../../services/billing';
import { layout } from '../../theme/layout';

const PLAN_ORDER: readonly PlanId[] = ['yearly', 'monthly', 'lifetime'];
const PLAN_WORDING: Record<PlanId, { renewal: string; period: string }> = {
  yearly: { renewal: 'Renews every year', period: 'a year' },
  monthly: { renewal: 'Renews every month', period: 'a month' },
  lifetime: { renewal: 'Pay once', period: 'once' },
};
const NOT_COMPLETED_MESSAGE = 'Purchase not completed. Try again.';

interface PlanListProps {
  plans: readonly Plan[];
  currentPlanId?: PlanId;
  isPurchasing: boolean;
  onPurchase: (planId: PlanId) => void;
}

function PlanList({
  plans,
  currentPlanId,
  isPurchasing,
  onPurchase,
}: PlanListProps) {
  const offeredPlans = PLAN_ORDER.flatMap(planId =>
    plans.filter(plan => plan.id === planId && planId !== currentPlanId),
  );
  const [selectedPlan, setSelectedPlan] = useState(offeredPlans[0]);
  const savingPercent = computeYearlySavingPercent(plans);
  return (
    <>
      <View role="radiogroup" aria-label="Plans" style={layout.smallStack}>
        {offeredPlans.map(plan => (
          <RadioCard
            key={plan.id}
            title={PLAN_NAMES[plan.id]}
            subtitle={PLAN_WORDING[plan.id].renewal}
            badge={
              plan.id === 'yearly' && savingPercent !== null
                ? `Save ${savingPercent}%`
                : undefined
            }
            value={plan.displayPrice}
            isSelected={plan === selectedPlan}
            isDisabled={isPurchasing}
            onPress={() => setSelectedPlan(plan)}
          />
        ))}
      </View>
      {selectedPlan && (
        <Button
          label={
            isPurchasing
              ? 'Waiting for the store…'
              : `Continue · ${selectedPlan.displayPrice} ${PLAN_WORDING[selectedPlan.id].period}`
          }
          isBusy={isPurchasing}
          onPress={() => onPurchase(selectedPlan.id)}
        />
      )}
    </>
  );
}

/** The plans at store prices, with purchase, restore and the renewal terms. */
export function PlanChooser({
  currentPlanId,
  onPurchased,
}: {
  currentPlanId?: PlanId;
  onPurchased?: () => void;
}) {
  const navigation = useRootNavigation();
  const { loadPlans, purchasePlan } = useStudyActions();
  const { result, retry } = useAsyncResult(loadPlans);
  const [purchaseStatus, setPurchaseStatus] = useState<
    'idle' | 'purchasing' | 'pending'
  >('idle');
  const [message, setMessage] = useState<string | null>(null);
  const isPurchaseInFlight = useRef(false);
  useChangeAnnouncement(message);
  const { startRestore, isRestoring } = useRestoreAction(setMessage);

  async function startPurchase(planId: PlanId) {
    // Two presses can arrive before the button renders as busy.
    if (isPurchaseInFlight.current) {
      return;
    }
    isPurchaseInFlight.current = true;
    setMessage(null);
    setPurchaseStatus('purchasing');
    const status = await purchasePlan(planId);
    isPurchaseInFlight.current = false;
    setPurchaseStatus(status === 'pending' ? 'pending' : 'idle');
    if (status === 'purchased') {
      onPurchased?.();
    } else if (status !== 'cancelled') {
      setMessage(NOT_COMPLETED_MESSAGE);
    }
  }

  return (
    <View style={layout.stack}>
      {result.status === 'loading' && (
        <LoadingBlocks label="Loading plans" heights={[64, 64, 64, 56]} />
      )}
      {result.status === 'failed' && (
        <Card>
          <MessageState
            icon={CloudOff}
            title="Can’t reach the store"
            message="Connect to the internet to see the plans."
            action={{ label: 'Retry', onPress: retry }}
          />
        </Card>
      )}
      {result.status === 'loaded' && (
        <PlanList
          plans={result.value}
          currentPlanId={currentPlanId}
          isPurchasing={purchaseStatus === 'purchasing'}
          onPurchase={startPurchase}
        />
      )}
      {message !== null && (
        <InfoNote text={message} isError={message === NOT_COMPLETED_MESSAGE} />
      )}
      {purchaseStatus === 'pending' && (
        <InfoNote text="If it’s waiting for a parent’s or bank’s approval, Upslope unlocks by itself once that comes through." />
      )}
      <View style={[layout.wrapRow, styles.links]}>
        <Button
          label="Restore purchases"
          variant="text"
          isBusy={isRestoring}
          isDisabled={purchaseStatus === 'purchasing'}
          onPress={startRestore}
        />
        <Button
          label="Terms"
          variant="text"
          onPress={() =>
            navigation.navigate('Legal', { documentName: 'terms' })
          }
        />
        <Button
          label="Privacy"
          variant="text"
          onPress={() =>
            navigation.navigate('Legal', { documentName: 'privacy' })
          }
        />
      </View>
      <AppText variant="footnote" color="textMuted" align="center">
        Subscriptions renew at the price shown until you cancel in your store
        account, at least 24 hours before renewal. Buying Lifetime doesn’t
        cancel a subscription.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', marginVertical: -8 },
});
