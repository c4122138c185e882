import type { Reminder } from '../src/domain/reminders';
import type { Reminders } from '../src/services/types';

export interface FakeReminders extends Reminders {
  /** The answer that the permission prompt gets. */
  isPermitted: boolean;
  schedule: readonly Reminder[];
  permissionRequestCount: number;
  settingsOpenCount: number;
}

export function createFakeReminders(): FakeReminders {
  const reminders: FakeReminders = {
    isPermitted: true,
    schedule: [],
    permissionRequestCount: 0,
    settingsOpenCount: 0,
    hasPermission: async () => reminders.isPermitted,
    async requestPermission() {
      reminders.permissionRequestCount += 1;
      return reminders.isPermitted;
    },
    async replaceSchedule(schedule) {
      reminders.schedule = schedule;
    },
    async openSystemSettings() {
      reminders.settingsOpenCount += 1;
    },
  };
  return reminders;
}
