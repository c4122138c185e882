import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { StackPage } from '../../components/StackPage';
import { PLAN_NAMES } from '../../domain/plans';
import { useFeedback } from '../../hooks/useFeedback';
import { useStudyState } from '../../hooks/useStudyStore';
import type { RootScreenProps } from '../../navigation/routes';
import { PlanChooser } from './PlanChooser';

export function ChangePlanScreen({
  navigation,
}: RootScreenProps<'ChangePlan'>) {
  const { showToast } = useFeedback();
  const [currentPlanId] = useState(
    useStudyState(state => state.entitlement?.plan),
  );
  const confirmPurchase = () => {
    showToast('Thanks! Your purchase went through.');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
  return (
    <StackPage topBar={{ title: 'Change plan', onBack: navigation.goBack }}>
      {currentPlanId && (
        <AppText>
          You’re on the {PLAN_NAMES[currentPlanId]} plan. If you buy Lifetime,
          cancel your subscription afterward under Manage subscription.
        </AppText>
      )}
      <PlanChooser
        currentPlanId={currentPlanId}
        onPurchased={confirmPurchase}
      />
    </StackPage>
  );
}
