/**
 * Reanimated deletes the keyframes of a finished layout transition but leaves
 * their name on the element. Chromium then restyles the whole page for each row
 * of the next transition, so the name is cleared. A phone uses no keyframes.
 */
export function installAnimationCleanup() {
  window.addEventListener('animationend', ({ target }) => {
    target.style.animationName = '';
  });
}
