import { useFormik } from 'formik';
import FormSheet from '../../components/FormSheet';
import PriceField from '../../components/PriceField';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import {
  createDiscountSchema,
  resolveDiscountValues,
  toDiscountValues,
} from '../../domain/pricing/pricingForms';
import { collectFormErrors } from '../../utils/collectFormErrors';
import { getChoiceProps } from '../../utils/getChoiceProps';
import { getFieldProps } from '../../utils/getFieldProps';

const KIND_OPTIONS = [
  { value: 'percent', label: 'Percent' },
  { value: 'amount', label: 'Amount' },
];
const HINT = 'Taken off before tax. Leave it empty for none.';

export default function DiscountSheet({
  pricing: { discount, currency },
  onSave,
  onClose,
}) {
  const formik = useFormik({
    initialValues: toDiscountValues(discount, currency),
    validate: values =>
      collectFormErrors(createDiscountSchema(values, currency), values),
    onSubmit(values) {
      onSave(resolveDiscountValues(values, currency));
      onClose();
    },
  });

  return (
    <FormSheet title="Discount" formik={formik} onClose={onClose}>
      <SegmentedControl
        label="Kind of discount"
        options={KIND_OPTIONS}
        {...getChoiceProps(formik, 'kind')}
      />
      {formik.values.kind === 'percent' ? (
        <TextField
          label="Percent off"
          hint={HINT}
          suffix="%"
          isNumeric
          autoFocus
          {...getFieldProps(formik, 'percent')}
        />
      ) : (
        <PriceField
          label="Amount off"
          hint={HINT}
          currency={currency}
          autoFocus
          {...getFieldProps(formik, 'amount')}
        />
      )}
    </FormSheet>
  );
}
