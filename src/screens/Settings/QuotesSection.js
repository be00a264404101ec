import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Store from 'lucide-react-native/icons/store';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { MAX_TAX_PCT } from '../../constants/limits';
import { ROUTES } from '../../constants/routes';
import { useSettingsStore } from '../../hooks/useStores';
import CurrencyRow from './CurrencyRow';
import PercentSettingRow from './PercentSettingRow';

export default function QuotesSection() {
  const navigation = useNavigation();
  const businessName = useSettingsStore(settings => settings.business.name);

  return (
    <Section
      title="Quotes"
      footnote="Each new project takes this currency and tax rate. Existing quotes keep theirs."
    >
      <ListRow
        icon={Store}
        tone="green"
        title="Business details"
        subtitle={businessName ?? 'Name, logo and terms on your quotes'}
        hasChevron
        onPress={() => navigation.navigate(ROUTES.businessSettings)}
      />
      <CurrencyRow />
      <PercentSettingRow
        field="taxPct"
        icon={Landmark}
        tone="green"
        title="Tax rate"
        description="Added to the total of each new project."
        maxPct={MAX_TAX_PCT}
      />
    </Section>
  );
}
