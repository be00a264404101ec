import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Unlink from 'lucide-react-native/icons/unlink';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import {
  useMeasuringStore,
  useMeterStore,
  useSettingsStore,
} from '../../hooks/useStores';

export default function PairedMeterOptions() {
  const isContinuous = useSettingsStore(state => state.isContinuousMeasuring);
  const setIsContinuous = useMeasuringStore(state => state.setIsContinuous);
  const startScan = useMeterStore(state => state.startScan);
  const forgetMeter = useMeterStore(state => state.forgetMeter);

  function forgetAndScan() {
    forgetMeter();
    startScan();
  }

  return (
    <>
      <Section>
        <SwitchRow
          icon={Repeat}
          title="Continuous measuring"
          subtitle="Each shot fills the selected wall and selects the next."
          isOn={isContinuous}
          onChange={setIsContinuous}
        />
      </Section>
      <Section>
        <ListRow
          icon={Search}
          title="Find another meter"
          hasChevron
          onPress={() => startScan()}
        />
        <ListRow
          icon={Unlink}
          title="Forget this meter"
          isDestructive
          onPress={forgetAndScan}
        />
      </Section>
    </>
  );
}
