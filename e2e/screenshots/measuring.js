import { readPlan, tapWall } from '../support/editorActions';
import {
  createMeterSettings,
  fireMeter,
  getContinuousSwitch,
  startMeasuring,
} from '../support/meterActions';

export default async function captureMeasuring({ openApp, capture }) {
  const app = await openApp({
    units: 'imperial',
    settings: createMeterSettings('leicaD2'),
  });
  await startMeasuring(app);
  await app.tapButton('Rectangle');
  await capture(app, 'ready');
  await app.tapButton('Measure');
  await capture(app, 'waiting');
  await fireMeter(app, 0.02);
  await capture(app, 'out-of-range');
  await app.callControl('bluetooth', 'fireArea', 12.5);
  await capture(app, 'confirm');
  await app.tapButton('Discard');
  await app.tapButton('Cancel measuring');
  await getContinuousSwitch(app).tap();
  await capture(app, 'continuous');

  await app.tapButton('Measure');
  await fireMeter(app, 5.639);
  await capture(app, 'reading');
  await app.tapButton('Measure');
  await app.callControl('bluetooth', 'setNearbyDeviceIds', []);
  await capture(app, 'disconnected');

  await app.callControl('bluetooth', 'setNearbyDeviceIds', ['leicaD2']);
  await app.getButton('Laser meter: Connected').waitFor();
  await app.tapButton('Done');
  await fireMeter(app, 4.267);
  await capture(app, 'no-wall');
  await tapWall(app, (await readPlan(app)).rooms[0], 2);
  await app.tapButton('Measure');
  await capture(app, 'bottom-wall');
  await app.callControl('bluetooth', 'fireArea', 12.5);
  await capture(app, 'bottom-wall-confirm');
}
