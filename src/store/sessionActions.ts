import {
  createSession,
  type SessionPlan,
} from '../domain/session/createSession';
import type { SessionContext } from '../domain/session/sessionContext';
import {
  transitionSession,
  type SessionEvent,
} from '../domain/session/sessionMachine';
import { findConflictingSession } from '../domain/session/sessionQueries';
import type { Session } from '../domain/session/sessionSchema';
import { isQuestionSeen } from '../domain/study/questionFilter';
import { applySessionTransition } from '../domain/study/studyRecords';
import { applySessionLifecycle } from '../domain/study/summaries';
import type { Bank } from '../services/bankLoader';
import { getSessionKey } from './persistence/storageFormat';
import { selectQuestionProgress } from './selectors';
import type { StoreCore } from './storeCore';

export type StartResult =
  | { status: 'started'; sessionId: string }
  | { status: 'conflict'; session: Session };

export function createSessionActions({ store, commit, getNow }: StoreCore) {
  function createContext(bank: Bank): SessionContext {
    const state = store.getState();
    const progress = selectQuestionProgress(state);
    return {
      now: getNow(),
      sequence: state.summaries.lastSequence + 1,
      questionsById: bank.questionsById,
      forms: bank.forms,
      formStartTimes: state.summaries.formStartTimes,
      isSeen: questionId => isQuestionSeen(progress, questionId),
    };
  }

  /** Does nothing while the app is locked or once the session has ended. */
  function dispatchSessionEvent(sessionId: string, event: SessionEvent): void {
    const state = store.getState();
    const previous = state.activeSessions.find(
      session => session.id === sessionId,
    );
    if (previous === undefined || state.bank === null) {
      return;
    }
    const context = createContext(state.bank);
    const next = transitionSession(previous, event, context);
    const today = context.now.date;
    const records = applySessionTransition(
      state,
      { previous, next },
      { today, dailyGoal: state.settings.dailyGoal },
    );
    const activeSessions = state.activeSessions
      .map(session => (session === previous ? next : session))
      .filter(session => session.ending === null);
    const lastEndedSession =
      next.ending === null ? state.lastEndedSession : next;
    commit(
      { ...records, activeSessions, lastEndedSession, today },
      { [getSessionKey(sessionId)]: next },
    );
  }

  function startSession(plan: SessionPlan): StartResult {
    const { bank, settings, summaries, activeSessions } = store.getState();
    if (bank === null) {
      throw new Error(
        `Cannot start a session of type ${plan.type} while the app is locked`,
      );
    }
    const session = createSession(
      plan,
      settings.timeMultiplier,
      createContext(bank),
    );
    const conflict = findConflictingSession(activeSessions, session);
    if (conflict !== undefined) {
      return { status: 'conflict', session: conflict };
    }
    commit({
      activeSessions: [...activeSessions, session],
      summaries: applySessionLifecycle(summaries, session),
    });
    return { status: 'started', sessionId: session.id };
  }

  return { dispatchSessionEvent, startSession };
}

export type SessionActions = ReturnType<typeof createSessionActions>;
