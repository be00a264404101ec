export const getModel = app => app.page.getByRole('img', { name: '3D model' });

export const toggleSwitch = (app, name) =>
  app.page.getByRole('switch', { name, exact: true }).tap();

/** From the editor, opens the 3D view and waits for its model. */
export async function open3dView(app) {
  await app.tapButton('3D');
  await getModel(app).waitFor();
}

/** Shows the room or level `name`, starting from the whole project. */
export async function showScope(app, name) {
  await app.page.getByRole('button', { name: /^Showing / }).tap();
  await app.page.getByRole('radio', { name, exact: true }).tap();
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Presses "Add to report" on a Pro account and returns the stored snapshot. */
export async function addViewToReport(app) {
  const readSnapshots = async () => (await app.readProjects())[0].snapshots;
  const { length: previousCount } = await readSnapshots();
  await app.tapButton('Add to report');
  return app.waitUntil(async () => (await readSnapshots())[previousCount]);
}
