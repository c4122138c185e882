import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { PageBackground } from './PageBackground';

/** A scrolling tab whose content ends above the floating tab bar. */
export function TabPage({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  const scrollRef = useRef<ScrollView>(null);
  const { contentInset } = useTabBarLayout();
  useScrollToTop(scrollRef);
  return (
    <PageBackground>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[
          layout.pageColumn,
          styles.content,
          { paddingBottom: contentInset },
        ]}
      >
        {title !== undefined && (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        )}
        {children}
      </ScrollView>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm },
});
