import CirclePause from 'lucide-react-native/icons/circle-pause';
import SearchX from 'lucide-react-native/icons/search-x';
import type { SessionPlan } from '../domain/session/createSession';
import type { Session } from '../domain/session/sessionSchema';
import type { DrillRequest } from '../domain/study/drillPlans';
import { useFeedback } from './useFeedback';
import { useRootNavigation } from './useRootNavigation';
import { useStudyActions } from './useStudyStore';

/** Starts sessions and opens the player. A setup screen passes `replace`, so that Back does not return to it. */
export function useSessionLauncher(mode: 'push' | 'replace' = 'push') {
  const navigation = useRootNavigation();
  const actions = useStudyActions();
  const { showDialog } = useFeedback();

  function openSession(sessionId: string) {
    if (navigation.isFocused()) {
      navigation[mode]('Session', { sessionId });
    }
  }

  /** Offers to resume `session`, or to end it and then call `onEnded`. */
  function resolveConflict(session: Session, onEnded: () => void) {
    const endSession = () => {
      actions.dispatchSessionEvent(session.id, { kind: 'abandon' });
      onEnded();
    };
    showDialog({
      icon: CirclePause,
      title:
        session.type === 'fullTest'
          ? 'You have a test in progress'
          : 'You have practice in progress',
      message: `Finish “${session.title}” first, or end it now. The answers you entered will still be graded and kept.`,
      actions: [
        { label: 'Resume', onPress: () => openSession(session.id) },
        {
          label: 'End without a score',
          variant: 'secondary',
          onPress: endSession,
        },
      ],
      closeLabel: 'Cancel',
    });
  }

  /** `createPlan` runs again after a conflict, because ending a session changes what is unseen or due. */
  function launchPlan(createPlan: () => SessionPlan) {
    // The second half of a double tap arrives after the player has taken focus.
    if (!navigation.isFocused()) {
      return;
    }
    const result = actions.startSession(createPlan());
    if (result.status === 'started') {
      openSession(result.sessionId);
    } else if (result.status === 'conflict') {
      resolveConflict(result.session, () => launchPlan(createPlan));
    } else {
      showDialog({
        icon: SearchX,
        title: 'No questions to practice',
        message: 'Nothing fits right now. Try a different drill.',
        actions: [],
        closeLabel: 'OK',
      });
    }
  }

  return {
    openSession,
    resolveConflict,
    launchSession: (plan: SessionPlan) => launchPlan(() => plan),
    launchDrill: (request: DrillRequest) =>
      launchPlan(() => actions.planDrill(request)),
  };
}
