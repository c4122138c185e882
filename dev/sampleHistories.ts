import { DOMAINS } from '../src/domain/bank/taxonomy';
import type { Question } from '../src/domain/bank/types';
import {
  addDays,
  getLocalDate,
  getZonedTimeMs,
  SECOND_MS,
} from '../src/domain/calendar';
import { createSeededRandom, sampleItems } from '../src/domain/random';
import type { DrillRequest } from '../src/domain/study/drillPlans';
import { partitionDeck } from '../src/domain/study/flashcardDecks';
import { EMPTY_FILTER } from '../src/domain/study/questionFilter';
import type { Clock } from '../src/services/types';
import { createStudyStore } from '../src/store/createStudyStore';
import { createFakeClock } from './clock.fake';
import { createFakeServices, LIFETIME_PURCHASE } from './services.fake';
import { createSimulatedStudent } from './simulatedStudent';
import { createMemoryStorage } from './storage.fake';

export interface StudentProfile {
  dayCount: number;
  testIntervalDays: number;
  drillsPerDay: number;
  drillLength: number;
  hasTestDate: boolean;
  /** The most Review rounds in a day. The default is 1. */
  reviewRoundsPerDay?: number;
}

export const SAMPLE_PROFILES = {
  newStudent: {
    dayCount: 0,
    testIntervalDays: 7,
    drillsPerDay: 0,
    drillLength: 0,
    hasTestDate: false,
  },
  oneTest: {
    dayCount: 2,
    testIntervalDays: 7,
    drillsPerDay: 1,
    drillLength: 10,
    hasTestDate: true,
  },
  threeWeeks: {
    dayCount: 21,
    reviewRoundsPerDay: 3,
    testIntervalDays: 6,
    drillsPerDay: 1,
    drillLength: 12,
    hasTestDate: true,
  },
  heavyYear: {
    dayCount: 350,
    reviewRoundsPerDay: 5,
    testIntervalDays: 7,
    drillsPerDay: 1,
    drillLength: 25,
    hasTestDate: true,
  },
} satisfies Record<string, StudentProfile>;

/** Histories of at least the named size, for the benchmarks and the storage limit test. */
export const SCALE_PROFILES = {
  tenThousandAnswers: {
    dayCount: 100,
    testIntervalDays: 7,
    drillsPerDay: 4,
    drillLength: 24,
    hasTestDate: true,
  },
  hundredThousandAnswers: {
    dayCount: 1000,
    testIntervalDays: 7,
    drillsPerDay: 4,
    drillLength: 24,
    hasTestDate: true,
  },
} satisfies Record<string, StudentProfile>;

export type SampleName = keyof typeof SAMPLE_PROFILES;

const STUDY_MINUTE_OF_DAY = 16 * 60;
const SKIPPED_DAY_PROBABILITY = 0.12;
const DIFFICULTY_ADJUSTMENTS = { easy: 0.14, medium: 0, hard: -0.18 };

/** Simulates `profile` up to yesterday on the real store, and returns the resulting storage entries. */
export async function generateHistory(
  profile: StudentProfile,
  presentClock: Clock,
): Promise<Map<string, string>> {
  const timeZone = presentClock.getTimeZone();
  const today = getLocalDate(presentClock.getTimeMs(), timeZone);
  const clock = createFakeClock(() => 0, timeZone);
  const storage = createMemoryStorage();
  const studyStore = createStudyStore(
    createFakeServices({
      clock,
      storage,
      billingOptions: { initialPurchase: LIFETIME_PURCHASE },
    }),
  );
  const { actions, store } = studyStore;
  const student = createSimulatedStudent(studyStore);
  const random = createSeededRandom(profile.dayCount);
  await actions.launch();
  await actions.refreshEntitlement();
  actions.updateSettings({
    onboarded: true,
    targetScore: 1400,
    testDate: profile.hasTestDate ? addDays(today, 30) : null,
  });

  for (let dayIndex = 0; dayIndex < profile.dayCount; dayIndex += 1) {
    const date = addDays(today, dayIndex - profile.dayCount);
    clock.advanceTime(
      getZonedTimeMs(date, STUDY_MINUTE_OF_DAY, timeZone) - clock.getTimeMs(),
    );
    const decideCorrectness = (question: Question) => {
      clock.advanceTime(
        (30 + random() * 38) *
          (question.section === 'MATH' ? 1.35 : 1) *
          SECOND_MS,
      );
      const domainAdjustment =
        question.domain === 'Geometry and Trigonometry' ? -0.25 : 0;
      return (
        random() <
        0.68 +
          (0.2 * dayIndex) / profile.dayCount +
          domainAdjustment +
          DIFFICULTY_ADJUSTMENTS[question.difficulty]
      );
    };
    const completeDrill = (request: DrillRequest) => {
      const plan = actions.planDrill(request);
      if (plan.questions.length > 0) {
        student.completeSession(plan, decideCorrectness);
      }
    };

    if (dayIndex % profile.testIntervalDays === 0) {
      student.completeSession({ type: 'fullTest' }, decideCorrectness);
    } else if (
      random() >= SKIPPED_DAY_PROBABILITY ||
      dayIndex > profile.dayCount - 10
    ) {
      for (
        let roundIndex = 0;
        roundIndex < (profile.reviewRoundsPerDay ?? 1);
        roundIndex += 1
      ) {
        completeDrill({ kind: 'review' });
      }
      for (
        let drillIndex = 0;
        drillIndex < profile.drillsPerDay;
        drillIndex += 1
      ) {
        const [domain] = sampleItems(DOMAINS, 1, random);
        const count = profile.drillLength;
        completeDrill(
          domain && dayIndex % 2 === 0
            ? { kind: 'domain', domain, count }
            : { kind: 'custom', filter: EMPTY_FILTER, count, isTimed: false },
        );
      }
      const { flashcards = [], questions = [] } = store.getState().bank ?? {};
      [
        ...partitionDeck(flashcards, store.getState().flashcardItems, date)
          .dueCards,
        ...sampleItems(flashcards, 3, random),
      ].forEach(card => actions.gradeFlashcard(card.id, random() < 0.85));
      sampleItems(questions, dayIndex % 3 === 0 ? 1 : 0, random).forEach(
        question => actions.toggleBookmark(question.id),
      );
    }
    await actions.saveNow();
  }
  await actions.saveNow();
  return storage.entries;
}
