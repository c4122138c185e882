import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View, type Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenReaderFocus } from '../hooks/useScreenReaderFocus';
import { createThemedStyles } from '../theme/appearance';
import { layout } from '../theme/layout';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, for use inside ModalLayer. */
export function SheetPanel({
  title,
  onClose,
  footer,
  children,
}: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titleRef = useScreenReaderFocus<Text>();
  return (
    <View style={[styles.frame, { paddingTop: insets.top + SPACING.lg }]}>
      <View
        style={[
          styles.panel,
          { paddingBottom: Math.max(insets.bottom, SPACING.md) },
        ]}
      >
        <View style={[layout.spreadRow, styles.header]}>
          <AppText
            ref={titleRef}
            role="heading"
            variant="heading"
            maxScale={1.3}
            style={layout.fill}
          >
            {title}
          </AppText>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
}));
