import { useIsFocused } from '@react-navigation/native';
import { Fragment, useEffect } from 'react';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { StoredSession } from '../../components/StoredSession';
import { getStageKey } from '../../domain/session/sessionMachine';
import type { Session } from '../../domain/session/sessionSchema';
import { useIsForeground } from '../../hooks/useIsForeground';
import {
  useServices,
  useStudyActions,
  useStudyState,
} from '../../hooks/useStudyStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectActiveSession } from '../../store/selectors';
import { QuestionPlayer } from '../player/QuestionPlayer';
import { SessionResults } from '../results/SessionResults';
import { BreakStage } from './BreakStage';
import { ExpiredModuleStage } from './ExpiredModuleStage';
import { StageContext } from './stageContext';

/** Tells the state machine when the session is on screen, and keeps the display awake during a countdown. */
function useSessionVisibility(sessionId: string, hasCountdown: boolean) {
  const { dispatchSessionEvent } = useStudyActions();
  const { wakeLock } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;

  useEffect(() => {
    if (isVisible) {
      dispatchSessionEvent(sessionId, { kind: 'show' });
      return () => dispatchSessionEvent(sessionId, { kind: 'hide' });
    }
  }, [dispatchSessionEvent, sessionId, isVisible]);

  useEffect(() => {
    if (isVisible && hasCountdown) {
      wakeLock.setEnabled(true);
      return () => wakeLock.setEnabled(false);
    }
  }, [wakeLock, isVisible, hasCountdown]);
}

function ActiveStage({ status }: { status: Session['status'] }) {
  switch (status) {
    case 'onBreak':
      return <BreakStage />;
    case 'betweenModules':
      return <ExpiredModuleStage />;
    default:
      return <QuestionPlayer />;
  }
}

export function SessionScreen({
  navigation,
  route,
}: RootScreenProps<'Session'>) {
  const { sessionId } = route.params;
  const stage = useStudyState(state => {
    const session = selectActiveSession(state, sessionId);
    return (
      session && {
        sessionId,
        stageKey: getStageKey(session),
        status: session.status,
        hasCountdown: session.timer !== null,
      }
    );
  });
  useSessionVisibility(sessionId, stage?.hasCountdown ?? false);

  // Panning the graph must not start iOS's swipe-back gesture.
  const hasEnded = stage === undefined;
  useEffect(
    () => navigation.setOptions({ gestureEnabled: hasEnded }),
    [navigation, hasEnded],
  );

  return (
    <Fragment key={stage?.stageKey}>
      {stage ? (
        <StageContext value={stage}>
          <ActiveStage status={stage.status} />
        </StageContext>
      ) : (
        <StoredSession
          sessionId={sessionId}
          renderSession={session => <SessionResults session={session} />}
        />
      )}
      <DoubleTapGuard />
    </Fragment>
  );
}
