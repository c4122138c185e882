import {
  getCurrentModule,
  getResponse,
} from '../domain/session/sessionQueries';
import type { Session } from '../domain/session/sessionSchema';
import type { QuestionProgress } from '../domain/study/questionFilter';
import type { StudyState } from './storeCore';

export function selectQuestionProgress(state: StudyState): QuestionProgress {
  return {
    statuses: state.summaries.questionStatuses,
    revealedQuestions: state.revealedQuestions,
    bookmarks: state.bookmarks,
  };
}

/** Returns the session if it is in memory: active, or the last one that ended. */
export function selectSession(
  state: StudyState,
  sessionId: string,
): Session | undefined {
  const ended =
    state.lastEndedSession?.id === sessionId
      ? state.lastEndedSession
      : undefined;
  return (
    state.activeSessions.find(session => session.id === sessionId) ?? ended
  );
}

/** The questions of active sessions whose answers the student must not see yet. */
export function selectRunningQuestionIds(
  state: StudyState,
): ReadonlySet<string> {
  const modules = state.activeSessions
    .map(getCurrentModule)
    .filter(module => !module.submitted);
  return new Set(
    modules.flatMap(module =>
      module.questionIds.filter(id => getResponse(module, id).grade === null),
    ),
  );
}
