import { Button } from '../../components/Button';
import {
  DailyGoalPicker,
  TargetScorePicker,
} from '../../components/GoalPickers';
import { ModalLayer } from '../../components/ModalLayer';
import { NumberPicker } from '../../components/NumberPicker';
import { SheetPanel } from '../../components/SheetPanel';
import { formatTimeOfDay } from '../../domain/format';
import { useStudyActions, useStudyState } from '../../hooks/useStudyStore';

const SHEET_TITLES = {
  dailyGoal: 'Daily goal',
  targetScore: 'Target score',
  reminderTime: 'Reminder time',
};
const REMINDER_TIME_RANGE = { min: 0, max: 24 * 60 - 15, step: 15 };
const REMINDER_TIME_PRESETS = [7, 16, 18].map(hour => hour * 60);

export type SettingSheetName = keyof typeof SHEET_TITLES;

export function SettingSheet({
  name,
  onClose,
}: {
  name: SettingSheetName;
  onClose: () => void;
}) {
  const settings = useStudyState(state => state.settings);
  const { updateSettings } = useStudyActions();
  return (
    <ModalLayer label={SHEET_TITLES[name]} onClose={onClose}>
      <SheetPanel
        title={SHEET_TITLES[name]}
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        {name === 'dailyGoal' && (
          <DailyGoalPicker
            value={settings.dailyGoal}
            onChange={dailyGoal => updateSettings({ dailyGoal })}
          />
        )}
        {name === 'targetScore' && (
          <TargetScorePicker
            value={settings.targetScore}
            onChange={targetScore => updateSettings({ targetScore })}
          />
        )}
        {name === 'reminderTime' && (
          <NumberPicker
            name="reminder time"
            value={settings.reminderMinuteOfDay}
            range={REMINDER_TIME_RANGE}
            presets={REMINDER_TIME_PRESETS}
            formatValue={formatTimeOfDay}
            onChange={reminderMinuteOfDay =>
              updateSettings({ reminderMinuteOfDay })
            }
          />
        )}
      </SheetPanel>
    </ModalLayer>
  );
}
