const findControl = element => element.closest('button, input, [tabindex]');

/**
 * After a tap or a long press, a browser sends a click to whatever is then under
 * the finger, such as a panel that the touch opened. A phone does not, so those
 * mouse events are dropped unless they reach the control that was touched.
 */
export function installGhostClickGuard() {
  let touchedControl = null;

  function rememberControl({ target }) {
    touchedControl = findControl(target);
  }

  function dropGhostEvent(event) {
    const isFromTouch = event.sourceCapabilities?.firesTouchEvents;
    if (isFromTouch && findControl(event.target) !== touchedControl) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  window.addEventListener('touchstart', rememberControl, true);
  for (const type of ['mousedown', 'mouseup', 'click']) {
    window.addEventListener(type, dropGhostEvent, true);
  }
}
