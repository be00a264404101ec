import { createFakeBluetooth } from './bluetooth.fake';
import { createFakeAccountServices } from './createFakeAccountServices';
import { createFakeMediaServices } from './createFakeMediaServices';
import { createFakeReportServices } from './createFakeReportServices';
import { createFakeGl } from './gl.fake';
import { createFakeHaptics } from './haptics.fake';
import { createFakeKeyValueStore } from './keyValueStore.fake';
import { createFakeNetwork } from './network.fake';
import { createFakePermissions } from './permissions.fake';

/** Every service, in memory. `account: null` starts signed out. */
export function createFakeServices({ account, locale = 'en-GB' } = {}) {
  const mediaServices = createFakeMediaServices();
  return {
    ...createFakeAccountServices({ account }),
    ...mediaServices,
    ...createFakeReportServices({ files: mediaServices.files }),
    bluetooth: createFakeBluetooth(),
    gl: createFakeGl(),
    haptics: createFakeHaptics(),
    keyValueStore: createFakeKeyValueStore(),
    locale,
    network: createFakeNetwork(),
    permissions: createFakePermissions(),
  };
}
