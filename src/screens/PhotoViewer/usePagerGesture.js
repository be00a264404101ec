import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const PAGE_TURN_FRACTION = 0.25;
const FLING_PROJECTION_S = 0.15;
const EDGE_OVERSHOOT_PAGES = 0.12;

/**
 * One gesture for paging and zooming: a drag turns the page at scale 1 and moves
 * the photo above it. `pagePosition` is fractional while a page turns.
 */
export function usePagerGesture({
  index,
  photoId,
  pageCount,
  size,
  onChangeIndex,
}) {
  const pagePosition = useSharedValue(index);
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  useEffect(() => {
    pagePosition.set(withTiming(index));
    zoom.set({ scale: 1, x: 0, y: 0 });
  }, [index, pagePosition, photoId, zoom]);

  const gesture = useMemo(() => {
    const { width, height } = size;

    const constrainZoom = (scale, x, y) => {
      'worklet';
      const maxX = (width * (scale - 1)) / 2;
      const maxY = (height * (scale - 1)) / 2;
      return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
    };

    /** Returns the zoom at `nextScale` that keeps the point under the fingers still. */
    const zoomAround = (pointX, pointY, nextScale) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      const ratio = nextScale / scale;
      return constrainZoom(
        nextScale,
        x * ratio + (pointX - width / 2) * (1 - ratio),
        y * ratio + (pointY - height / 2) * (1 - ratio),
      );
    };

    const pinch = Gesture.Pinch().onChange(
      ({ focalX, focalY, scaleChange }) => {
        const nextScale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
        zoom.set(zoomAround(focalX, focalY, nextScale));
      },
    );

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }, isRecognized) => {
        if (isRecognized) {
          zoom.set(
            withTiming(
              zoomAround(x, y, zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE),
            ),
          );
        }
      });

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY, numberOfPointers }) => {
        const { scale, x, y } = zoom.get();
        if (scale > 1) {
          zoom.set(constrainZoom(scale, x + changeX, y + changeY));
        } else if (numberOfPointers === 1) {
          pagePosition.set(
            clamp(
              pagePosition.get() - changeX / width,
              -EDGE_OVERSHOOT_PAGES,
              pageCount - 1 + EDGE_OVERSHOOT_PAGES,
            ),
          );
        }
      })
      .onEnd(({ velocityX }) => {
        const dragPages = pagePosition.get() - index;
        const projectedPages =
          dragPages - (velocityX * FLING_PROJECTION_S) / width;
        const isTurning =
          zoom.get().scale === 1 &&
          dragPages !== 0 &&
          Math.abs(projectedPages) > PAGE_TURN_FRACTION;
        const nextIndex = clamp(
          index + (isTurning ? Math.sign(projectedPages) : 0),
          0,
          pageCount - 1,
        );
        pagePosition.set(withTiming(nextIndex));
        scheduleOnRN(onChangeIndex, nextIndex);
      });

    return Gesture.Simultaneous(pinch, pan, doubleTap);
  }, [index, onChangeIndex, pageCount, pagePosition, size, zoom]);

  return { gesture, pagePosition, zoom };
}
