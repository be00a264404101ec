import { useFormik } from 'formik';
import { object } from 'yup';
import Button from '../../components/Button';
import FieldRow from '../../components/FieldRow';
import PriceField from '../../components/PriceField';
import Sheet from '../../components/Sheet';
import { explainAccessory } from '../../domain/estimate/explainEstimate';
import { formatChargeFormula } from '../../domain/estimate/formatEstimate';
import { parseMoney, toMoneyText } from '../../domain/pricing/money';
import { createMoneySchema } from '../../domain/pricing/moneySchema';
import { findProduct } from '../../domain/products/productEdits';
import {
  removeUnderlayer,
  setUnderlayerPrice,
} from '../../domain/products/underlayerEdits';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { useUnits } from '../../hooks/useUnits';
import { getFieldProps } from '../../utils/getFieldProps';
import BreakdownPanel from './BreakdownPanel';

export default function UnderlayerSheet({ project, accessory, onClose }) {
  const units = useUnits();
  const { applyEdit, offerUndo } = usePlanEditor(project.id);
  const { currency } = project.pricing;
  const { label, charge, countUnit, productIds } = accessory;
  const productNames = productIds.map(id => findProduct(project.plan, id).name);
  const formik = useFormik({
    initialValues: { price: toMoneyText(charge.unitPriceMinor, currency) },
    validationSchema: object({ price: createMoneySchema(currency) }),
    onSubmit({ price }) {
      const { amountMinor = null } = parseMoney(price, currency);
      if (amountMinor !== charge.unitPriceMinor) {
        applyEdit(plan =>
          setUnderlayerPrice(plan, { productIds, amountMinor, currency }),
        );
      }
      onClose();
    },
  });
  const hasCurrentCharge = charge.amountMinor !== null && !formik.dirty;

  function removeFromProject() {
    onClose();
    applyEdit(plan => removeUnderlayer(plan, { productIds }));
    offerUndo(`${label} left out of this project`);
  }

  return (
    <Sheet
      isVisible
      title={label}
      subtitle={`Under ${productNames.join(', ')}`}
      hasUnsavedChanges={formik.dirty}
      onClose={onClose}
      footer={
        <FieldRow>
          <Button
            label="Leave out"
            variant="neutral"
            onPress={removeFromProject}
          />
          <Button label="Save" onPress={formik.submitForm} />
        </FieldRow>
      }
    >
      <BreakdownPanel rows={explainAccessory(accessory, units)} />
      <PriceField
        label="Price"
        currency={currency}
        unit={countUnit}
        hint={
          hasCurrentCharge
            ? formatChargeFormula(charge, currency)
            : 'Enter 0 if the price of the flooring includes it'
        }
        {...getFieldProps(formik, 'price')}
      />
    </Sheet>
  );
}
