import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';

const createListenerMethod = () => jest.fn(() => ({ remove() {} }));
const backDevice = { id: 'back', position: 'back', hasFlash: true };
const deviceFactory = {
  cameraDevices: [backDevice],
  getDefaultCamera: () => backDevice,
  addOnCameraDevicesChangedListener: createListenerMethod(),
};
const photoOutput = {
  capturePhotoToFile: jest.fn(async () => ({ filePath: '/cache/photo.jpg' })),
};
const session = {
  configure: jest.fn(async () => [{}]),
  start: jest.fn(),
  stop: jest.fn(),
  addOnStartedListener: createListenerMethod(),
  addOnErrorListener: createListenerMethod(),
};
const mockCameraFactory = {
  createCameraSession: async () => session,
  createDeviceFactory: async () => deviceFactory,
  createOrientationManager: () => ({
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
  createPhotoOutput: () => photoOutput,
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createZoomGestureController: () => ({}),
};

// Only the native objects are replaced, so VisionCamera's own hooks run.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockCameraFactory },
  callback: listener => ({ f: listener }),
  getHostComponent: name => name,
}));
const { camera } = require('./camera');

const settlePromises = () => act(() => jest.advanceTimersByTimeAsync(0));

async function renderCamera(initialProps) {
  const ref = createRef();
  const createElement = props => (
    <camera.CameraView ref={ref} isActive {...initialProps} {...props} />
  );
  const view = render(createElement());
  await settlePromises();
  return {
    capturePhoto: () => ref.current.capturePhoto(),
    async setProps(props) {
      view.rerender(createElement(props));
      await settlePromises();
    },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  backDevice.hasFlash = true;
  deviceFactory.cameraDevices = [backDevice];
});

test('connects the back camera to the photo output', async () => {
  await renderCamera();
  const [[[{ input, outputs }]]] = session.configure.mock.calls;
  expect(input).toBe(backDevice);
  expect(outputs.map(({ output }) => output)).toContain(photoOutput);
});

test('calls onReady when the session has started', async () => {
  const onReady = jest.fn();
  await renderCamera({ onReady });
  const [[handleStarted]] = session.addOnStartedListener.mock.calls;
  handleStarted();
  expect(onReady).toHaveBeenCalledTimes(1);
});

test('calls onError when the session cannot start', async () => {
  const onError = jest.fn();
  const error = new Error('The camera is in use');
  session.start.mockRejectedValueOnce(error);
  await renderCamera({ onError });
  expect(onError).toHaveBeenCalledWith(error);
});

test('stops the session when it is no longer active', async () => {
  const { setProps } = await renderCamera();
  session.stop.mockClear();
  await setProps({ isActive: false });
  expect(session.stop).toHaveBeenCalledTimes(1);
});

test('does not configure the session again when the flash is switched', async () => {
  const { setProps } = await renderCamera();
  await setProps({ isFlashOn: true });
  expect(session.configure).toHaveBeenCalledTimes(1);
});

test('capturePhoto resolves to a file URI', async () => {
  const { capturePhoto } = await renderCamera();
  expect(await capturePhoto()).toBe('file:///cache/photo.jpg');
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('with hasFlash %s, isFlashOn gives mode %s', async (hasFlash, flashMode) => {
  backDevice.hasFlash = hasFlash;
  const { capturePhoto } = await renderCamera({ isFlashOn: true });
  await capturePhoto();
  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
    { flashMode },
    {},
  );
});

test('hasCamera is false with only a front camera', async () => {
  deviceFactory.cameraDevices = [{ position: 'front' }];
  expect(await camera.hasCamera()).toBe(false);
});
