import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatLength } from '../../domain/units/formatLength';

const RANGE_LABELS = { metric: '50 mm to 100 m', imperial: `2" to 328'` };
const WARNING = { icon: TriangleAlert, tone: 'amber' };
const REFUSAL = { icon: TriangleAlert, tone: 'red' };

/** Returns the card's content for the measuring store's `feedback`, or for 'pending'. */
export function describeFeedback({ kind, lengthMm }, units) {
  const value = lengthMm === undefined ? null : formatLength(lengthMm, units);
  return {
    pending: {
      icon: Crosshair,
      tone: 'blue',
      title: "Press the meter's button",
    },
    continuous: {
      icon: Repeat,
      tone: 'blue',
      title: 'Continuous measuring',
      message: 'Each shot moves to the next wall.',
    },
    applied: { icon: CircleCheck, tone: 'green', value },
    confirmUnit: {
      ...WARNING,
      value,
      message: 'This may be an area or a volume. Is it a length?',
      isConfirmation: true,
    },
    confirmTarget: {
      ...WARNING,
      value,
      message: 'Measure was canceled. Use this for the selected wall?',
      isConfirmation: true,
    },
    noTarget: {
      ...WARNING,
      title: `${value} was not used`,
      message: 'Select a wall first.',
    },
    outOfRange: {
      ...REFUSAL,
      title: `${value} was not used`,
      message: `A reading must be from ${RANGE_LABELS[units]}.`,
    },
    wrongMode: {
      ...REFUSAL,
      title: 'The meter is in the wrong mode',
      message: 'Switch it to single distance and measure again.',
    },
    error: {
      ...REFUSAL,
      title: 'The meter got no reading',
      message: 'Hold it steady on a matte surface and try again.',
    },
    disconnected: {
      icon: BluetoothOff,
      tone: 'amber',
      title: 'The meter disconnected',
      message: 'You can type the length meanwhile.',
    },
  }[kind];
}
