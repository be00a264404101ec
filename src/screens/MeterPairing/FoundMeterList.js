import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { ActivityIndicator } from 'react-native';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { colors } from '../../constants/theme';
import { useMeterStore } from '../../hooks/useStores';
import SignalBars from './SignalBars';

const BRAND_LABELS = { leica: 'Leica', bosch: 'Bosch' };
const SIGNAL_LEVELS = [
  { minRssiDbm: -60, barCount: 3, label: 'Strong signal' },
  { minRssiDbm: -78, barCount: 2, label: 'Good signal' },
  { minRssiDbm: -Infinity, barCount: 1, label: 'Weak signal' },
];

export default function FoundMeterList({ meters }) {
  const pairingMeter = useMeterStore(state => state.pairingMeter);
  const pairMeter = useMeterStore(state => state.pairMeter);

  function renderRow(meter) {
    const isPairing = meter.deviceId === pairingMeter?.deviceId;
    const signal = SIGNAL_LEVELS.find(
      ({ minRssiDbm }) => meter.rssiDbm >= minRssiDbm,
    );
    return (
      <ListRow
        key={meter.deviceId}
        icon={Bluetooth}
        title={meter.name}
        subtitle={
          isPairing
            ? 'Connecting…'
            : `${BRAND_LABELS[meter.brand]} · ${signal.label}`
        }
        trailing={
          isPairing ? (
            <ActivityIndicator color={colors.action} />
          ) : (
            <SignalBars barCount={signal.barCount} />
          )
        }
        isDisabled={pairingMeter !== null && !isPairing}
        onPress={() => pairMeter(meter)}
      />
    );
  }

  return (
    <Section title="Nearby meters" footnote="Tap a meter to connect it.">
      {meters.map(renderRow)}
    </Section>
  );
}
