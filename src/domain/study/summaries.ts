import { z } from 'zod';
import {
  DOMAINS,
  getDomainSection,
  getSubskillDomain,
  SECTIONS,
  SUBSKILLS,
} from '../bank/taxonomy';
import { listSessionItems } from '../session/sessionQueries';
import {
  scoresSchema,
  type Grade,
  type Session,
  type SessionType,
} from '../session/sessionSchema';

export const RECENT_ANSWER_COUNT = 40;
const HARD_ANSWER_WEIGHT = 1.5;

/** The weight of each recent answer, oldest first: positive if correct, negative if incorrect. */
const signedWeightsSchema = z.array(z.number());

const sectionSummarySchema = z.object({
  /** Counts exclude Review, whose questions the student has seen explained. */
  answeredCount: z.int(),
  correctCount: z.int(),
  recentTimesMs: z.array(z.number()),
});

const testScoreSchema = z.object({
  sessionId: z.string(),
  date: z.iso.date(),
  scores: scoresSchema,
});

/** Everything here can be rebuilt from the sessions. */
export const summariesSchema = z.object({
  lastSequence: z.int(),
  activeSessionIds: z.array(z.string()),
  endedSessionCount: z.int(),
  questionStatuses: z.record(z.string(), z.enum(['correct', 'missed'])),
  recentByDomain: z.partialRecord(z.enum(DOMAINS), signedWeightsSchema),
  recentBySubskill: z.partialRecord(z.enum(SUBSKILLS), signedWeightsSchema),
  sections: z.record(z.enum(SECTIONS), sectionSummarySchema),
  formStartTimes: z.record(z.string(), z.number()),
  testScores: z.array(testScoreSchema),
});

export type Summaries = z.infer<typeof summariesSchema>;
export type TestScore = z.infer<typeof testScoreSchema>;

const EMPTY_SECTION_SUMMARY = {
  answeredCount: 0,
  correctCount: 0,
  recentTimesMs: [],
};

export const EMPTY_SUMMARIES: Summaries = {
  lastSequence: 0,
  activeSessionIds: [],
  endedSessionCount: 0,
  questionStatuses: {},
  recentByDomain: {},
  recentBySubskill: {},
  sections: { RW: EMPTY_SECTION_SUMMARY, MATH: EMPTY_SECTION_SUMMARY },
  formStartTimes: {},
  testScores: [],
};

export interface GradedAnswer extends Grade {
  questionId: string;
  sessionType: SessionType;
  timeSpentMs: number;
}

/** The grades in `session` whose sequence is greater than `afterSequence`, in question order. */
export function listGradedAnswers(
  session: Session,
  afterSequence: number,
): GradedAnswer[] {
  return listSessionItems(session).flatMap(
    ({ questionId, response: { grade, timeSpentMs } }) =>
      grade !== null && grade.sequence > afterSequence
        ? [{ ...grade, questionId, sessionType: session.type, timeSpentMs }]
        : [],
  );
}

function appendRecent(
  values: readonly number[] | undefined,
  value: number,
): number[] {
  return [...(values ?? []), value].slice(-RECENT_ANSWER_COUNT);
}

/** `answers` must be in sequence order. */
export function applyGradedAnswers(
  summaries: Summaries,
  answers: readonly GradedAnswer[],
): Summaries {
  if (answers.length === 0) {
    return summaries;
  }
  const updated = {
    ...summaries,
    questionStatuses: { ...summaries.questionStatuses },
    recentByDomain: { ...summaries.recentByDomain },
    recentBySubskill: { ...summaries.recentBySubskill },
    sections: { ...summaries.sections },
  };
  for (const {
    questionId,
    outcome,
    subskill,
    difficulty,
    sequence,
    sessionType,
    timeSpentMs,
  } of answers) {
    const isCorrect = outcome === 'correct';
    updated.lastSequence = Math.max(updated.lastSequence, sequence);
    updated.questionStatuses[questionId] = isCorrect ? 'correct' : 'missed';
    if (outcome === 'omitted') {
      continue;
    }
    const domain = getSubskillDomain(subskill);
    const signedWeight =
      (isCorrect ? 1 : -1) * (difficulty === 'hard' ? HARD_ANSWER_WEIGHT : 1);
    updated.recentByDomain[domain] = appendRecent(
      updated.recentByDomain[domain],
      signedWeight,
    );
    updated.recentBySubskill[subskill] = appendRecent(
      updated.recentBySubskill[subskill],
      signedWeight,
    );
    if (sessionType !== 'review') {
      const section = getDomainSection(domain);
      const { answeredCount, correctCount, recentTimesMs } =
        updated.sections[section];
      updated.sections[section] = {
        answeredCount: answeredCount + 1,
        correctCount: correctCount + Number(isCorrect),
        recentTimesMs: appendRecent(recentTimesMs, timeSpentMs),
      };
    }
  }
  return updated;
}

/**
 * Records the start, the forms and the end of `session`. Call it at most once
 * after the session has ended. Returns `summaries` itself if nothing changed.
 */
export function applySessionLifecycle(
  summaries: Summaries,
  session: Session,
): Summaries {
  let updated = summaries;
  for (const { form, startedAtMs } of session.modules) {
    if (
      form !== null &&
      startedAtMs > (updated.formStartTimes[form.id] ?? -Infinity)
    ) {
      updated = {
        ...updated,
        formStartTimes: { ...updated.formStartTimes, [form.id]: startedAtMs },
      };
    }
  }
  const { id, ending, scores } = session;
  if (ending !== null) {
    return {
      ...updated,
      lastSequence: Math.max(updated.lastSequence, ending.sequence),
      activeSessionIds: updated.activeSessionIds.filter(
        otherId => otherId !== id,
      ),
      endedSessionCount: updated.endedSessionCount + 1,
      testScores:
        scores === null
          ? updated.testScores
          : [
              ...updated.testScores,
              { sessionId: id, date: ending.date, scores },
            ],
    };
  }
  if (updated.activeSessionIds.includes(id)) {
    return updated;
  }
  return {
    ...updated,
    lastSequence: Math.max(updated.lastSequence, session.startSequence),
    activeSessionIds: [...updated.activeSessionIds, id],
  };
}

/** Orders ended sessions by their end, and active ones by their start. */
export function sortSessions(sessions: readonly Session[]): Session[] {
  const getSequence = (session: Session) =>
    session.ending?.sequence ?? session.startSequence;
  return [...sessions].sort(
    (first, second) => getSequence(first) - getSequence(second),
  );
}

export function rebuildSummaries(sessions: readonly Session[]): Summaries {
  const answers = sessions
    .flatMap(session => listGradedAnswers(session, 0))
    .sort((first, second) => first.sequence - second.sequence);
  return sortSessions(sessions).reduce(
    applySessionLifecycle,
    applyGradedAnswers(EMPTY_SUMMARIES, answers),
  );
}
