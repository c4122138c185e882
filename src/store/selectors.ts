import { getResponse } from '../domain/session/sessionQueries';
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

export function selectActiveSession(
  state: StudyState,
  sessionId: string,
): Session | undefined {
  return state.activeSessions.find(session => session.id === sessionId);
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
  return selectActiveSession(state, sessionId) ?? ended;
}

/** A full test withholds even its submitted modules. */
function listWithheldQuestionIds(session: Session): string[] {
  return session.modules.flatMap(module =>
    module.questionIds.filter(
      id =>
        session.type === 'fullTest' || getResponse(module, id).grade === null,
    ),
  );
}

/** The questions of active sessions whose answers the student must not see yet. */
export function selectWithheldQuestionIds(
  state: StudyState,
): ReadonlySet<string> {
  return new Set(state.activeSessions.flatMap(listWithheldQuestionIds));
}
