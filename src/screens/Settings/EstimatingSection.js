import { useNavigation } from '@react-navigation/native';
import Percent from 'lucide-react-native/icons/percent';
import Ruler from 'lucide-react-native/icons/ruler';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { StyleSheet } from 'react-native';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import { MAX_WASTE_PCT } from '../../constants/limits';
import { ROUTES } from '../../constants/routes';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useSettingsStore } from '../../hooks/useStores';
import { useUnits } from '../../hooks/useUnits';
import PercentSettingRow from './PercentSettingRow';

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
];

export default function EstimatingSection() {
  const navigation = useNavigation();
  const units = useUnits();
  const isNarrow = useIsNarrowLayout();
  const updateSettings = useSettingsStore(settings => settings.updateSettings);

  return (
    <Section title="Estimating">
      <ListRow
        icon={isNarrow ? null : Ruler}
        title="Units"
        trailing={
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={units}
            onChange={value => updateSettings({ units: value })}
            style={isNarrow ? styles.narrowUnits : styles.units}
          />
        }
      />
      <PercentSettingRow
        field="defaultWastePct"
        icon={Percent}
        title="Default waste"
        description="New tile, wood and laminate products start with this allowance."
        maxPct={MAX_WASTE_PCT}
      />
      <ListRow
        icon={SwatchBook}
        title="Product catalog"
        hasChevron
        onPress={() => navigation.navigate(ROUTES.catalog)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  units: { width: '58%', maxWidth: 220 },
  narrowUnits: { width: '68%' },
});
