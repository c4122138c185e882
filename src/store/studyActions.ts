import type { Settings } from '../domain/settings';
import { getDailyActivity, setDailyActivity } from '../domain/study/activity';
import { scheduleFlashcard } from '../domain/study/reviewSchedule';
import { EMPTY_PROGRESS } from './persistence/storageFormat';
import type { StoreCore } from './storeCore';

export function createStudyActions({
  store,
  queue,
  commitChanges,
  getNow,
}: StoreCore) {
  return {
    /** A new daily goal applies from today; past days keep theirs. */
    updateSettings(changes: Partial<Settings>): void {
      const state = store.getState();
      const settings = { ...state.settings, ...changes };
      const { date } = getNow();
      const day = getDailyActivity(state.activity, date);
      const isGoalCurrent =
        day === undefined || day.goal === settings.dailyGoal;
      const activity = isGoalCurrent
        ? state.activity
        : setDailyActivity(state.activity, date, {
            ...day,
            goal: settings.dailyGoal,
          });
      commitChanges({ settings, activity });
    },

    toggleBookmark(questionId: string): void {
      const { [questionId]: createdAtMs, ...others } =
        store.getState().bookmarks;
      commitChanges({
        bookmarks:
          createdAtMs === undefined
            ? { ...others, [questionId]: getNow().timeMs }
            : others,
      });
    },

    revealQuestion(questionId: string): void {
      commitChanges({
        revealedQuestions: {
          ...store.getState().revealedQuestions,
          [questionId]: getNow().timeMs,
        },
      });
    },

    gradeFlashcard(flashcardId: string, isKnown: boolean): void {
      const { flashcardItems } = store.getState();
      const item = scheduleFlashcard(
        flashcardItems[flashcardId],
        isKnown,
        getNow().date,
      );
      commitChanges({
        flashcardItems: { ...flashcardItems, [flashcardId]: item },
      });
    },

    /** Keeps the settings and the entitlement. */
    resetProgress(): void {
      queue.enqueueProgressReset();
      store.setState({
        ...EMPTY_PROGRESS,
        lastEndedSession: null,
        expiry: null,
      });
    },

    saveNow: queue.flush,
    dismissDamageNotice: () => store.setState({ damagedKeys: [] }),
    dismissExpiry: () => store.setState({ expiry: null }),
  };
}
