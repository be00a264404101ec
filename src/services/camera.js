import { useImperativeHandle } from 'react';
import {
  Camera,
  VisionCamera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

/** The back camera's preview. `ref.capturePhoto()` resolves to a temporary JPEG's URI. */
function CameraView({ ref, isActive, isFlashOn, onReady, onError, style }) {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const flashMode = isFlashOn && device?.hasFlash ? 'on' : 'off';

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const photo = await photoOutput.capturePhotoToFile({ flashMode }, {});
        return `file://${photo.filePath}`;
      },
    }),
    [photoOutput, flashMode],
  );

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={style}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
    />
  );
}

export const camera = {
  CameraView,

  async hasCamera() {
    const { cameraDevices } = await VisionCamera.createDeviceFactory();
    return cameraDevices.some(device => device.position === 'back');
  },
};
