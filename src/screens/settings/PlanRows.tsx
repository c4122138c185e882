import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { getLocalDate } from '../../domain/calendar';
import type { EntitlementRecord } from '../../domain/entitlement';
import { formatLocalDate } from '../../domain/format';
import { PLAN_NAMES } from '../../domain/plans';
import { useFeedback } from '../../hooks/useFeedback';
import { useRestoreAction } from '../../hooks/useRestoreAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices, useStudyState } from '../../hooks/useStudyStore';

function describeTerm(
  { plan, expiresAt, isExpiryEstimated }: EntitlementRecord,
  timeZone: string,
): string {
  if (plan === 'lifetime') {
    return 'Yours for good';
  }
  return expiresAt === null || isExpiryEstimated
    ? 'Active'
    : `Paid through ${formatLocalDate(getLocalDate(expiresAt, timeZone), 'medium')}`;
}

export function PlanRows() {
  const navigation = useRootNavigation();
  const { billing, clock } = useServices();
  const { showToast } = useFeedback();
  const { startRestore, isRestoring } = useRestoreAction(showToast);
  const entitlement = useStudyState(state => state.entitlement);
  const isLifetime = entitlement?.plan === 'lifetime';
  const manageSubscription = () =>
    billing
      .openSubscriptionManagement()
      .catch(() => showToast('Couldn’t open the store. Try again.'));
  return (
    <RowCard>
      {entitlement && (
        <ListRow
          icon={BadgeCheck}
          tone="gold"
          title={`${PLAN_NAMES[entitlement.plan]} plan`}
          subtitle={describeTerm(entitlement, clock.getTimeZone())}
        />
      )}
      {!isLifetime && (
        <ListRow
          icon={ArrowLeftRight}
          title="Change plan"
          onPress={() => navigation.navigate('ChangePlan')}
        />
      )}
      <ListRow
        icon={ExternalLink}
        title="Manage subscription"
        subtitle={
          isLifetime ? 'Had a subscription too? Cancel it here' : undefined
        }
        onPress={manageSubscription}
      />
      <ListRow
        icon={RotateCcw}
        title="Restore purchases"
        subtitle={isRestoring ? 'Checking with the store…' : undefined}
        onPress={startRestore}
      />
    </RowCard>
  );
}
