import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** What blocks Bluetooth altogether, by the store's `bluetoothState`. */
export const BLUETOOTH_PROBLEMS = {
  off: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    message:
      'Switch it on to connect your laser meter. You can still type every length.',
    canOpenSettings: true,
  },
  unauthorized: {
    icon: ShieldAlert,
    title: "Seamline can't use Bluetooth",
    message:
      'Allow Bluetooth or Nearby devices for Seamline in Settings. Android 11 and older call it Location.',
    canOpenSettings: true,
  },
  unsupported: {
    icon: BluetoothOff,
    title: "Bluetooth isn't available",
    message:
      "This device can't connect to a laser meter. You can still type every length.",
    canOpenSettings: false,
  },
};

/** By the store's `scanStatus`. */
export const SCAN_PROBLEMS = {
  locationOff: {
    icon: MapPinOff,
    title: 'Location is off',
    message:
      'This device finds meters only while Location is on. Switch it on and search again.',
  },
  failed: {
    icon: TriangleAlert,
    title: 'The search stopped',
    message: 'Switch Bluetooth off and on, then search again.',
  },
};

export function describePairingFailure({ meter, reason }) {
  return reason === 'unsupported'
    ? {
        icon: TriangleAlert,
        title: `${meter.name} isn't supported`,
        message:
          "This model sends its readings in a form that Seamline can't read. Type its lengths, or use another meter.",
      }
    : {
        icon: TriangleAlert,
        title: `Couldn't connect to ${meter.name}`,
        message:
          'Switch the meter off and on, keep it close by and tap it again.',
      };
}
