/** react-native-web clips a disabled ScrollView too, and blocks its touches. */
function isClippingView(element) {
  const { overflow, touchAction } = getComputedStyle(element);
  return overflow === 'hidden' && touchAction !== 'none';
}

/**
 * A browser scrolls a clipping view to reveal a child that is still sliding in.
 * A phone never does, so such a scroll is undone.
 */
export function installClipScrollGuard() {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && isClippingView(target)) {
        target.scrollTo(0, 0);
      }
    },
    { capture: true },
  );
}
