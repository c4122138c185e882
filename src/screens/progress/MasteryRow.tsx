import { AccuracyRow } from '../../components/AccuracyRow';
import { formatPercent } from '../../domain/format';
import {
  computeMastery,
  MIN_MASTERY_ANSWER_COUNT,
} from '../../domain/study/mastery';

export function MasteryRow({
  label,
  signedWeights = [],
  onPress,
}: {
  label: string;
  signedWeights?: readonly number[];
  onPress: () => void;
}) {
  const mastery = computeMastery(signedWeights);
  const value =
    mastery === null
      ? `Answer ${MIN_MASTERY_ANSWER_COUNT - signedWeights.length} more`
      : formatPercent(mastery);
  return (
    <AccuracyRow
      label={label}
      value={value}
      accuracy={mastery}
      onPress={onPress}
    />
  );
}
