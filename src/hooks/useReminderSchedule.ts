import { useEffect } from 'react';
import { getLockTimeMs } from '../domain/entitlement';
import { planReminders } from '../domain/reminders';
import { getDeadlineMs } from '../domain/session/timer';
import { getDailyActivity, isGoalMet } from '../domain/study/activity';
import { useIsForeground } from './useIsForeground';
import { useServices, useStudyState } from './useStudyStore';

/** Keeps the pending notifications equal to the plan for the current state. */
export function useReminderSchedule(onError: () => void): void {
  const { clock, reminders } = useServices();
  const isForeground = useIsForeground();
  const inputs = useStudyState(
    ({ settings, today, activity, activeSessions, bank, entitlement }) => {
      const breakTimer = activeSessions.find(
        session => session.status === 'onBreak',
      )?.timer;
      return {
        settings,
        today,
        isGoalMetToday: isGoalMet(getDailyActivity(activity, today)),
        breakDeadlineMs: breakTimer?.checkpointMs
          ? getDeadlineMs(breakTimer, breakTimer.checkpointMs)
          : null,
        lockTimeMs:
          bank !== null && entitlement !== null
            ? getLockTimeMs(entitlement)
            : -Infinity,
      };
    },
  );

  useEffect(() => {
    if (isForeground) {
      const now = { timeMs: clock.getTimeMs(), date: inputs.today };
      reminders
        .replaceSchedule(
          planReminders({ ...inputs, now, timeZone: clock.getTimeZone() }),
        )
        .catch(onError);
    }
  }, [clock, reminders, inputs, isForeground, onError]);
}
