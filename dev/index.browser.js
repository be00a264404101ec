import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import App from '../src/App';
import { createKeyValueStore } from '../src/services/keyValueStore';
import { createBrowserMediaServices } from './browser/createBrowserMediaServices';
import { createBrowserReportServices } from './browser/createBrowserReportServices';
import { createPreview } from './browser/createPreview';
import { installAnimationCleanup } from './browser/installAnimationCleanup';
import { installBackButton } from './browser/installBackButton';
import { installClipScrollGuard } from './browser/installClipScrollGuard';
import { installFontScale } from './browser/installFontScale';
import { installKeyboardEvents } from './browser/installKeyboardEvents';
import { installOfflineSwitch } from './browser/installOfflineSwitch';
import { installPhoneTaps } from './browser/installPhoneTaps';
import ControlPanel from './controlPanel/ControlPanel';
import { createEmulatorServices } from './createEmulatorServices';
import { createFakeServices } from './createFakeServices';
import { createFakeKeyValueStore } from './keyValueStore.fake';

async function createBrowserServices() {
  const fakeServices = createFakeServices({ locale: navigator.language });
  installOfflineSwitch(fakeServices.network);
  const mediaServices = await createBrowserMediaServices();
  return {
    ...fakeServices,
    ...mediaServices,
    ...createBrowserReportServices(mediaServices.files),
    ...createEmulatorServices({ persistence: browserLocalPersistence }),
    gl: { loadCanvas: () => require('./browser/BrowserGlCanvas').default },
    keyValueStore: createFakeKeyValueStore(createKeyValueStore()),
  };
}

async function startPreview() {
  const services = await createBrowserServices();
  let appRoot = null;
  function mountApp() {
    appRoot = createRoot(document.getElementById('root'));
    appRoot.render(<App services={services} />);
  }
  const preview = createPreview({
    services,
    mountApp,
    unmountApp: () => appRoot.unmount(),
    pressBack: installBackButton(),
    setKeyboardVisible: installKeyboardEvents(),
  });
  mountApp();

  const panelElement = window.parent.document.getElementById('control-panel');
  if (panelElement) {
    createRoot(panelElement).render(
      <ControlPanel services={services} preview={preview} />,
    );
  }
  return preview;
}

installAnimationCleanup();
installClipScrollGuard();
installPhoneTaps();
installFontScale(window.previewFontScale ?? 1);
window.previewReady = startPreview();
