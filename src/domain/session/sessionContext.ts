import type { ModuleForm, Question } from '../bank/types';
import type { LocalInstant } from '../calendar';

/** Everything that a session transition reads from outside the session. */
export interface SessionContext {
  now: LocalInstant;
  /** The next unused sequence number. */
  sequence: number;
  questionsById: ReadonlyMap<string, Question>;
  forms: readonly ModuleForm[];
  /** The latest start time of each form that was taken. */
  formStartTimes: Readonly<Record<string, number>>;
  isSeen(questionId: string): boolean;
  /** Whether an active session holds the question. */
  isRunning(questionId: string): boolean;
}
