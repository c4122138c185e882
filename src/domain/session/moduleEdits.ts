import type { ChoiceLetter } from '../bank/taxonomy';
import type { CalculatorState } from '../calculator/calculatorState';
import { toggleItem } from '../collections';
import { findEntryError, isCorrectAnswer } from '../grading';
import type { SessionContext } from './sessionContext';
import { canCheckResponse, getResponse } from './sessionQueries';
import type { QuestionResponse, SessionModule } from './sessionSchema';

export type ResponseEdit =
  | { kind: 'answer'; answer: string }
  | { kind: 'toggleMark' }
  | { kind: 'toggleCrossOut'; letter: ChoiceLetter }
  | { kind: 'toggleHighlight'; sentenceIndex: number }
  | { kind: 'check' };

export type ModuleEdit =
  | (ResponseEdit & { questionId: string })
  | { kind: 'navigate'; questionIndex: number }
  | { kind: 'calculator'; calculator: CalculatorState };

export function setResponse(
  module: SessionModule,
  questionId: string,
  response: QuestionResponse,
): SessionModule {
  return {
    ...module,
    responses: { ...module.responses, [questionId]: response },
  };
}

/** A response is graded once. One whose question has left the bank stays ungraded. */
function gradeResponse(
  response: QuestionResponse,
  questionId: string,
  context: SessionContext,
): QuestionResponse {
  const question = context.questionsById.get(questionId);
  if (question === undefined || response.grade !== null) {
    return response;
  }
  const answeredOutcome = isCorrectAnswer(question, response.answer)
    ? 'correct'
    : 'incorrect';
  return {
    ...response,
    grade: {
      outcome: response.isAnswered ? answeredOutcome : 'omitted',
      subskill: question.subskill,
      difficulty: question.difficulty,
      sequence: context.sequence,
    },
  };
}

export function gradeModule(
  module: SessionModule,
  context: SessionContext,
): SessionModule {
  const responses = Object.fromEntries(
    Object.entries(module.responses).map(([questionId, response]) => [
      questionId,
      gradeResponse(response, questionId, context),
    ]),
  );
  return { ...module, responses, submitted: true, calculator: null };
}

function enterAnswer(
  response: QuestionResponse,
  answer: string,
  questionId: string,
  context: SessionContext,
): QuestionResponse {
  const isNumeric = context.questionsById.get(questionId)?.format === 'spr';
  const isAnswered = isNumeric
    ? findEntryError(answer) === null
    : answer !== '';
  return {
    ...response,
    answer,
    isAnswered,
    firstAnswered: response.firstAnswered ?? (isAnswered ? context.now : null),
    crossedOutChoices: response.crossedOutChoices.filter(
      letter => letter !== answer,
    ),
  };
}

function editResponse(
  module: SessionModule,
  questionId: string,
  edit: ResponseEdit,
  context: SessionContext,
): QuestionResponse {
  const response = getResponse(module, questionId);
  const isGraded = response.grade !== null;
  switch (edit.kind) {
    case 'answer':
      return isGraded
        ? response
        : enterAnswer(response, edit.answer, questionId, context);
    case 'toggleMark':
      return { ...response, marked: !response.marked };
    case 'toggleHighlight':
      return {
        ...response,
        highlightedSentences: toggleItem(
          response.highlightedSentences,
          edit.sentenceIndex,
        ),
      };
    case 'toggleCrossOut': {
      const deselected =
        response.answer === edit.letter && !isGraded
          ? enterAnswer(response, '', questionId, context)
          : response;
      return {
        ...deselected,
        crossedOutChoices: toggleItem(response.crossedOutChoices, edit.letter),
      };
    }
    case 'check':
      return canCheckResponse(module, response)
        ? gradeResponse(response, questionId, context)
        : response;
  }
}

export function editModule(
  module: SessionModule,
  edit: ModuleEdit,
  context: SessionContext,
): SessionModule {
  switch (edit.kind) {
    case 'navigate':
      return edit.questionIndex in module.questionIds
        ? { ...module, currentIndex: edit.questionIndex }
        : module;
    case 'calculator':
      return { ...module, calculator: edit.calculator };
    default:
      return module.questionIds.includes(edit.questionId)
        ? setResponse(
            module,
            edit.questionId,
            editResponse(module, edit.questionId, edit, context),
          )
        : module;
  }
}
