import { View } from 'react-native';
import type { MarkedPoint } from '../../domain/calculator/findMarkedPoints';
import { formatPoint } from '../../domain/calculator/formatResults';
import {
  convertToPixel,
  getUnitsPerPixel,
  type Projection,
} from '../../domain/calculator/viewport';
import { createThemedStyles, useThemeColors } from '../../theme/appearance';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { getSeriesColorName } from './seriesColors';

const DOT_SIZE = 14;
const LABEL_OFFSET = SPACING.sm;
/** Nearer to the top, a label above the point would be under the graph's buttons. */
const MIN_SPACE_ABOVE = MIN_TOUCH_SIZE + SPACING.xxl;

interface TraceLabelProps {
  projection: Projection;
  point: MarkedPoint;
}

/** The traced point and its coordinates. The label shrinks its offset to stay inside the graph. */
export function TraceLabel({ projection, point }: TraceLabelProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  const { x, y } = convertToPixel(projection, point);
  const { height } = projection.size;
  const isAbove = y > Math.min(MIN_SPACE_ABOVE, height - SPACING.xxl);
  return (
    <>
      <View
        style={[
          styles.dot,
          {
            left: x - DOT_SIZE / 2,
            top: y - DOT_SIZE / 2,
            backgroundColor: colors[getSeriesColorName(point.rowIndices[0])],
          },
        ]}
      />
      <View
        style={[
          styles.labelRow,
          isAbove
            ? { bottom: height - y + LABEL_OFFSET }
            : { top: y + LABEL_OFFSET },
        ]}
      >
        <View style={[styles.spacer, { width: x + LABEL_OFFSET }]} />
        <View role="status" style={styles.label}>
          <AppText variant="captionStrong" color="onPrimary" maxScale={1.3}>
            {formatPoint(point, getUnitsPerPixel(projection))}
          </AppText>
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  labelRow: {
    position: 'absolute',
    left: 0,
    right: SPACING.xs,
    flexDirection: 'row',
  },
  spacer: { flexShrink: 1 },
  label: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.primary,
  },
}));
