import { DAILY_GOAL_RANGE, TARGET_SCORE_RANGE } from '../domain/settings';
import { NumberPicker } from './NumberPicker';

interface GoalPickerProps {
  value: number;
  onChange: (value: number) => void;
}

export function DailyGoalPicker(props: GoalPickerProps) {
  return (
    <NumberPicker
      name="daily goal"
      unit="questions a day"
      range={DAILY_GOAL_RANGE}
      presets={[10, 20, 40, 60]}
      {...props}
    />
  );
}

export function TargetScorePicker(props: GoalPickerProps) {
  return (
    <NumberPicker
      name="target score"
      unit="out of 1600"
      range={TARGET_SCORE_RANGE}
      presets={[1000, 1200, 1400, 1500]}
      {...props}
    />
  );
}
