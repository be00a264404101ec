import BatteryLow from 'lucide-react-native/icons/battery-low';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import { describeFeedback } from '../../components/meter/describeFeedback';
import { METER_STATUSES } from '../../components/meter/meterStatuses';
import { colors, spacing } from '../../constants/theme';
import { formatLength } from '../../domain/units/formatLength';
import { useMeterStore } from '../../hooks/useStores';
import { useUnits } from '../../hooks/useUnits';
import MeterHero from './MeterHero';

const STATUS_MESSAGES = {
  connected: "Press the meter's button for a test reading.",
  searching:
    'Switch the meter and its Bluetooth on. It reconnects by itself when it is in range.',
  none: 'You can still type every length.',
};

function describeTestEvent(event, units) {
  if (event.kind !== 'reading') {
    const { title, message } = describeFeedback(event, units);
    return `${title}. ${message}`;
  }
  return event.isUnitUnexpected
    ? 'This may be an area or a volume. Switch the meter to single distance.'
    : "Test reading. It should match the meter's display.";
}

export default function PairedMeterCard({ meter }) {
  const units = useUnits();
  const status = useMeterStore(state => state.status);
  const isBatteryLow = useMeterStore(state => state.isBatteryLow);
  const lastEvent = useMeterStore(state => state.lastEvent);
  const [eventBeforeOpening] = useState(lastEvent);
  const isConnected = status === 'connected';
  const event =
    isConnected && lastEvent !== eventBeforeOpening ? lastEvent : null;
  const { label, tone, icon } = METER_STATUSES[status];

  return (
    <MeterHero
      isActive={isConnected}
      title={meter.name}
      message={
        event ? describeTestEvent(event, units) : STATUS_MESSAGES[status]
      }
    >
      <View style={styles.chips}>
        <Chip label={label} tone={tone} icon={icon} />
        {isConnected && isBatteryLow && (
          <Chip label="Battery low" tone="red" icon={BatteryLow} />
        )}
      </View>
      {event?.kind === 'reading' && (
        <AppText
          role="status"
          variant="figure"
          color={colors.actionText}
          style={styles.reading}
        >
          {formatLength(event.lengthMm, units)}
        </AppText>
      )}
    </MeterHero>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
  reading: { marginTop: spacing.xs, fontSize: 40 },
});
