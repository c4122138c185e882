import type { Section } from '../bank/taxonomy';
import type { QuestionResponse, Session, SessionModule } from './sessionSchema';

export const EMPTY_RESPONSE: QuestionResponse = {
  answer: '',
  isAnswered: false,
  firstAnswered: null,
  marked: false,
  crossedOutChoices: [],
  highlightedSentences: [],
  timeSpentMs: 0,
  grade: null,
};

export interface SessionItem {
  questionId: string;
  /** 1-based within the module. */
  questionNumber: number;
  module: SessionModule;
  response: QuestionResponse;
}

export function getCurrentModule(session: Session): SessionModule {
  const module = session.modules[session.modules.length - 1];
  if (module === undefined) {
    throw new Error(`Session ${session.id} has no module`);
  }
  return module;
}

export function getCurrentQuestionId(module: SessionModule): string {
  const questionId = module.questionIds[module.currentIndex];
  if (questionId === undefined) {
    throw new Error(
      `currentIndex ${module.currentIndex} is outside questionIds`,
    );
  }
  return questionId;
}

export function getResponse(
  module: SessionModule,
  questionId: string,
): QuestionResponse {
  return module.responses[questionId] ?? EMPTY_RESPONSE;
}

export function listModuleItems(module: SessionModule): SessionItem[] {
  return module.questionIds.map((questionId, index) => ({
    questionId,
    questionNumber: index + 1,
    module,
    response: getResponse(module, questionId),
  }));
}

export function listSessionItems(session: Session): SessionItem[] {
  return session.modules.flatMap(listModuleItems);
}

export function isCorrectResponse(response: QuestionResponse): boolean {
  return response.grade?.outcome === 'correct';
}

/** Only an untimed module grades an answer before it is submitted. */
export function canCheckResponse(
  module: SessionModule,
  response: QuestionResponse,
): boolean {
  return (
    module.timeLimitMs === null &&
    response.isAnswered &&
    response.grade === null
  );
}

export function countCorrect(module: SessionModule): number {
  return Object.values(module.responses).filter(isCorrectResponse).length;
}

export function countAnswered(module: SessionModule): number {
  return Object.values(module.responses).filter(response => response.isAnswered)
    .length;
}

export function listSectionModules(
  session: Session,
  section: Section,
): SessionModule[] {
  return session.modules.filter(module => module.form?.section === section);
}

/**
 * Returns the session that must end before `candidate` can run. One full test
 * and one practice session may be active, with one timer between them.
 */
export function findConflictingSession(
  activeSessions: readonly Session[],
  candidate: Session,
): Session | undefined {
  const isTimed = getCurrentModule(candidate).timeLimitMs !== null;
  return activeSessions.find(
    session =>
      session.id !== candidate.id &&
      ((session.type === 'fullTest') === (candidate.type === 'fullTest') ||
        (isTimed && session.timer !== null)),
  );
}
