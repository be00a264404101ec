import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';

const ANDROID_SCOPED_STORAGE_API_LEVEL = 29;
const ANDROID_BLUETOOTH_PERMISSIONS_API_LEVEL = 31;

/** Lists the system permissions behind `name`: 'camera', 'photoLibrary' or 'bluetooth'. */
function listSystemPermissions(name) {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return {
      camera: [IOS.CAMERA],
      // CameraRoll.saveAsset reads the new asset back and rejects under
      // add-only access. Limited access is enough.
      photoLibrary: [IOS.PHOTO_LIBRARY],
      bluetooth: [IOS.BLUETOOTH],
    }[name];
  }
  return {
    camera: [ANDROID.CAMERA],
    photoLibrary:
      Platform.Version >= ANDROID_SCOPED_STORAGE_API_LEVEL
        ? []
        : [ANDROID.WRITE_EXTERNAL_STORAGE],
    bluetooth:
      Platform.Version >= ANDROID_BLUETOOTH_PERMISSIONS_API_LEVEL
        ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
        : [ANDROID.ACCESS_FINE_LOCATION],
  }[name];
}

async function queryStatus(name, queryMultiple) {
  const systemPermissions = listSystemPermissions(name);
  if (systemPermissions.length === 0) {
    return 'granted';
  }
  const results = Object.values(await queryMultiple(systemPermissions));
  if (results.includes(RESULTS.UNAVAILABLE)) {
    return 'unavailable';
  }
  if (results.includes(RESULTS.BLOCKED)) {
    return 'denied';
  }
  // The library's DENIED means that the system prompt can still be shown.
  return results.includes(RESULTS.DENIED) ? 'undetermined' : 'granted';
}

export const permissions = {
  /** Resolves to 'granted', 'undetermined', 'denied' or 'unavailable'. Never prompts. */
  checkPermission: name => queryStatus(name, checkMultiple),

  /** Prompts if needed and resolves to 'granted', 'denied' or 'unavailable'. */
  async requestPermission(name) {
    let status = await queryStatus(name, requestMultiple);
    if (status === 'unavailable') {
      // While Bluetooth is off, iOS returns UNAVAILABLE from a request but not from a check.
      status = await queryStatus(name, checkMultiple);
    }
    return status === 'undetermined' ? 'denied' : status;
  },

  openSettings: () => openSettings('application'),
};
