import type { Section } from '../bank/taxonomy';
import type { ModuleForm } from '../bank/types';
import type { SessionContext } from './sessionContext';

/**
 * Prefers a form that was never taken, and among those the one with the fewest
 * seen questions. When all were taken, returns the least recently taken.
 * In both cases, a form that shares questions with an active session comes last.
 */
export function selectForm(
  section: Section,
  route: ModuleForm['route'],
  {
    forms,
    formStartTimes,
    isSeen,
    isRunning,
  }: Pick<SessionContext, 'forms' | 'formStartTimes' | 'isSeen' | 'isRunning'>,
): ModuleForm {
  const [best] = forms
    .filter(form => form.section === section && form.route === route)
    .map(form => ({
      form,
      startTimeMs: formStartTimes[form.id] ?? 0,
      runningCount: form.questionIds.filter(isRunning).length,
      seenCount: form.questionIds.filter(isSeen).length,
    }))
    .sort(
      (first, second) =>
        Math.sign(first.startTimeMs) - Math.sign(second.startTimeMs) ||
        first.runningCount - second.runningCount ||
        first.startTimeMs - second.startTimeMs ||
        first.seenCount - second.seenCount,
    );
  if (best === undefined) {
    throw new Error(
      `The bank has no form with section ${section} and route ${route}`,
    );
  }
  return best.form;
}
