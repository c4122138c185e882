import {
  StackActions,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useFeedback } from '../hooks/useFeedback';
import { useStudyActions, useStudyState } from '../hooks/useStudyStore';
import type { RootStackParams } from './routes';

/** Opens the result of a module that expired while the app was closed. While it is open, a toast suffices. */
export function useExpiryNavigation(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParams>,
  isReady: boolean,
): void {
  const expiry = useStudyState(state =>
    state.bank !== null && state.settings.onboarded ? state.expiry : null,
  );
  const isStillActive = useStudyState(state =>
    state.summaries.activeSessionIds.some(id => id === state.expiry?.sessionId),
  );
  const { dismissExpiry } = useStudyActions();
  const { showToast } = useFeedback();

  useEffect(() => {
    if (expiry === null || !isReady) {
      return;
    }
    dismissExpiry();
    const route = navigationRef.getCurrentRoute();
    const isOnScreen =
      route?.name === 'Session' && route.params.sessionId === expiry.sessionId;
    if (expiry.wasAppClosed && !isOnScreen) {
      navigationRef.dispatch(
        StackActions.push('Session', { sessionId: expiry.sessionId }),
      );
    }
    // A full test's next screen explains the expiry itself.
    if (!expiry.wasAppClosed || !isStillActive) {
      showToast('Time ran out, so your answers were submitted.');
    }
  }, [expiry, isReady, isStillActive, navigationRef, dismissExpiry, showToast]);
}
