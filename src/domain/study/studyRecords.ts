import type { LocalDate } from '../calendar';
import { getCurrentModule, getResponse } from '../session/sessionQueries';
import type { Session } from '../session/sessionSchema';
import {
  getDailyActivity,
  setDailyActivity,
  type ActivityLog,
} from './activity';
import { appendHistoryEntry, type HistoryPages } from './history';
import {
  scheduleMiss,
  scheduleRecall,
  type ReviewItems,
} from './reviewSchedule';
import {
  applyGradedAnswers,
  applySessionLifecycle,
  listGradedAnswers,
  type GradedAnswer,
  type Summaries,
} from './summaries';

/** The records that a session transition can change. */
export interface StudyRecords {
  summaries: Summaries;
  reviewItems: ReviewItems;
  activity: ActivityLog;
  history: HistoryPages;
}

function updateReviewItems(
  items: ReviewItems,
  answers: readonly GradedAnswer[],
  today: LocalDate,
): ReviewItems {
  const changes: ReviewItems = {};
  for (const { questionId, outcome, sessionType } of answers) {
    const item = items[questionId];
    const isReview = sessionType === 'review';
    // A question omitted in Review keeps its box and stays due.
    if (outcome === 'incorrect' || (outcome === 'omitted' && !isReview)) {
      changes[questionId] = scheduleMiss(item, today);
    } else if (outcome === 'correct' && isReview && item !== undefined) {
      changes[questionId] = scheduleRecall(item, today);
    }
  }
  return Object.keys(changes).length === 0 ? items : { ...items, ...changes };
}

/** A question counts on the date that it was first answered. Clearing it that day undoes that; past days never change. */
function updateActivity(
  activity: ActivityLog,
  previous: Session,
  next: Session,
  today: LocalDate,
  dailyGoal: number,
): ActivityLog {
  const previousModule = getCurrentModule(previous);
  const nextResponses =
    next.modules[previous.modules.length - 1]?.responses ?? {};
  let updated = activity;
  for (const [questionId, { isAnswered, firstAnswered }] of Object.entries(
    nextResponses,
  )) {
    if (
      firstAnswered?.date === today &&
      isAnswered !== getResponse(previousModule, questionId).isAnswered
    ) {
      const day = getDailyActivity(updated, today) ?? {
        questionsAnswered: 0,
        goal: dailyGoal,
      };
      const questionsAnswered = Math.max(
        0,
        day.questionsAnswered + (isAnswered ? 1 : -1),
      );
      updated = setDailyActivity(updated, today, {
        ...day,
        questionsAnswered,
      });
    }
  }
  return updated;
}

/** Applies one transition of an active session. A record that does not change keeps its identity. */
export function applySessionTransition(
  records: StudyRecords,
  { previous, next }: { previous: Session; next: Session },
  { today, dailyGoal }: { today: LocalDate; dailyGoal: number },
): StudyRecords {
  const answers = listGradedAnswers(next, records.summaries.lastSequence);
  return {
    summaries: applySessionLifecycle(
      applyGradedAnswers(records.summaries, answers),
      next,
    ),
    reviewItems: updateReviewItems(records.reviewItems, answers, today),
    activity: updateActivity(
      records.activity,
      previous,
      next,
      today,
      dailyGoal,
    ),
    history: appendHistoryEntry(
      records.history,
      records.summaries.endedSessionCount,
      next,
    ),
  };
}
