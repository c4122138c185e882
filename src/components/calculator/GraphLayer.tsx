import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { GraphScene } from '../../domain/calculator/buildScene';
import type { Viewport } from '../../domain/calculator/calculatorState';
import type { MarkedPoint } from '../../domain/calculator/findMarkedPoints';
import { formatPoint } from '../../domain/calculator/formatResults';
import {
  convertToPixel,
  getLayerTransform,
  getUnitsPerPixel,
  isInViewport,
  type Projection,
} from '../../domain/calculator/viewport';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useThemeColors } from '../../theme/appearance';
import { GraphGrid } from './GraphGrid';
import { getSeriesColorName } from './seriesColors';
import { TraceLabel } from './TraceLabel';
import { OVERSCAN_MARGIN } from './useGraphScene';

interface GraphLayerProps {
  /** The visible part of `scene`. */
  projection: Projection;
  scene: GraphScene;
  tracePoint: MarkedPoint | null;
  liveViewport: SharedValue<Viewport>;
}

function SceneDrawing({
  scene: { projection, drawings, markedPoints },
}: {
  scene: GraphScene;
}) {
  const colors = useThemeColors();
  return (
    <Svg {...projection.size}>
      <GraphGrid projection={projection} hiddenMargin={OVERSCAN_MARGIN} />
      {drawings.map(({ rowIndex, strokePath, fillPath, isDashed }) => {
        const color = colors[getSeriesColorName(rowIndex)];
        return (
          <G key={rowIndex}>
            {fillPath !== '' && (
              <Path
                d={fillPath}
                fill={color}
                fillOpacity={0.2}
                fillRule="evenodd"
              />
            )}
            {strokePath !== '' && (
              <Path
                d={strokePath}
                fill="none"
                stroke={color}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeDasharray={isDashed ? [6, 7] : undefined}
              />
            )}
          </G>
        );
      })}
      {markedPoints
        .filter(point => isInViewport(projection.viewport, point))
        .map((point, index) => {
          const { x, y } = convertToPixel(projection, point);
          const colorName = point.roles.includes('plotted')
            ? getSeriesColorName(point.rowIndices[0])
            : 'borderStrong';
          return (
            <Circle key={index} cx={x} cy={y} r={4} fill={colors[colorName]} />
          );
        })}
    </Svg>
  );
}

const MemoizedSceneDrawing = memo(SceneDrawing);

/** A drawing of `scene`, transformed on the UI thread to show `liveViewport`. */
export function GraphLayer({
  projection,
  scene,
  tracePoint,
  liveViewport,
}: GraphLayerProps) {
  const traceText =
    tracePoint && formatPoint(tracePoint, getUnitsPerPixel(projection));
  useChangeAnnouncement(traceText);
  const animatedStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = getLayerTransform(
      projection,
      liveViewport.get(),
    );
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });
  return (
    <Animated.View style={[styles.layer, projection.size, animatedStyle]}>
      <View aria-hidden style={styles.drawing}>
        <MemoizedSceneDrawing scene={scene} />
      </View>
      {tracePoint && isInViewport(projection.viewport, tracePoint) && (
        <TraceLabel projection={projection} point={tracePoint} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  drawing: {
    position: 'absolute',
    top: -OVERSCAN_MARGIN,
    left: -OVERSCAN_MARGIN,
  },
});
