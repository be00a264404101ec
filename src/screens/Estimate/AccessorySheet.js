import { useFormik } from 'formik';
import { object } from 'yup';
import FormSheet from '../../components/FormSheet';
import PriceField from '../../components/PriceField';
import PriceUnitControl from '../../components/PriceUnitControl';
import { explainAccessory } from '../../domain/estimate/explainEstimate';
import { formatChargeFormula } from '../../domain/estimate/formatEstimate';
import { toMoneyText } from '../../domain/pricing/money';
import { createMoneySchema } from '../../domain/pricing/moneySchema';
import { listAccessoryPriceUnits } from '../../domain/pricing/priceUnits';
import { updateAccessory } from '../../domain/pricing/pricingEdits';
import { toPrice } from '../../domain/pricing/productPriceForm';
import { useUnits } from '../../hooks/useUnits';
import { getChoiceProps } from '../../utils/getChoiceProps';
import { getFieldProps } from '../../utils/getFieldProps';
import BreakdownPanel from './BreakdownPanel';
import { useProjectUpdate } from './useProjectUpdate';

const DESCRIPTIONS = {
  underlay: 'Under carpet, wood and laminate that have no underlying product',
  tackStrip: 'Around each room with roll carpet',
  seamTape: 'Along the seams of carpet and sheet vinyl',
  baseboard: 'Around each room that gets new flooring',
  transitions: 'One at each door where the flooring changes or ends',
};

export default function AccessorySheet({ project, accessory, onClose }) {
  const units = useUnits();
  const update = useProjectUpdate(project.id);
  const { currency } = project.pricing;
  const { kind, label, isEnabled, charge } = accessory;
  const priceUnits = listAccessoryPriceUnits(accessory, units);
  const formik = useFormik({
    initialValues: {
      price: toMoneyText(charge.unitPriceMinor, currency),
      unit: charge.unit ?? priceUnits[0],
    },
    validationSchema: object({ price: createMoneySchema(currency) }),
    onSubmit({ price, unit }) {
      update(updateAccessory, kind, {
        isEnabled: true,
        price: toPrice(price, unit, currency),
      });
      onClose();
    },
  });
  const hasCurrentCharge = charge.amountMinor !== null && !formik.dirty;

  return (
    <FormSheet
      title={label}
      subtitle={DESCRIPTIONS[kind]}
      formik={formik}
      submitLabel={isEnabled ? 'Save' : 'Add to estimate'}
      onClose={onClose}
    >
      <BreakdownPanel rows={explainAccessory(accessory, units)} />
      <PriceField
        label="Price (optional)"
        currency={currency}
        unit={formik.values.unit}
        hint={
          hasCurrentCharge ? formatChargeFormula(charge, currency) : undefined
        }
        {...getFieldProps(formik, 'price')}
      />
      <PriceUnitControl
        label="Price unit"
        priceUnits={priceUnits}
        storedUnit={formik.initialValues.unit}
        {...getChoiceProps(formik, 'unit')}
      />
    </FormSheet>
  );
}
