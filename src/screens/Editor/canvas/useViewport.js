import { useCallback, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const INITIAL_VIEWPORT = { x: 64, y: 120, scale: 0.045 };
const MOVE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

/**
 * Holds the viewport twice. `liveViewport` follows gestures and animations on
 * the UI thread; `viewport` is the one that the plan was last rendered for.
 */
export function useViewport() {
  const liveViewport = useSharedValue(INITIAL_VIEWPORT);
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);
  const isUserPositionedRef = useRef(false);

  const moveViewport = useCallback(
    (nextViewport, { isAnimated = true } = {}) => {
      isUserPositionedRef.current = false;
      setViewport(nextViewport);
      liveViewport.set(
        isAnimated ? withTiming(nextViewport, MOVE_TIMING) : nextViewport,
      );
    },
    [liveViewport],
  );

  const commitGesture = useCallback(({ x, y, scale }) => {
    isUserPositionedRef.current = true;
    setViewport({ x, y, scale });
  }, []);

  return {
    viewport,
    liveViewport,
    isUserPositionedRef,
    moveViewport,
    commitGesture,
  };
}
