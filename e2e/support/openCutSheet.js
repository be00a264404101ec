/** Opens a project from Home, then its cut sheet from the editor's toolbar. */
export async function openCutSheet(app, projectName) {
  await app.openProject(projectName);
  await app.tapButton('Cut sheet');
}

export const getCutRow = (app, number) =>
  app.page.getByRole('button', { name: new RegExp(`^Cut ${number},`) });
