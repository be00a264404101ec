import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import { ROUTES } from '../../constants/routes';
import { formatCount } from '../../utils/formatCount';
import AccessorySheet from './AccessorySheet';
import FreeLineSheet from './FreeLineSheet';
import UnderlayerSheet from './UnderlayerSheet';

/** Opens the price field of the first charge that keeps the total incomplete. */
export default function MissingPriceButton({ project, estimate }) {
  const navigation = useNavigation();
  const [openChargeId, setOpenChargeId] = useState(null);
  const { unpricedCharges } = estimate.totals;
  const isOpen = ({ id }) => id === openChargeId;
  const accessory = estimate.accessories.find(isOpen);
  const line = project.pricing.lines.find(isOpen);
  const DetailSheet =
    accessory?.kind === 'underlayer' ? UnderlayerSheet : AccessorySheet;
  const sheetProps = { project, onClose: () => setOpenChargeId(null) };

  function openFirstPrice() {
    const [{ id, group, productId }] = unpricedCharges;
    if (group === 'material') {
      navigation.navigate(ROUTES.productForm, {
        projectId: project.id,
        productId,
        isPriceOnly: true,
      });
    } else {
      setOpenChargeId(id);
    }
  }

  return (
    <>
      <Button
        label={`Add ${formatCount(unpricedCharges.length, 'missing price')}`}
        variant="secondary"
        isCompact
        onPress={openFirstPrice}
      />
      {accessory && <DetailSheet accessory={accessory} {...sheetProps} />}
      {line && <FreeLineSheet line={line} {...sheetProps} />}
    </>
  );
}
