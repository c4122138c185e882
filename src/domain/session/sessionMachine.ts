import { editModule, setResponse, type ModuleEdit } from './moduleEdits';
import type { SessionContext } from './sessionContext';
import {
  EMPTY_RESPONSE,
  getCurrentModule,
  getCurrentQuestionId,
} from './sessionQueries';
import type { Session } from './sessionSchema';
import {
  endSession,
  replaceCurrentModule,
  startNextStage,
  submitModule,
} from './stages';
import {
  checkpointTimer,
  getDeadlineMs,
  getRemainingMs,
  pauseTimer,
} from './timer';

/**
 * `stageKey` is the result of getStageKey when the student's tap began. An
 * event for an earlier stage is dropped, so it cannot land on the next one.
 */
export type SessionEvent =
  | { kind: 'synchronize' | 'show' | 'hide' | 'abandon' }
  | { kind: 'submit' | 'continue'; stageKey: string }
  | { kind: 'edit'; stageKey: string; edit: ModuleEdit };

export function getStageKey(session: Session): string {
  return `${session.modules.length}-${session.status}`;
}

/** Adds the on-screen time since the last event to the current question, unless it is already graded. */
function recordTimeSpent(session: Session, nowMs: number): Session {
  if (session.visibleSinceMs === null) {
    return session;
  }
  const module = getCurrentModule(session);
  const questionId = getCurrentQuestionId(module);
  const response = module.responses[questionId];
  const restarted = { ...session, visibleSinceMs: nowMs };
  if (module.submitted || response === undefined || response.grade !== null) {
    return restarted;
  }
  const elapsedMs = Math.min(
    Math.max(0, nowMs - session.visibleSinceMs),
    session.timer?.remainingMs ?? Infinity,
  );
  return replaceCurrentModule(
    restarted,
    setResponse(module, questionId, {
      ...response,
      timeSpentMs: response.timeSpentMs + elapsedMs,
    }),
  );
}

/** Applies the time that has passed. A module that expires off screen starts no further countdown. */
function applyElapsedTime(session: Session, context: SessionContext): Session {
  const { timer } = session;
  const nowMs = context.now.timeMs;
  if (timer === null) {
    return session;
  }
  if (getRemainingMs(timer, nowMs) > 0) {
    return { ...session, timer: checkpointTimer(timer, nowMs) };
  }
  if (session.status === 'onBreak') {
    return applyElapsedTime(
      startNextStage(session, getDeadlineMs(timer, nowMs), context),
      context,
    );
  }
  const submitted = submitModule(session, context);
  return session.visibleSinceMs === null
    ? submitted
    : startNextStage(submitted, nowMs, context);
}

function openCurrentQuestion(session: Session): Session {
  const module = getCurrentModule(session);
  const questionId = getCurrentQuestionId(module);
  const isVisible =
    session.visibleSinceMs !== null && session.status === 'inProgress';
  return isVisible && !(questionId in module.responses)
    ? replaceCurrentModule(
        session,
        setResponse(module, questionId, EMPTY_RESPONSE),
      )
    : session;
}

function applyEvent(
  session: Session,
  event: SessionEvent,
  context: SessionContext,
): Session {
  if (
    session.ending !== null ||
    ('stageKey' in event && event.stageKey !== getStageKey(session))
  ) {
    return session;
  }
  const nowMs = context.now.timeMs;
  const isAnswering = session.status === 'inProgress';
  switch (event.kind) {
    case 'synchronize':
      return session;
    case 'show':
      return { ...session, visibleSinceMs: nowMs };
    case 'hide':
      return { ...session, visibleSinceMs: null };
    case 'abandon':
      return endSession(session, 'abandoned', context);
    case 'continue':
      return startNextStage(session, nowMs, context);
    case 'submit':
      return isAnswering
        ? startNextStage(submitModule(session, context), nowMs, context)
        : session;
    case 'edit':
      return isAnswering
        ? replaceCurrentModule(
            session,
            editModule(getCurrentModule(session), event.edit, context),
          )
        : session;
  }
}

/** The session state machine. Elapsed time applies before `event`, so an answer after the deadline does not count. */
export function transitionSession(
  session: Session,
  event: SessionEvent,
  context: SessionContext,
): Session {
  const current = applyElapsedTime(
    recordTimeSpent(session, context.now.timeMs),
    context,
  );
  return openCurrentQuestion(applyEvent(current, event, context));
}

/** Stops the countdown at `timeMs`. The next transition resumes it. */
export function pauseSession(session: Session, timeMs: number): Session {
  return {
    ...session,
    visibleSinceMs: null,
    timer: session.timer && pauseTimer(session.timer, timeMs),
  };
}
