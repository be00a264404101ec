import {
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const INITIAL_VIEWPORT = { x: 64, y: 120, scale: 0.045 };
const MOVE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

/**
 * Holds the viewport twice. `liveViewport` follows gestures and animations on
 * the UI thread; `viewport` is the one that the plan is rendered for.
 */
export function useViewport() {
  const liveViewport = useSharedValue(INITIAL_VIEWPORT);
  const [move, setMove] = useState({ viewport: INITIAL_VIEWPORT });
  const isUserPositionedRef = useRef(false);

  const moveViewport = useCallback(
    (nextViewport, { isAnimated = true } = {}) => {
      isUserPositionedRef.current = false;
      setMove({ viewport: nextViewport, isAnimated });
      if (!isAnimated) {
        liveViewport.set(nextViewport);
      }
    },
    [liveViewport],
  );

  const commitGesture = useCallback(({ x, y, scale }) => {
    isUserPositionedRef.current = true;
    setMove({ viewport: { x, y, scale } });
  }, []);

  // The plan renders in the background, and starts to move when it has.
  const renderedMove = useDeferredValue(move);
  useLayoutEffect(() => {
    if (renderedMove.isAnimated) {
      liveViewport.set(withTiming(renderedMove.viewport, MOVE_TIMING));
    }
  }, [liveViewport, renderedMove]);

  return {
    viewport: move.viewport,
    liveViewport,
    isUserPositionedRef,
    moveViewport,
    commitGesture,
  };
}
