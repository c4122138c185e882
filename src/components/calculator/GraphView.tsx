import type { LucideIcon } from 'lucide-react-native';
import List from 'lucide-react-native/icons/list';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { GraphScene } from '../../domain/calculator/buildScene';
import type { MarkedPoint } from '../../domain/calculator/findMarkedPoints';
import { formatNumber } from '../../domain/calculator/formatResults';
import {
  zoomViewport,
  type Projection,
} from '../../domain/calculator/viewport';
import { createThemedStyles } from '../../theme/appearance';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { GraphLayer } from './GraphLayer';
import {
  useGraphGestures,
  type GraphGestureCallbacks,
} from './useGraphGestures';

const BUTTON_ZOOM_FACTOR = 2;
const BOUND_DIGIT_COUNT = 5;

interface GraphViewProps extends GraphGestureCallbacks {
  projection: Projection;
  scene: GraphScene;
  tracePoint: MarkedPoint | null;
  onListPoints: () => void;
}

interface GraphButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** Smaller than its touch target, to hide less of the graph. */
function GraphButton({ icon, label, onPress }: GraphButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={styles.buttonFace}>
        <Icon icon={icon} size={16} />
      </View>
    </Touchable>
  );
}

export function GraphView({
  projection,
  scene,
  tracePoint,
  onListPoints,
  ...callbacks
}: GraphViewProps) {
  const styles = useStyles();
  const { gesture, liveViewport } = useGraphGestures(projection, callbacks);
  const { viewport, size } = projection;
  const bounds = [viewport.xMin, viewport.xMax, viewport.yMin, viewport.yMax];
  const [xMin, xMax, yMin, yMax] = bounds.map(bound =>
    formatNumber(bound, BOUND_DIGIT_COUNT),
  );

  function zoomAboutCenter(factor: number) {
    const center = { x: size.width / 2, y: size.height / 2 };
    callbacks.onCommitViewport(zoomViewport(projection, factor, center));
  }

  return (
    <>
      {/* The key remounts the layer, so that a new drawing and its transform appear in the same frame. */}
      <GraphLayer
        key={bounds.join()}
        projection={projection}
        scene={scene}
        tracePoint={tracePoint}
        liveViewport={liveViewport}
      />
      <View style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={`Graph, x from ${xMin} to ${xMax}, y from ${yMin} to ${yMax}`}
            style={size}
          />
        </GestureDetector>
      </View>
      <View style={styles.listControl}>
        <GraphButton icon={List} label="Marked points" onPress={onListPoints} />
      </View>
      <View style={styles.zoomControls}>
        <GraphButton
          icon={Minus}
          label="Zoom out"
          onPress={() => zoomAboutCenter(1 / BUTTON_ZOOM_FACTOR)}
        />
        <GraphButton
          icon={Plus}
          label="Zoom in"
          onPress={() => zoomAboutCenter(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  listControl: { position: 'absolute', left: SPACING.xs },
  zoomControls: {
    position: 'absolute',
    right: SPACING.xs,
    flexDirection: 'row',
  },
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 6 },
  buttonFace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
