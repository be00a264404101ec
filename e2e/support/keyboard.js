const KEYBOARD_HEIGHT_PX = 260;
// Length fields have the policy `manual`, since they use the app's keypad.
const KEYBOARD_INPUT_SELECTOR = '[virtualkeyboardpolicy=auto]';
const LAYOUT_DELAY_MS = 150;

async function resizeViewport({ page }, size) {
  await page.setViewportSize(size);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  // A sheet repositions in `onLayout`, which a browser fires only on a size change.
  await page.getByRole('dialog').evaluateAll(dialogs =>
    dialogs.forEach(({ style }) => {
      style.paddingTop = style.paddingTop ? '' : '1px';
    }),
  );
}

/** Runs `action` with the viewport reduced to the space above a keyboard. */
export async function runWithKeyboard(app, action) {
  const size = app.page.viewportSize();
  await resizeViewport(app, {
    ...size,
    height: size.height - KEYBOARD_HEIGHT_PX,
  });
  await app.callPreview('setKeyboardVisible', true);
  await action();
  await app.callPreview('setKeyboardVisible', false);
  await resizeViewport(app, size);
}

/**
 * Focuses the last text input of the top sheet or screen, unless an input has
 * focus already. Resolves to whether a phone would now show its keyboard.
 */
export function focusTextInput(app) {
  return app.page.evaluate(selector => {
    if (!document.activeElement.matches('input, textarea')) {
      const layer = [
        ...document.querySelectorAll('#root, [role=dialog]'),
      ].pop();
      [...layer.querySelectorAll(selector)]
        .findLast(input => input.checkVisibility())
        ?.focus();
    }
    return document.activeElement.matches(selector);
  }, KEYBOARD_INPUT_SELECTOR);
}
