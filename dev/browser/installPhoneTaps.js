const findControl = element =>
  element.closest('button, input, textarea, [tabindex]');

/**
 * A browser follows a tap with mouse events, which move the focus and click
 * whatever is then under the finger, such as a panel that the touch opened. A
 * phone presses the touched button on release and leaves the focus where it is.
 */
export function installPhoneTaps() {
  let touchedControl = null;
  let isTap = false;

  function startTouch({ target, touches }) {
    touchedControl = findControl(target);
    isTap = touches.length === 1;
  }

  // Chromium sends no touchmove until the finger has left the area of a tap.
  function cancelTap() {
    isTap = false;
  }

  function pressButton(event) {
    const isButton = touchedControl?.matches(':not(input, textarea)');
    if (isTap && isButton && event.cancelable) {
      event.preventDefault();
      touchedControl.click();
    }
  }

  // Elsewhere the mouse events stay, since they focus and blur the text inputs.
  function dropGhostEvent(event) {
    const isFromTouch = event.sourceCapabilities?.firesTouchEvents;
    if (isFromTouch && findControl(event.target) !== touchedControl) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  window.addEventListener('touchstart', startTouch, true);
  window.addEventListener('touchmove', cancelTap, true);
  window.addEventListener('touchend', pressButton);
  for (const type of ['mousedown', 'mouseup', 'click']) {
    window.addEventListener(type, dropGhostEvent, true);
  }
}
