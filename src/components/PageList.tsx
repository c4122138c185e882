import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/tokens';

interface PageListProps<Item> extends FlashListProps<Item> {
  bottomPadding: number;
  /** The list scrolls back to the top when this changes. */
  scrollResetKey?: string;
}

function RowGap() {
  return <View style={styles.gap} />;
}

/** A virtualized list in the page column, with a gap between rows. */
export function PageList<Item>({
  bottomPadding,
  scrollResetKey,
  ...listProps
}: PageListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <View style={[layout.pageColumn, styles.column]}>
      <FlashList
        ref={listRef}
        ItemSeparatorComponent={RowGap}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: bottomPadding,
        }}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, paddingHorizontal: 0 },
  gap: { height: SPACING.sm },
});
