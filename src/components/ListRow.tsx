import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge, type BadgeTone } from './IconBadge';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: BadgeTone;
  /** A string is shown as the row's value. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  accessory,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={layout.fill}>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {typeof accessory === 'string' ? (
        <AppText
          variant="label"
          align="right"
          maxScale={1.4}
          style={styles.value}
        >
          {accessory}
        </AppText>
      ) : (
        accessory
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%' },
});
