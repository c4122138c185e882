import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { formatTimeOfDay } from '../../domain/format';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsForeground } from '../../hooks/useIsForeground';
import {
  useServices,
  useStudyActions,
  useStudyState,
} from '../../hooks/useStudyStore';

/** The student can withdraw the permission in the system settings while reminders are on. */
function useIsPermissionWithdrawn(isAnyReminderOn: boolean): boolean {
  const { reminders } = useServices();
  const isForeground = useIsForeground();
  const [hasPermission, setHasPermission] = useState(true);
  useEffect(() => {
    if (isAnyReminderOn && isForeground) {
      reminders
        .hasPermission()
        .then(setHasPermission, () => setHasPermission(false));
    }
  }, [reminders, isAnyReminderOn, isForeground]);
  return isAnyReminderOn && !hasPermission;
}

export function ReminderRows({ onEditTime }: { onEditTime: () => void }) {
  const { reminders } = useServices();
  const { showDialog, showToast } = useFeedback();
  const { updateSettings } = useStudyActions();
  const { isGoalReminderOn, isTestReminderOn, reminderMinuteOfDay, testDate } =
    useStudyState(state => state.settings);
  const isAnyReminderOn = isGoalReminderOn || isTestReminderOn;
  const isPermissionWithdrawn = useIsPermissionWithdrawn(isAnyReminderOn);
  const openSystemSettings = () =>
    reminders
      .openSystemSettings()
      .catch(() => showToast('Couldn’t open your phone’s settings.'));

  async function setReminder(
    settingName: 'isGoalReminderOn' | 'isTestReminderOn',
    isOn: boolean,
  ) {
    if (!isOn || (await reminders.requestPermission().catch(() => false))) {
      updateSettings({ [settingName]: isOn });
      return;
    }
    showDialog({
      icon: BellOff,
      title: 'Notifications are off',
      message:
        'To get reminders, allow notifications for Upslope in your phone’s settings, then turn this on again.',
      actions: [{ label: 'Open settings', onPress: openSystemSettings }],
      closeLabel: 'Not now',
    });
  }

  return (
    <RowCard>
      {isPermissionWithdrawn && (
        <ListRow
          icon={BellOff}
          tone="error"
          title="Notifications are off"
          subtitle="Allow them in your phone’s settings"
          onPress={openSystemSettings}
        />
      )}
      <SwitchRow
        icon={Bell}
        title="Daily reminder"
        subtitle="Skipped once you meet your goal"
        isOn={isGoalReminderOn}
        onChange={isOn => setReminder('isGoalReminderOn', isOn)}
      />
      <SwitchRow
        icon={CalendarClock}
        title="Test date reminders"
        subtitle={
          testDate === null
            ? 'These start once you set a test date'
            : '7 days and 1 day before'
        }
        isOn={isTestReminderOn}
        onChange={isOn => setReminder('isTestReminderOn', isOn)}
      />
      {isAnyReminderOn && (
        <ListRow
          icon={Clock}
          title="Reminder time"
          accessory={formatTimeOfDay(reminderMinuteOfDay)}
          onPress={onEditTime}
        />
      )}
    </RowCard>
  );
}
