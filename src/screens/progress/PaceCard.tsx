import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MeterBar } from '../../components/MeterBar';
import {
  SECTION_NAMES,
  SECTIONS,
  type Section,
} from '../../domain/bank/taxonomy';
import { SECOND_MS } from '../../domain/calendar';
import { sumValues } from '../../domain/collections';
import { SECTION_RULES } from '../../domain/scoring';
import { MIN_MASTERY_ANSWER_COUNT } from '../../domain/study/mastery';
import { useStudyState } from '../../hooks/useStudyStore';
import { layout } from '../../theme/layout';

function describePace(spareSeconds: number): string {
  if (spareSeconds === 0) {
    return 'Right on';
  }
  return `${Math.abs(spareSeconds)} s ${spareSeconds > 0 ? 'faster' : 'slower'} than`;
}

function PaceRow({ section }: { section: Section }) {
  const { timesMs, timeMultiplier } = useStudyState(state => ({
    timesMs: state.summaries.sections[section].recentTimesMs,
    timeMultiplier: state.settings.timeMultiplier,
  }));
  const testSeconds = Math.round(
    SECTION_RULES[section].secondsPerQuestion * timeMultiplier,
  );
  const meanSeconds =
    timesMs.length < MIN_MASTERY_ANSWER_COUNT
      ? null
      : Math.round(sumValues(timesMs) / timesMs.length / SECOND_MS);
  return (
    <View accessible style={layout.tightStack}>
      <View style={layout.spreadRow}>
        <AppText variant="label" style={layout.fill}>
          {SECTION_NAMES[section]}
        </AppText>
        {meanSeconds !== null && (
          <AppText variant="label">{meanSeconds} s</AppText>
        )}
      </View>
      <MeterBar
        fraction={(meanSeconds ?? 0) / testSeconds}
        color={(meanSeconds ?? 0) > testSeconds ? 'flag' : 'success'}
      />
      <AppText variant="caption" color="textMuted">
        {meanSeconds === null
          ? `Test pace is ${testSeconds} s. Answer ${MIN_MASTERY_ANSWER_COUNT} to see yours.`
          : `${describePace(testSeconds - meanSeconds)} the test pace of ${testSeconds} s`}
      </AppText>
    </View>
  );
}

export function PaceCard() {
  return (
    <Card title="Pace" accessory="Time per question">
      {SECTIONS.map(section => (
        <PaceRow key={section} section={section} />
      ))}
    </Card>
  );
}
