/**
 * Resolves after the next frame is drawn, so that a busy state shows before work
 * that blocks the thread. An animation frame's own callback runs too early.
 */
export function waitForPaint() {
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
}
