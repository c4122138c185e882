import { Children, Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/appearance';
import { layout } from '../theme/layout';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface CardProps {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, accessory, style, children }: CardProps) {
  const styles = useCardStyles();
  return (
    <View style={[styles.surface, styles.padded, style]}>
      {title !== undefined && (
        <View style={[layout.wrapRow, styles.titleRow]}>
          <AppText role="heading" variant="heading" style={layout.shrink}>
            {title}
          </AppText>
          {typeof accessory === 'string' ? (
            <AppText variant="caption" color="textMuted">
              {accessory}
            </AppText>
          ) : (
            accessory
          )}
        </View>
      )}
      {children}
    </View>
  );
}

/** A card of rows with a divider between each pair. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useCardStyles();
  return (
    <View style={[styles.surface, styles.rows]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** The dark card that holds a score. Its text uses the `onEmphasis` colors. */
export function EmphasisCard({ children }: { children: ReactNode }) {
  return <View style={useCardStyles().emphasis}>{children}</View>;
}

export const useCardStyles = createThemedStyles(colors => ({
  surface: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  titleRow: { justifyContent: 'space-between' },
  rows: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  divider: { height: 1, backgroundColor: colors.border, opacity: 0.7 },
  emphasis: {
    backgroundColor: colors.surfaceEmphasis,
    borderRadius: RADIUS.panel,
    padding: 20,
    gap: SPACING.md,
  },
}));
