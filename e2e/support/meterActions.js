import { METER_MODELS } from '../../dev/meterModels';
import { createProject } from './editorActions';

/** Returns the settings of an account that has paired the fake meter `deviceId`. */
export const createMeterSettings = deviceId => ({
  meter: { deviceId, name: METER_MODELS[deviceId].name },
});

/** Opens the editor of a new project and waits for the paired meter. */
export async function startMeasuring(app) {
  await createProject(app, 'Laser survey');
  await app.getButton('Laser meter: Connected').waitFor();
}

export const fireMeter = (app, lengthM) =>
  app.callControl('bluetooth', 'fireDistance', lengthM);

export const getContinuousSwitch = app =>
  app.page.getByRole('switch', { name: 'Continuous measuring' });
