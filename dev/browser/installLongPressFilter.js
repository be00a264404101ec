const LONG_PRESS_MS = 450;

/**
 * Chromium's touch emulation follows a long press with a click, which would hit
 * the backdrop of the sheet that the press opened. A phone sends no such click.
 */
export function installLongPressFilter() {
  let startMs = 0;
  document.addEventListener('touchstart', event => {
    startMs = event.timeStamp;
  });
  document.addEventListener('touchend', event => {
    const { clientX, clientY } = event.changedTouches[0];
    const isCovered =
      document.elementFromPoint(clientX, clientY) !== event.target;
    const isLongPress = event.timeStamp - startMs > LONG_PRESS_MS;
    if (event.cancelable && isLongPress && isCovered) {
      event.preventDefault();
    }
  });
}
