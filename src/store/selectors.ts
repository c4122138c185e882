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
