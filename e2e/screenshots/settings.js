import { getToolRow, openToolbarSettings } from '../support/toolbarSettings';

const EIGHT_TOOL_IDS = [
  'draw',
  'rectangle',
  'lShape',
  'stairs',
  'product',
  'duplicateRoom',
  'cutSheet',
  'view3d',
];

async function captureSettingsScreens({ openApp, capture }) {
  const app = await openApp({ units: 'imperial' });
  await app.tapButton('Settings');
  await capture(app, 'main');
  await app.tapText('Default waste');
  await app.page.getByRole('textbox').fill('150');
  await app.tapButton('Save');
  await capture(app, 'waste-refused');
  await app.tapButton('Close');
  await capture(app, 'discard');
  await app.tapButton('Discard');
  await app.tapText('Currency');
  await capture(app, 'currency');
  await app.callControl('keyValueStore', 'setWritesFailing', true);
  await app.tapText('Euro');
  await capture(app, 'unsaved');
  await app.callControl('keyValueStore', 'setWritesFailing', false);
  await app.tapButton('Try again');
  await app.tapText('System Settings');
  await capture(app, 'system');
}

async function captureToolbarEditing({ openApp, capture }) {
  const app = await openApp();
  await openToolbarSettings(app);
  await app.swipe(getToolRow(app, 'Rectangle'), { dx: -100, dy: 0 });
  await capture(app, 'toolbar-swiped');
  await app.tapButton('Remove Rectangle');
  await capture(app, 'toolbar-undo');
  await app.tapButton('Undo');
  await app.tapButton('Add a tool');
  await capture(app, 'toolbar-add');
}

export default async function captureSettings(tools) {
  await captureSettingsScreens(tools);
  await captureToolbarEditing(tools);
  let app;
  for (const toolCount of [0, 3, 8]) {
    app = await tools.openApp({
      settings: { toolbar: EIGHT_TOOL_IDS.slice(0, toolCount) },
    });
    await openToolbarSettings(app);
    await tools.capture(app, `toolbar-${toolCount}-tools`);
  }
  await app.tapButton('Add a tool');
  await tools.capture(app, 'toolbar-full');
}
