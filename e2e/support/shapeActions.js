// Actions on the wall-by-wall panel and the sheets that reshape a room.
import { typeOnKeypad } from './editorActions';
import { getField } from './getField';

export const tapOption = (app, name) =>
  app.page.getByRole('radio', { name, exact: true }).last().tap();

/** Enters each `[text, direction]` wall, such as `['3.2', 'Down']`. */
export async function enterOutlineWalls(app, walls) {
  for (const [text, direction] of walls) {
    await typeOnKeypad(app, text);
    await app.tapButton(direction);
  }
}

/** Types into length fields by label, then puts the keypad away. */
export async function enterLengthFields(app, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(app, label).tap();
    await typeOnKeypad(app, text);
  }
  await app.pressBack();
}

/** Taps a sheet's button and waits until no sheet covers the plan. */
export async function submitSheet(app, buttonName) {
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: buttonName, exact: true })
    .last()
    .tap();
  await app.waitUntil(
    async () => (await app.page.locator('[role=dialog]').count()) === 0,
  );
}
