import { chooseAnswer } from '../../dev/simulatedStudent';
import type { Question } from '../../src/domain/bank/types';
import { getCurrentModule } from '../../src/domain/session/sessionQueries';
import type { Session } from '../../src/domain/session/sessionSchema';
import { loadBank } from '../../src/services/bankLoader';
import { KEY_PREFIXES } from '../../src/store/persistence/storageFormat';
import type { AppDriver } from './appDriver';

const KEYPAD_LABELS: Record<string, string> = {
  '/': 'Fraction bar',
  '-': 'Minus',
  '.': 'Decimal point',
};

async function readSessions(app: AppDriver): Promise<Session[]> {
  const entries = Object.entries(await app.readStoredData()).filter(([key]) =>
    key.startsWith(KEY_PREFIXES.session),
  );
  return entries
    .map(([, text]): Session => JSON.parse(text ?? ''))
    .sort((first, second) => first.startSequence - second.startSequence);
}

/** The questions of the module on screen, read from storage so that a test knows their keys. */
export async function readModuleQuestions(app: AppDriver): Promise<Question[]> {
  await app.findRole('button', /^Question \d+ of \d+$/).click({ trial: true });
  const session = (await readSessions(app)).findLast(
    candidate => candidate.visibleSinceMs !== null,
  );
  if (session === undefined) {
    throw new Error('No stored session is on screen');
  }
  const { questionsById } = await loadBank();
  return getCurrentModule(session).questionIds.flatMap(
    id => questionsById.get(id) ?? [],
  );
}

export async function typeOnKeypad(
  app: AppDriver,
  entry: string,
): Promise<void> {
  for (const character of entry) {
    await app.tap(KEYPAD_LABELS[character] ?? character);
  }
}

export async function answerQuestion(
  app: AppDriver,
  question: Question,
  isCorrect: boolean,
): Promise<void> {
  const answer = chooseAnswer(question, isCorrect);
  await (question.format === 'mcq'
    ? app.tap(new RegExp(`^${answer}\\. `), 'radio')
    : typeOnKeypad(app, answer));
}

export async function openNavigator(app: AppDriver): Promise<void> {
  await app.tap(/^Question \d+ of \d+$/);
}

export async function goToQuestion(
  app: AppDriver,
  questionNumber: number,
): Promise<void> {
  await openNavigator(app);
  await app.tap(new RegExp(`^Question ${questionNumber},`));
}

/** Answers every question of a timed module, the first `correctCount` correctly, and submits it. */
export async function completeTimedModule(
  app: AppDriver,
  correctCount: number,
): Promise<Question[]> {
  const questions = await readModuleQuestions(app);
  for (const [index, question] of questions.entries()) {
    await answerQuestion(app, question, index < correctCount);
    await app.tap(index < questions.length - 1 ? 'Next' : 'Finish');
  }
  await app.tap(/^(Submit module|Finish and see results)$/);
  return questions;
}

/** Answers and checks every question of an untimed session, the first `correctCount` correctly. */
export async function completeUntimedDrill(
  app: AppDriver,
  correctCount: number,
): Promise<Question[]> {
  const questions = await readModuleQuestions(app);
  for (const [index, question] of questions.entries()) {
    await answerQuestion(app, question, index < correctCount);
    await app.tap('Check');
    await app.tap(index < questions.length - 1 ? 'Next' : 'Finish');
  }
  return questions;
}

export async function submitIncompleteModule(app: AppDriver): Promise<void> {
  await openNavigator(app);
  await app.tap(/^(Submit module|Finish and see results)$/);
  await app.tap('Submit anyway');
}

export async function startFullTest(app: AppDriver): Promise<void> {
  await app.tap('Full test');
  await app.tap('Start the test');
}

export async function startMathModule(app: AppDriver): Promise<void> {
  await app.tap('Module');
  await app.tap(/^Math/, 'radio');
  await app.tap('Start module');
}

export async function leavePlayer(app: AppDriver): Promise<void> {
  await app.tap('Leave');
  await app.tap('Leave for now');
}
