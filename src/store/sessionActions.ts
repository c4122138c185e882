import { createSeededRandom } from '../domain/random';
import {
  createSession,
  type DrillPlan,
  type SessionPlan,
} from '../domain/session/createSession';
import type { SessionContext } from '../domain/session/sessionContext';
import {
  transitionSession,
  type SessionEvent,
} from '../domain/session/sessionMachine';
import {
  findConflictingSession,
  getCurrentModule,
} from '../domain/session/sessionQueries';
import type { Session } from '../domain/session/sessionSchema';
import { createDrillPlan, type DrillRequest } from '../domain/study/drillPlans';
import {
  excludeQuestions,
  isQuestionSeen,
} from '../domain/study/questionFilter';
import { applySessionTransition } from '../domain/study/studyRecords';
import { applySessionLifecycle } from '../domain/study/summaries';
import type { Bank } from '../services/bankLoader';
import { getSessionKey } from './persistence/storageFormat';
import {
  selectActiveSession,
  selectQuestionProgress,
  selectWithheldQuestionIds,
} from './selectors';
import type { StoreCore } from './storeCore';

export type StartResult =
  | { status: 'started'; sessionId: string }
  | { status: 'conflict'; session: Session }
  | { status: 'empty' };

export function createSessionActions({
  store,
  commitChanges,
  getNow,
}: StoreCore) {
  function requireBank(): Bank {
    const { bank } = store.getState();
    if (bank === null) {
      throw new Error('The bank is unavailable while the app is locked');
    }
    return bank;
  }

  function createContext(): SessionContext {
    const bank = requireBank();
    const state = store.getState();
    const progress = selectQuestionProgress(state);
    return {
      now: getNow(),
      sequence: state.summaries.lastSequence + 1,
      questionsById: bank.questionsById,
      forms: bank.forms,
      formStartTimes: state.summaries.formStartTimes,
      isSeen: questionId => isQuestionSeen(progress, questionId),
      isRunning: questionId =>
        state.activeSessions.some(session =>
          getCurrentModule(session).questionIds.includes(questionId),
        ),
    };
  }

  /** Does nothing while the app is locked or once the session has ended. */
  function dispatchSessionEvent(sessionId: string, event: SessionEvent): void {
    const state = store.getState();
    const previous = selectActiveSession(state, sessionId);
    if (previous === undefined || state.bank === null) {
      return;
    }
    const context = createContext();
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
    commitChanges(
      { ...records, activeSessions, lastEndedSession, today },
      { [getSessionKey(sessionId)]: next },
    );
  }

  function planDrill(request: DrillRequest): DrillPlan {
    const state = store.getState();
    const now = getNow();
    return createDrillPlan(request, {
      availableQuestions: excludeQuestions(
        requireBank().questions,
        selectWithheldQuestionIds(state),
      ),
      progress: selectQuestionProgress(state),
      recentByDomain: state.summaries.recentByDomain,
      reviewItems: state.reviewItems,
      today: now.date,
      random: createSeededRandom(now.timeMs + state.summaries.lastSequence),
    });
  }

  function startSession(plan: SessionPlan): StartResult {
    const { settings, summaries, activeSessions } = store.getState();
    if ('questions' in plan && plan.questions.length === 0) {
      // An active session may hold the questions that the plan lacks.
      const session =
        activeSessions.find(({ type }) => type !== 'fullTest') ??
        activeSessions[0];
      return session ? { status: 'conflict', session } : { status: 'empty' };
    }
    const session = createSession(
      plan,
      settings.timeMultiplier,
      createContext(),
    );
    const conflict = findConflictingSession(activeSessions, session);
    if (conflict !== undefined) {
      return { status: 'conflict', session: conflict };
    }
    commitChanges({
      activeSessions: [...activeSessions, session],
      summaries: applySessionLifecycle(summaries, session),
    });
    return { status: 'started', sessionId: session.id };
  }

  return { dispatchSessionEvent, planDrill, startSession };
}

export type SessionActions = ReturnType<typeof createSessionActions>;
