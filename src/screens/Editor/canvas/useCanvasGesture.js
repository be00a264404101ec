import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_SCALE, MIN_SCALE } from '../../../domain/drawing/viewport';

const TOUCH_SLOP_PX = 8;
const MAX_TAP_DURATION_MS = 1500;

function zoomAboutPoint({ x, y, scale }, focalX, focalY, scaleChange) {
  'worklet';
  const nextScale = Math.min(
    MAX_SCALE,
    Math.max(MIN_SCALE, scale * scaleChange),
  );
  const ratio = nextScale / scale;
  return {
    x: focalX - (focalX - x) * ratio,
    y: focalY - (focalY - y) * ratio,
    scale: nextScale,
  };
}

/**
 * Returns the canvas's tap, pan, pinch and drag as one gesture. Pan and pinch
 * change only `liveViewport`, so nothing renders until they end.
 *
 * `handlers` run on the JavaScript thread with screen points: `onTap(point,
 * viewport)`, `onViewportChange(viewport)`, `onDrag(point)` and
 * `onDragEnd(isCommitted)`. If `onTouch(point, viewport)` returns true, a
 * one-finger movement from that touch is a drag instead of a pan.
 */
export function useCanvasGesture(liveViewport, handlers) {
  const { onTap, onTouch, onDrag, onDragEnd, onViewportChange } = handlers;
  const isOnDragTarget = useSharedValue(false);
  const isDragging = useSharedValue(false);

  return useMemo(() => {
    const testDragTarget = (point, viewport) =>
      isOnDragTarget.set(onTouch(point, viewport));
    const endDrag = isCommitted => {
      'worklet';
      if (isDragging.get()) {
        isDragging.set(false);
        scheduleOnRN(onDragEnd, isCommitted);
      }
    };

    const pan = Gesture.Pan()
      .withTestId('canvas-pan')
      .minDistance(TOUCH_SLOP_PX)
      .averageTouches(true)
      .onBegin(({ x, y }) => {
        isOnDragTarget.set(false);
        scheduleOnRN(testDragTarget, { x, y }, liveViewport.get());
      })
      .onStart(({ numberOfPointers }) => {
        isDragging.set(isOnDragTarget.get() && numberOfPointers === 1);
      })
      .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
        if (numberOfPointers > 1) {
          endDrag(false);
        }
        if (isDragging.get()) {
          scheduleOnRN(onDrag, { x, y });
          return;
        }
        const viewport = liveViewport.get();
        liveViewport.set({
          x: viewport.x + changeX,
          y: viewport.y + changeY,
          scale: viewport.scale,
        });
      })
      .onEnd((_, didSucceed) => {
        scheduleOnRN(onViewportChange, liveViewport.get());
        endDrag(didSucceed);
      });

    const pinch = Gesture.Pinch()
      .withTestId('canvas-pinch')
      .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
        // The focal point jumps to the remaining finger when one lifts.
        if (numberOfPointers > 1) {
          liveViewport.set(
            zoomAboutPoint(liveViewport.get(), focalX, focalY, scaleChange),
          );
        }
      })
      .onEnd(() => {
        scheduleOnRN(onViewportChange, liveViewport.get());
      });

    const tap = Gesture.Tap()
      .withTestId('canvas-tap')
      .maxDistance(TOUCH_SLOP_PX)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onEnd(({ x, y }, didSucceed) => {
        if (didSucceed) {
          scheduleOnRN(onTap, { x, y }, liveViewport.get());
        }
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [
    isDragging,
    isOnDragTarget,
    liveViewport,
    onDrag,
    onDragEnd,
    onTap,
    onTouch,
    onViewportChange,
  ]);
}
