/** Opens a project's menu from Home and taps the row `rowName`. */
export async function chooseMenuRow(app, projectName, rowName) {
  await app.tapButton(`Project menu for ${projectName}`);
  await app.tapButton(rowName);
}

/** Imports `count` drawn room photos on the Photos screen. */
export async function importSamplePhotos(app, count) {
  await app.callControl('imagePicker', 'setNextSampleImages', count);
  await app.tapButton('Import');
  await app.getButton(`Photo ${count}`).waitFor();
}

/** Taps `buttonName` and resolves to the path of the file that it shares. */
export async function saveSharedFile(app, buttonName) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton(buttonName),
  ]);
  return download.path();
}

/** Taps `buttonName` and picks `file`, a path or `{ name, mimeType, buffer }`. */
export async function pickFile(app, buttonName, file) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapButton(buttonName),
  ]);
  await chooser.setFiles(file);
}
