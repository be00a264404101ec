import { useNavigation } from '@react-navigation/native';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Banner from '../../components/Banner';
import { ROUTES } from '../../constants/routes';
import { formatRollLength } from '../../domain/units/formatLength';
import { useUnits } from '../../hooks/useUnits';

const MIN_SAVING_MM = 1;

/** Points to the Cut sheet of each Standard product that Least waste shortens. */
export default function SavingBanners({ projectId, orders }) {
  const navigation = useNavigation();
  const units = useUnits();
  return orders
    .filter(
      ({ rollPlan, savingMm }) =>
        rollPlan?.planningMethod === 'standard' && savingMm >= MIN_SAVING_MM,
    )
    .map(({ product, savingMm }) => (
      <Banner
        key={product.id}
        tone="green"
        icon={TrendingDown}
        title={`Least waste saves ${formatRollLength(savingMm, units)}`}
        message={product.name}
        actionLabel="See cuts"
        onAction={() =>
          navigation.navigate(
            ROUTES.cutSheet,
            { projectId, productId: product.id },
            { pop: true },
          )
        }
      />
    ));
}
