import { startTransition, useLayoutEffect, useRef, useState } from 'react';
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
  const targetViewportRef = useRef(INITIAL_VIEWPORT);
  const isUserPositionedRef = useRef(false);

  function moveViewport(viewport, { isAnimated = true } = {}) {
    targetViewportRef.current = viewport;
    isUserPositionedRef.current = false;
    if (isAnimated) {
      // The plan renders in the background, and starts to move when it has.
      startTransition(() => setMove({ viewport, isAnimated }));
    } else {
      setMove({ viewport });
      liveViewport.set(viewport);
    }
  }

  function commitGesture({ x, y, scale }) {
    targetViewportRef.current = { x, y, scale };
    isUserPositionedRef.current = true;
    setMove({ viewport: targetViewportRef.current });
  }

  useLayoutEffect(() => {
    if (move.isAnimated) {
      liveViewport.set(withTiming(move.viewport, MOVE_TIMING));
    }
  }, [liveViewport, move]);

  return {
    viewport: move.viewport,
    liveViewport,
    isUserPositionedRef,
    /** Returns the latest viewport, which `viewport` may not have reached yet. */
    getTargetViewport: () => targetViewportRef.current,
    moveViewport,
    commitGesture,
  };
}
