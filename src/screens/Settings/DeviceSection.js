import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import ListRow from '../../components/ListRow';
import { METER_STATUSES } from '../../components/meter/meterStatuses';
import PhotoAutosaveRow from '../../components/PhotoAutosaveRow';
import Section from '../../components/Section';
import { ROUTES } from '../../constants/routes';
import { useMeterStore, useSettingsStore } from '../../hooks/useStores';
import { formatRecentDate } from '../../utils/formatRecentDate';

export default function DeviceSection() {
  const navigation = useNavigation();
  const meter = useSettingsStore(settings => settings.meter);
  const meterStatus = useMeterStore(state => state.status);
  const lastBackupAt = useSettingsStore(settings => settings.lastBackupAt);

  return (
    <Section title="This device">
      <ListRow
        icon={Bluetooth}
        tone="purple"
        title="Meter pairing"
        subtitle={
          meter
            ? `${meter.name} · ${METER_STATUSES[meterStatus].label}`
            : 'Leica DISTO and Bosch GLM'
        }
        hasChevron
        onPress={() => navigation.navigate(ROUTES.meterPairing)}
      />
      <PhotoAutosaveRow tone="purple" />
      <ListRow
        icon={Archive}
        tone="purple"
        title="Back up and restore"
        subtitle={
          lastBackupAt
            ? `Last backup: ${formatRecentDate(lastBackupAt)}`
            : 'No backup yet'
        }
        hasChevron
        onPress={() => navigation.navigate(ROUTES.backup)}
      />
      <ListRow
        icon={SlidersHorizontal}
        tone="purple"
        title="System Settings"
        subtitle="Toolbar, grid and seams"
        hasChevron
        onPress={() => navigation.navigate(ROUTES.systemSettings)}
      />
    </Section>
  );
}
