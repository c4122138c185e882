import { SECOND_MS } from '../domain/calendar';
import type { Timer } from '../domain/session/timer';
import { getRemainingMs } from '../domain/session/timer';
import { selectSession } from './selectors';
import type { SessionActions } from './sessionActions';
import type { StoreCore } from './storeCore';

/** Bounds the time that setting the clock back can recover. */
const CHECKPOINT_INTERVAL_MS = 10 * SECOND_MS;

function isCheckpointDue(timer: Timer, nowMs: number): boolean {
  if (timer.checkpointMs === null || getRemainingMs(timer, nowMs) === 0) {
    return true;
  }
  return (
    nowMs < timer.checkpointMs ||
    nowMs - timer.checkpointMs >= CHECKPOINT_INTERVAL_MS
  );
}

export function createClockActions(
  { store, getNow }: StoreCore,
  { dispatchSessionEvent }: SessionActions,
) {
  /** Applies the current time to the date and to the running countdown. */
  function synchronizeClock({ wasAppClosed }: { wasAppClosed: boolean }): void {
    const now = getNow();
    if (now.date !== store.getState().today) {
      store.setState({ today: now.date });
    }
    for (const { id, timer, visibleSinceMs } of store.getState()
      .activeSessions) {
      if (timer !== null && isCheckpointDue(timer, now.timeMs)) {
        dispatchSessionEvent(id, { kind: 'synchronize' });
        if (
          visibleSinceMs === null &&
          selectSession(store.getState(), id)?.timer === null
        ) {
          store.setState({ expiry: { sessionId: id, wasAppClosed } });
        }
      }
    }
  }

  return { synchronizeClock };
}
