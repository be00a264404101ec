import { tapWall, typeOnKeypad } from './editorActions';

/** From the editor, opens the wall tile screen of `room`'s wall `wallIndex`. */
export async function openWallStack(app, room, wallIndex) {
  await tapWall(app, room, wallIndex);
  await app.tapButton('Wall tile');
}

/** Picks the tile `productName` in the open band sheet. */
export async function chooseTile(app, productName) {
  await app.page.getByRole('button', { name: /^(Choose a tile|Tile: )/ }).tap();
  await app.page.getByRole('radio', { name: productName }).tap();
  await app.page
    .getByRole('dialog', { name: 'Choose a tile' })
    .waitFor({ state: 'detached' });
}

/** Types `text` into the open band sheet's height on the app's keypad. */
export async function typeBandHeight(app, text) {
  await app.page.getByRole('textbox', { name: 'Band height' }).tap();
  await typeOnKeypad(app, text);
  await app.tapButton('Done');
}
