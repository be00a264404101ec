/** Goes from Home to Quick Access Toolbar Settings. */
export async function openToolbarSettings(app) {
  await app.tapButton('Settings');
  await app.tapText('System Settings');
  await app.tapText('Quick Access Toolbar Settings');
}

export function getToolRow(app, label) {
  return app.page.getByRole('listitem', { name: new RegExp(`^${label},`) });
}
