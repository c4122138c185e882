import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from './tokens';

/** Layout styles that carry no color. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  wrapRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  tileRow: { flexDirection: 'row', gap: SPACING.sm },
  tightStack: { gap: SPACING.xs },
  smallStack: { gap: SPACING.sm },
  stack: { gap: SPACING.md },
  centered: { alignItems: 'center', justifyContent: 'center' },
  pageColumn: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
