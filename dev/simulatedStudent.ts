import { CHOICE_LETTERS } from '../src/domain/bank/taxonomy';
import type { Question } from '../src/domain/bank/types';
import { isCorrectAnswer } from '../src/domain/grading';
import type { ModuleEdit } from '../src/domain/session/moduleEdits';
import { getStageKey } from '../src/domain/session/sessionMachine';
import { getCurrentModule } from '../src/domain/session/sessionQueries';
import type { Session } from '../src/domain/session/sessionSchema';
import type { SessionPlan } from '../src/domain/session/createSession';
import type { StudyStore } from '../src/store/createStudyStore';
import { selectActiveSession } from '../src/store/selectors';

/** An answer that grades as `isCorrect`. */
export function chooseAnswer(question: Question, isCorrect: boolean): string {
  const candidates =
    question.format === 'mcq'
      ? CHOICE_LETTERS
      : [
          question.correctAnswer,
          '1',
          '2',
          '9999',
          ...listDecimalForms(question.correctAnswer),
        ];
  const answer = candidates.find(
    candidate =>
      isCorrectAnswer(question, candidate) === isCorrect &&
      (isCorrect || candidate.length <= 4),
  );
  if (answer === undefined) {
    throw new Error(
      `No candidate answer to ${question.id} has isCorrect = ${isCorrect}`,
    );
  }
  return answer;
}

/** The field-filling decimal of an exact answer that is too long to enter. */
function listDecimalForms(exactAnswer: string): string[] {
  const [numerator = 0, denominator = 1] = exactAnswer.split('/').map(Number);
  const value = numerator / denominator;
  return [value.toFixed(6).slice(0, value < 0 ? 6 : 5)];
}

/** Drives the real store through the same actions that the screens dispatch. */
export function createSimulatedStudent({ store, actions }: StudyStore) {
  function findSession(sessionId: string): Session | undefined {
    return selectActiveSession(store.getState(), sessionId);
  }

  function requireSession(sessionId: string): Session {
    const session = findSession(sessionId);
    if (session === undefined) {
      throw new Error(`Session ${sessionId} is not active`);
    }
    return session;
  }

  function startSession(plan: SessionPlan): string {
    const result = actions.startSession(plan);
    if (result.status !== 'started') {
      throw new Error(
        `A session of type ${plan.type} did not start: ${result.status}`,
      );
    }
    actions.dispatchSessionEvent(result.sessionId, { kind: 'show' });
    return result.sessionId;
  }

  function editModule(sessionId: string, edit: ModuleEdit): void {
    actions.dispatchSessionEvent(sessionId, {
      kind: 'edit',
      stageKey: getStageKey(requireSession(sessionId)),
      edit,
    });
  }

  /** Submits the current module, or ends the break or the wait after an expired module. */
  function finishStage(sessionId: string): void {
    const session = requireSession(sessionId);
    actions.dispatchSessionEvent(sessionId, {
      kind: session.status === 'inProgress' ? 'submit' : 'continue',
      stageKey: getStageKey(session),
    });
  }

  /** `decideCorrectness` runs while the question is open, and may advance the clock. */
  function answerModule(
    sessionId: string,
    decideCorrectness: (question: Question, questionIndex: number) => boolean,
  ): void {
    getCurrentModule(requireSession(sessionId)).questionIds.forEach(
      (questionId, questionIndex) => {
        const question = store.getState().bank?.questionsById.get(questionId);
        editModule(sessionId, { kind: 'navigate', questionIndex });
        if (question !== undefined) {
          editModule(sessionId, {
            kind: 'answer',
            questionId,
            answer: chooseAnswer(
              question,
              decideCorrectness(question, questionIndex),
            ),
          });
        }
      },
    );
  }

  function completeSession(
    plan: SessionPlan,
    decideCorrectness: (question: Question, questionIndex: number) => boolean,
  ): string {
    const sessionId = startSession(plan);
    while (findSession(sessionId) !== undefined) {
      if (requireSession(sessionId).status === 'inProgress') {
        answerModule(sessionId, decideCorrectness);
      }
      finishStage(sessionId);
    }
    return sessionId;
  }

  return {
    requireSession,
    startSession,
    editModule,
    finishStage,
    answerModule,
    completeSession,
  };
}
