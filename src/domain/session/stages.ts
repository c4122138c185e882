import type { Section } from '../bank/taxonomy';
import { MINUTE_MS } from '../calendar';
import { computeSectionScore, selectRoute, type Scores } from '../scoring';
import { createFormModule, startModule } from './createSession';
import { gradeModule } from './moduleEdits';
import type { SessionContext } from './sessionContext';
import {
  countCorrect,
  getCurrentModule,
  listSectionModules,
} from './sessionQueries';
import type { Session, SessionModule } from './sessionSchema';

export const BREAK_MINUTES = 10;
export const FULL_TEST_MODULE_COUNT = 4;

export function replaceCurrentModule(
  session: Session,
  module: SessionModule,
): Session {
  return { ...session, modules: [...session.modules.slice(0, -1), module] };
}

function gradeCurrentModule(
  session: Session,
  context: SessionContext,
): Session {
  return replaceCurrentModule(
    session,
    gradeModule(getCurrentModule(session), context),
  );
}

export function isInLastModule(fullTest: Session): boolean {
  return fullTest.modules.length === FULL_TEST_MODULE_COUNT;
}

function scoreSection(session: Session, section: Section): number {
  const [module1CorrectCount = 0, module2CorrectCount = 0] = listSectionModules(
    session,
    section,
  ).map(countCorrect);
  const route = selectRoute(section, module1CorrectCount);
  return computeSectionScore({
    section,
    route,
    module1CorrectCount,
    module2CorrectCount,
  });
}

function scoreFullTest(session: Session): Scores {
  const RW = scoreSection(session, 'RW');
  const MATH = scoreSection(session, 'MATH');
  return { total: RW + MATH, RW, MATH };
}

/** Grades the current module and ends `session`. Only a completed full test gets scores. */
export function endSession(
  session: Session,
  status: 'completed' | 'abandoned',
  context: SessionContext,
): Session {
  const graded = gradeCurrentModule(session, context);
  return {
    ...graded,
    status,
    timer: null,
    visibleSinceMs: null,
    ending: { sequence: context.sequence, ...context.now },
    scores:
      status === 'completed' && session.type === 'fullTest'
        ? scoreFullTest(graded)
        : null,
  };
}

/** Grades the current module. A practice session completes, and a full test waits for its next stage. */
export function submitModule(
  session: Session,
  context: SessionContext,
): Session {
  if (session.type !== 'fullTest') {
    return endSession(session, 'completed', context);
  }
  const graded = gradeCurrentModule(session, context);
  return { ...graded, status: 'betweenModules', timer: null };
}

/** Starts whatever follows a submitted module or the break, with its countdown running from `startMs`. */
export function startNextStage(
  session: Session,
  startMs: number,
  context: SessionContext,
): Session {
  if (session.status === 'onBreak') {
    return startModule(
      session,
      createFormModule('MATH', 'none', session.timeMultiplier, context),
      startMs,
    );
  }
  if (session.status !== 'betweenModules') {
    return session;
  }
  if (isInLastModule(session)) {
    return endSession(session, 'completed', context);
  }
  const module = getCurrentModule(session);
  if (module.form?.route === 'none') {
    const route = selectRoute(module.form.section, countCorrect(module));
    return startModule(
      session,
      createFormModule(
        module.form.section,
        route,
        session.timeMultiplier,
        context,
      ),
      startMs,
    );
  }
  return {
    ...session,
    status: 'onBreak',
    timer: { remainingMs: BREAK_MINUTES * MINUTE_MS, checkpointMs: startMs },
  };
}
