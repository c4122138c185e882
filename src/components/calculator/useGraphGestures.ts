import { useLayoutEffect, useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Viewport } from '../../domain/calculator/calculatorState';
import {
  convertFromPixel,
  getLayerTransform,
  panViewport,
  zoomViewport,
  type Point,
  type Projection,
} from '../../domain/calculator/viewport';
import { OVERSCAN_MARGIN } from './useGraphScene';

/** A gesture requests a redraw once the drawing has moved or scaled this far. */
const REDRAW_DISTANCE = OVERSCAN_MARGIN / 2;
const REDRAW_SCALE_CHANGE = 0.15;
const TAP_SLOP = 8;

export interface GraphGestureCallbacks {
  /** Requests a drawing of `viewport` during a gesture. */
  onPreviewViewport: (viewport: Viewport) => void;
  onCommitViewport: (viewport: Viewport) => void;
  /** `point` is in graph units. */
  onTap: (point: Point) => void;
}

/** Pan and pinch update `liveViewport` on the UI thread. Between gestures it follows `projection`. */
export function useGraphGestures(
  projection: Projection,
  { onPreviewViewport, onCommitViewport, onTap }: GraphGestureCallbacks,
) {
  const { viewport, size } = projection;
  const liveViewport = useSharedValue(viewport);
  const requestedViewport = useSharedValue(viewport);
  const isRedrawPending = useSharedValue(false);
  const activeGestureCount = useSharedValue(0);
  // Follows the order of the callbacks, so that a late preview never moves liveViewport back.
  const isPreviewing = useRef(false);

  useLayoutEffect(() => {
    isRedrawPending.set(false);
    if (!isPreviewing.current && activeGestureCount.get() === 0) {
      liveViewport.set(viewport);
      requestedViewport.set(viewport);
    }
  }, [
    viewport,
    liveViewport,
    requestedViewport,
    isRedrawPending,
    activeGestureCount,
  ]);

  function previewViewport(newViewport: Viewport) {
    isPreviewing.current = true;
    onPreviewViewport(newViewport);
  }

  function commitViewport(newViewport: Viewport) {
    isPreviewing.current = false;
    onCommitViewport(newViewport);
  }

  const updateViewport = (newViewport: Viewport) => {
    'worklet';
    liveViewport.set(newViewport);
    const { translateX, translateY, scale } = getLayerTransform(
      { viewport: requestedViewport.get(), size },
      newViewport,
    );
    const isStale =
      Math.hypot(translateX, translateY) > REDRAW_DISTANCE ||
      Math.abs(scale - 1) > REDRAW_SCALE_CHANGE;
    if (isStale && !isRedrawPending.get()) {
      isRedrawPending.set(true);
      requestedViewport.set(newViewport);
      scheduleOnRN(previewViewport, newViewport);
    }
  };

  const onActivate = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  };

  const onDeactivate = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) {
      scheduleOnRN(commitViewport, liveViewport.get());
    }
  };

  const pan = usePanGesture({
    testID: 'graph-pan',
    averageTouches: true,
    minDistance: TAP_SLOP,
    onActivate,
    onDeactivate,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const live = { viewport: liveViewport.get(), size };
      updateViewport(panViewport(live, { x: changeX, y: changeY }));
    },
  });
  const pinch = usePinchGesture({
    testID: 'graph-pinch',
    onActivate,
    onDeactivate,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      // scaleChange is 0 or NaN when the two touches coincide.
      if (scaleChange > 0) {
        const live = { viewport: liveViewport.get(), size };
        updateViewport(
          zoomViewport(live, scaleChange, { x: focalX, y: focalY }),
        );
      }
    },
  });
  const tap = useTapGesture({
    testID: 'graph-tap',
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) => {
      'worklet';
      const live = { viewport: liveViewport.get(), size };
      scheduleOnRN(onTap, convertFromPixel(live, { x, y }));
    },
  });
  const gesture = useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    tap,
  );
  return { gesture, liveViewport };
}
