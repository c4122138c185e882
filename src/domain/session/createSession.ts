import type { Section } from '../bank/taxonomy';
import type { ModuleForm, Question } from '../bank/types';
import { SECOND_MS } from '../calendar';
import { SECTION_RULES } from '../scoring';
import { selectForm } from './formSelection';
import type { SessionContext } from './sessionContext';
import type { Session, SessionModule, SessionType } from './sessionSchema';
import { describeForm } from './sessionTitles';

export interface DrillPlan {
  type: Exclude<SessionType, 'fullTest' | 'module'>;
  title: string;
  questions: readonly Question[];
  isTimed: boolean;
}

export type SessionPlan =
  | { type: 'fullTest' }
  | { type: 'module'; section: Section; route: ModuleForm['route'] }
  | DrillPlan;

export function computeTestPaceMs(
  questions: readonly Pick<Question, 'section'>[],
): number {
  return questions.reduce(
    (totalMs, { section }) =>
      totalMs + SECTION_RULES[section].secondsPerQuestion * SECOND_MS,
    0,
  );
}

function createModule(
  form: SessionModule['form'],
  questionIds: string[],
  timeLimitMs: number | null,
  context: SessionContext,
): SessionModule {
  return {
    form,
    questionIds,
    previouslySeenCount: questionIds.filter(context.isSeen).length,
    timeLimitMs,
    startedAtMs: context.now.timeMs,
    submitted: false,
    currentIndex: 0,
    responses: {},
    calculator: null,
  };
}

export function createFormModule(
  section: Section,
  route: ModuleForm['route'],
  timeMultiplier: number,
  context: SessionContext,
): SessionModule {
  const { id, questionIds, timeLimitSec } = selectForm(section, route, context);
  return createModule(
    { id, section, route },
    questionIds,
    timeLimitSec * SECOND_MS * timeMultiplier,
    context,
  );
}

/** Appends `module` to `session`, with its countdown starting at `startMs`. */
export function startModule(
  session: Session,
  module: SessionModule,
  startMs: number,
): Session {
  return {
    ...session,
    status: 'inProgress',
    modules: [...session.modules, { ...module, startedAtMs: startMs }],
    timer:
      module.timeLimitMs === null
        ? null
        : { remainingMs: module.timeLimitMs, checkpointMs: startMs },
  };
}

function resolvePlan(
  plan: SessionPlan,
  timeMultiplier: number,
  context: SessionContext,
): { title: string; module: SessionModule } {
  switch (plan.type) {
    case 'fullTest':
      return {
        title: 'Full test',
        module: createFormModule('RW', 'none', timeMultiplier, context),
      };
    case 'module':
      return {
        title: describeForm(plan),
        module: createFormModule(
          plan.section,
          plan.route,
          timeMultiplier,
          context,
        ),
      };
    default: {
      const timeLimitMs = plan.isTimed
        ? computeTestPaceMs(plan.questions) * timeMultiplier
        : null;
      return {
        title: plan.title,
        module: createModule(
          null,
          plan.questions.map(question => question.id),
          timeLimitMs,
          context,
        ),
      };
    }
  }
}

export function createSession(
  plan: SessionPlan,
  timeMultiplier: Session['timeMultiplier'],
  context: SessionContext,
): Session {
  const { title, module } = resolvePlan(plan, timeMultiplier, context);
  const session: Session = {
    id: `${context.sequence}-${context.now.timeMs}`,
    type: plan.type,
    title,
    status: 'inProgress',
    timeMultiplier,
    startSequence: context.sequence,
    modules: [],
    timer: null,
    visibleSinceMs: null,
    ending: null,
    scores: null,
  };
  return startModule(session, module, context.now.timeMs);
}
