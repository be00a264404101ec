import ControlButton from './ControlButton';
import ControlSwitch from './ControlSwitch';

export default function DeviceControls({ services, preview }) {
  return (
    <>
      <ControlSwitch
        label="Go offline"
        isOn={!services.network.isOnline()}
        onChange={preview.setOffline}
      />
      <ControlSwitch
        label="Fail storage writes"
        onChange={services.keyValueStore.controls.setWritesFailing}
      />
      <ControlButton label="Android back" onPress={preview.pressBack} />
      <ControlButton
        label="Restart the app"
        onPress={() => window.parent.location.reload()}
      />
    </>
  );
}
