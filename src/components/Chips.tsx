import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { toggleItem } from '../domain/collections';
import { createThemedStyles } from '../theme/appearance';
import { layout } from '../theme/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  isSelected: boolean;
  icon?: LucideIcon;
  onPress: () => void;
}

export function Chip({ label, role, isSelected, icon, onPress }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <AppText
          variant="captionStrong"
          color={color}
          maxScale={1.6}
          style={layout.shrink}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
}

export function SingleChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value> & { value: Value; onChange: (value: Value) => void }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[layout.wrapRow, layout.shrink]}
    >
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function MultiChoiceChips<Value>({
  label,
  options,
  values,
  onChange,
}: ChipGroupProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}) {
  return (
    <View role="group" aria-label={label} style={layout.wrapRow}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="checkbox"
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(toggleItem(values, option.value))}
        />
      ))}
    </View>
  );
}

/** A read-only label in the shape of a chip. */
export function Tag({
  label,
  isAccented = false,
}: {
  label: string;
  isAccented?: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, isAccented && styles.accented]}>
      <AppText
        variant="captionStrong"
        color={isAccented ? 'onAccent' : 'text'}
        maxScale={1.5}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md + 1,
    paddingVertical: 7,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    marginVertical: 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  accented: { backgroundColor: colors.accent },
}));
