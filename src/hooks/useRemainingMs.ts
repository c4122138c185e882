import { useEffect, useState } from 'react';
import { SECOND_MS } from '../domain/calendar';
import { getRemainingMs } from '../domain/session/timer';
import { selectSession } from '../store/selectors';
import { useStudyStore } from './useStudyStore';
import type { StudyStore } from '../store/createStudyStore';

const POLL_INTERVAL_MS = 250;

function readRemainingMs(
  { store, services }: StudyStore,
  sessionId: string,
): number {
  const timer = selectSession(store.getState(), sessionId)?.timer;
  const remainingMs = timer
    ? getRemainingMs(timer, services.clock.getTimeMs())
    : 0;
  return Math.ceil(remainingMs / SECOND_MS) * SECOND_MS;
}

/** The session's countdown in whole seconds. Only the calling component re-renders as it runs. */
export function useRemainingMs(sessionId: string): number {
  const studyStore = useStudyStore();
  const [remainingMs, setRemainingMs] = useState(() =>
    readRemainingMs(studyStore, sessionId),
  );
  useEffect(() => {
    const intervalId = setInterval(
      () => setRemainingMs(readRemainingMs(studyStore, sessionId)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [studyStore, sessionId]);
  return remainingMs;
}
