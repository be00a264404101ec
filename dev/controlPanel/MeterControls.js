import { METER_MODELS } from '../meterModels';
import ControlButton from './ControlButton';
import ControlInput from './ControlInput';
import ControlSelect from './ControlSelect';
import ControlSwitch from './ControlSwitch';

const NEARBY_DEVICE_IDS = {
  'DISTO D2 and GLM 50 C': ['leicaD2', 'boschGlm50'],
  'Every model': Object.keys(METER_MODELS),
  None: [],
};

export default function MeterControls({ services }) {
  const { controls } = services.bluetooth;
  return (
    <>
      <ControlInput
        label="Distance (m)"
        defaultValue="3.215"
        buttonLabel="Fire"
        onSubmit={text => controls.fireDistance(Number(text))}
      />
      <ControlButton
        label="Fire in area mode"
        onPress={() => controls.fireArea(12.86)}
      />
      <ControlButton label="Miss the target" onPress={controls.fireError} />
      <ControlButton
        label="Drop the connection"
        onPress={controls.dropConnection}
      />
      <ControlSelect
        label="Meters nearby"
        options={Object.keys(NEARBY_DEVICE_IDS)}
        onChange={key => controls.setNearbyDeviceIds(NEARBY_DEVICE_IDS[key])}
      />
      <ControlSwitch
        label="Bluetooth on"
        isOn={controls.getAdapterState() === 'on'}
        onChange={isOn => controls.setAdapterState(isOn ? 'on' : 'off')}
      />
      <ControlSwitch
        label="Connecting fails"
        isOn={false}
        onChange={isConnectFailing =>
          controls.setBehavior({ isConnectFailing })
        }
      />
    </>
  );
}
