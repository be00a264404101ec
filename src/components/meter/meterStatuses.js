import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { colors } from '../../constants/theme';

/** Each status has its own icon and label, so none depends on color alone. */
export const METER_STATUSES = {
  connected: {
    label: 'Connected',
    icon: Bluetooth,
    tone: 'green',
    dotColor: colors.success,
  },
  searching: {
    label: 'Searching',
    icon: BluetoothSearching,
    tone: 'amber',
    dotColor: colors.warning,
  },
  none: {
    label: 'Not connected',
    icon: BluetoothOff,
    tone: 'grey',
    dotColor: colors.borderStrong,
  },
};
