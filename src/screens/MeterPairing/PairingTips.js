import Crosshair from 'lucide-react-native/icons/crosshair';
import Smartphone from 'lucide-react-native/icons/smartphone';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';

export default function PairingTips() {
  return (
    <Section title="Getting your meter ready">
      <ListRow
        icon={Crosshair}
        tone="red"
        title="Leica DISTO"
        subtitle="Switch Bluetooth on in the meter, and its keyboard mode off."
      />
      <ListRow
        icon={Crosshair}
        tone="teal"
        title="Bosch GLM or PLR"
        subtitle="Switch Bluetooth on until its symbol shows. The model name has a C, as in GLM 50 C."
      />
      <ListRow
        icon={Smartphone}
        tone="grey"
        title="One app at a time"
        subtitle="Close the Leica or Bosch app, on this device and on any other."
      />
    </Section>
  );
}
