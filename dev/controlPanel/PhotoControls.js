import ControlButton from './ControlButton';
import ControlSwitch from './ControlSwitch';

export default function PhotoControls({ services }) {
  const { camera, files, imagePicker, permissions } = services;
  const createDenyHandler = name => isDenied =>
    permissions.controls.setStatus(name, isDenied ? 'denied' : 'granted');
  return (
    <>
      <ControlSwitch
        label="Deny the camera"
        onChange={createDenyHandler('camera')}
      />
      <ControlSwitch
        label="Deny the photo library"
        onChange={createDenyHandler('photoLibrary')}
      />
      <ControlSwitch
        label="Remove the camera"
        onChange={isRemoved => camera.controls.setPresent(!isRemoved)}
      />
      <ControlSwitch label="Fill the disk" onChange={files.controls.setFull} />
      <ControlButton
        label="Pick 4 sample photos at the next Import"
        onPress={() => imagePicker.controls.setNextSampleImages(4)}
      />
    </>
  );
}
