import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface TopBarProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function TopBar({ title, onBack, action }: TopBarProps) {
  const slotStyle = action ? styles.wideSlot : styles.slot;
  return (
    <View style={styles.bar}>
      <View style={slotStyle}>
        {onBack && (
          <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
        )}
      </View>
      <AppText
        role="heading"
        variant="heading"
        align="center"
        maxScale={1.3}
        numberOfLines={2}
        style={layout.fill}
      >
        {title}
      </AppText>
      <View style={[slotStyle, styles.actionSlot]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.xs,
  },
  slot: { minWidth: MIN_TOUCH_SIZE },
  // Room for two actions on each side keeps the title centered.
  wideSlot: { width: 2 * MIN_TOUCH_SIZE },
  actionSlot: { alignItems: 'flex-end' },
});
