import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { FooterBar } from './FooterBar';
import { PageBackground } from './PageBackground';
import { TopBar, type TopBarProps } from './TopBar';

interface StackPageProps {
  topBar?: TopBarProps;
  footer?: ReactNode;
  /** The page scrolls back to the top when this changes. */
  contentKey?: string;
  children: ReactNode;
}

/** A scrolling screen of the root stack. */
export function StackPage({
  topBar,
  footer,
  contentKey,
  children,
}: StackPageProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.xl + (footer ? 0 : insets.bottom);
  return (
    <PageBackground>
      {topBar && <TopBar {...topBar} />}
      <ScrollView
        key={contentKey}
        tabIndex={0}
        contentContainerStyle={[
          layout.pageColumn,
          styles.content,
          { paddingBottom },
        ]}
      >
        {children}
      </ScrollView>
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm },
});
