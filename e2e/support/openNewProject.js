import { createProject } from './editorActions';
import { openApp } from './openApp';

/** Opens the app on the editor of a new project named "Harbor View". */
export async function openNewProject() {
  const app = await openApp();
  await createProject(app, 'Harbor View');
  return app;
}
