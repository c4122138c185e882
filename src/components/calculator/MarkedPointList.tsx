import { ScrollView, View } from 'react-native';
import type { GraphScene } from '../../domain/calculator/buildScene';
import type { MarkedPoint } from '../../domain/calculator/findMarkedPoints';
import {
  formatPoint,
  formatRoles,
} from '../../domain/calculator/formatResults';
import { getUnitsPerPixel } from '../../domain/calculator/viewport';
import { createThemedStyles } from '../../theme/appearance';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { DetailPanel } from './DetailPanel';
import { SeriesDot } from './SeriesDot';

interface MarkedPointListProps {
  scene: GraphScene;
  onSelect: (point: MarkedPoint) => void;
  onBack: () => void;
}

function isIntersection({ roles }: MarkedPoint): boolean {
  return roles.includes('intersection');
}

function formatRowNumbers({ rowIndices }: MarkedPoint): string {
  const rowNumbers = rowIndices.map(rowIndex => rowIndex + 1).sort();
  const noun = rowNumbers.length > 1 ? 'expressions' : 'expression';
  return `${noun} ${rowNumbers.join(' and ')}`;
}

/** The graph as text, intersections first. */
export function MarkedPointList({
  scene: { markedPoints, projection },
  onSelect,
  onBack,
}: MarkedPointListProps) {
  const styles = useStyles();
  const points = [
    ...markedPoints.filter(isIntersection),
    ...markedPoints.filter(point => !isIntersection(point)),
  ];
  return (
    <DetailPanel title="Marked points" onBack={onBack}>
      <ScrollView>
        <View role="list" aria-label="Marked points">
          {points.map(point => {
            const coordinates = formatPoint(
              point,
              getUnitsPerPixel(projection),
            );
            const roles = formatRoles(point);
            return (
              <View key={`${point.x} ${point.y}`} role="listitem">
                <Touchable
                  aria-label={`${coordinates}, ${roles}, ${formatRowNumbers(point)}`}
                  onPress={() => onSelect(point)}
                  style={styles.item}
                >
                  <AppText variant="label" maxScale={1.3}>
                    {coordinates}
                  </AppText>
                  <AppText
                    variant="caption"
                    color="textMuted"
                    align="right"
                    maxScale={1.3}
                    style={styles.roles}
                  >
                    {roles}
                  </AppText>
                  {point.rowIndices.map(rowIndex => (
                    <SeriesDot key={rowIndex} rowIndex={rowIndex} />
                  ))}
                </Touchable>
              </View>
            );
          })}
        </View>
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {points.length > 0
            ? 'Tap a point to see it. Move or zoom the graph to look for more.'
            : 'No points here. Add an equation, or move or zoom the graph.'}
        </AppText>
      </ScrollView>
    </DetailPanel>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  roles: { flex: 1, padding: SPACING.xs },
  hint: { padding: SPACING.lg },
}));
