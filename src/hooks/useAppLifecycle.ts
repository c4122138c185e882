import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStudyStore } from './useStudyStore';

const CLOCK_INTERVAL_MS = 500;
const SAVE_RETRY_INTERVAL_MS = 5000;

/** Connects the store to the passage of time, the foreground state and the store's notifications. */
export function useAppLifecycle(): void {
  const { store, actions, services } = useStudyStore();

  useEffect(() => {
    actions.refreshEntitlement();
    const unsubscribeFromBilling = services.billing.subscribeToChanges(
      actions.refreshEntitlement,
    );
    let isInBackground = AppState.currentState === 'background';

    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'background') {
          // This cannot wait for a render: the process may be suspended first.
          for (const { id, visibleSinceMs } of store.getState()
            .activeSessions) {
            if (visibleSinceMs !== null) {
              actions.dispatchSessionEvent(id, { kind: 'hide' });
            }
          }
          actions.saveNow();
        } else if (isInBackground) {
          actions.applyCachedAccess();
          actions.synchronizeClock({ wasAppClosed: true });
          actions.refreshEntitlement();
        }
        isInBackground = appState === 'background';
      },
    );

    const clockIntervalId = setInterval(() => {
      if (!isInBackground) {
        actions.synchronizeClock({ wasAppClosed: false });
      }
    }, CLOCK_INTERVAL_MS);
    const retryIntervalId = setInterval(() => {
      if (store.getState().hasSaveError) {
        actions.saveNow();
      }
    }, SAVE_RETRY_INTERVAL_MS);

    return () => {
      unsubscribeFromBilling();
      appStateSubscription.remove();
      clearInterval(clockIntervalId);
      clearInterval(retryIntervalId);
    };
  }, [store, actions, services]);
}
