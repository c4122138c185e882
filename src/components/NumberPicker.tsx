import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useChangeAnnouncement } from '../hooks/useChangeAnnouncement';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { SingleChoiceChips } from './Chips';
import { IconButton } from './IconButton';

interface NumberPickerProps {
  /** The lowercase name of the value, as in "Increase daily goal". */
  name: string;
  value: number;
  range: { min: number; max: number; step: number };
  /** Common values, offered as chips. */
  presets: readonly number[];
  unit?: string;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function NumberPicker({
  name,
  value,
  range,
  presets,
  unit,
  formatValue = String,
  onChange,
}: NumberPickerProps) {
  const { min, max, step } = range;
  useChangeAnnouncement(formatValue(value));
  return (
    <View style={styles.picker}>
      <View style={layout.row}>
        <IconButton
          icon={Minus}
          variant="muted"
          label={`Decrease ${name}`}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <View accessible style={styles.value}>
          <AppText
            variant={unit === undefined ? 'title' : 'score'}
            maxScale={1}
          >
            {formatValue(value)}
          </AppText>
          {unit !== undefined && (
            <AppText variant="caption" color="textMuted" align="center">
              {unit}
            </AppText>
          )}
        </View>
        <IconButton
          icon={Plus}
          variant="muted"
          label={`Increase ${name}`}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
      <SingleChoiceChips
        label={`Suggested ${name}`}
        options={presets.map(preset => ({
          value: preset,
          label: formatValue(preset),
        }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', gap: SPACING.sm },
  value: { alignItems: 'center', minWidth: 150, flexShrink: 1 },
});
