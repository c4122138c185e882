import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';

interface QuestionColumnsProps {
  /** Scrolls on its own beside `children`. Without it there is one column. */
  sideContent?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function QuestionColumns({
  sideContent,
  scrollRef,
  children,
}: QuestionColumnsProps) {
  const styles = useStyles();
  const contentStyle = [layout.pageColumn, styles.content];
  return (
    <View style={styles.columns}>
      {sideContent ? (
        <ScrollView
          tabIndex={0}
          style={[styles.column, styles.sideColumn]}
          contentContainerStyle={contentStyle}
        >
          {sideContent}
        </ScrollView>
      ) : null}
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.column}
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  sideColumn: { borderRightWidth: 1, borderRightColor: colors.border },
  content: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
}));
