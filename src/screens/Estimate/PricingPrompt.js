import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Tag from 'lucide-react-native/icons/tag';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { ROUTES } from '../../constants/routes';
import { changeCurrency } from '../../domain/pricing/pricingEdits';
import { useSettingsStore } from '../../hooks/useStores';
import { useProjectUpdate } from './useProjectUpdate';

/** Takes the place of the totals while nothing has a price. */
export default function PricingPrompt({ project, orders }) {
  const navigation = useNavigation();
  const update = useProjectUpdate(project.id);
  const defaultCurrency = useSettingsStore(settings => settings.currency);
  const { currency } = project.pricing;
  return (
    <Section title="Quote">
      <ListRow
        icon={Tag}
        tone="green"
        title="Add prices"
        subtitle="Turn these quantities into a quote"
        hasChevron
        onPress={() =>
          navigation.navigate(ROUTES.productForm, {
            projectId: project.id,
            productId: orders[0].product.id,
            isPriceOnly: true,
          })
        }
      />
      {currency !== defaultCurrency && (
        <ListRow
          icon={Coins}
          tone="amber"
          title={`Quote in ${defaultCurrency}`}
          subtitle={`This project was started in ${currency}`}
          onPress={() => update(changeCurrency, defaultCurrency)}
        />
      )}
    </Section>
  );
}
