import { createBluetooth } from './bluetooth';
import { camera } from './camera';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { gl } from './gl';
import { createHaptics } from './haptics';
import { imagePicker } from './imagePicker';
import { images } from './images';
import { createKeyValueStore } from './keyValueStore';
import { createNetwork } from './network';
import { createPdf } from './pdf';
import PdfView from './PdfView';
import { permissions } from './permissions';
import { photoLibrary } from './photoLibrary';
import { share } from './share';
import { viewCapture } from './viewCapture';

/** The phone's capabilities. An entry point adds the account services. */
export function createDeviceServices() {
  return {
    bluetooth: createBluetooth(),
    camera,
    documentPicker,
    files,
    gl,
    haptics: createHaptics(),
    imagePicker,
    images,
    keyValueStore: createKeyValueStore(),
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    network: createNetwork(),
    pdf: createPdf(),
    PdfView,
    permissions,
    photoLibrary,
    share,
    viewCapture,
  };
}
