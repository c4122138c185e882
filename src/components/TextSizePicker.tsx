import { READING_SCALES } from '../domain/settings';
import { useStudyActions, useStudyState } from '../hooks/useStudyStore';
import { SingleChoiceChips } from './Chips';

const SCALE_NAMES = {
  0.9: 'Small',
  1: 'Standard',
  1.15: 'Large',
  1.3: 'Largest',
};
const OPTIONS = READING_SCALES.map(scale => ({
  value: scale,
  label: SCALE_NAMES[scale],
}));

export function TextSizePicker() {
  const readingScale = useStudyState(state => state.settings.readingScale);
  const { updateSettings } = useStudyActions();
  return (
    <SingleChoiceChips
      label="Text size"
      options={OPTIONS}
      value={readingScale}
      onChange={scale => updateSettings({ readingScale: scale })}
    />
  );
}
