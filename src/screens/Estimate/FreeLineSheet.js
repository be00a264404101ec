import { useFormik } from 'formik';
import Button from '../../components/Button';
import FieldRow from '../../components/FieldRow';
import { showNotice } from '../../components/messages';
import PriceField from '../../components/PriceField';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import {
  deleteFreeLine,
  saveFreeLine,
} from '../../domain/pricing/pricingEdits';
import {
  createFreeLineSchema,
  resolveFreeLineValues,
  toFreeLineValues,
} from '../../domain/pricing/pricingForms';
import { getFieldProps } from '../../utils/getFieldProps';
import { useProjectUpdate } from './useProjectUpdate';

export default function FreeLineSheet({ project, line, onClose }) {
  const update = useProjectUpdate(project.id);
  const { currency } = project.pricing;
  const isNew = line.label === '';
  const formik = useFormik({
    initialValues: toFreeLineValues(line, currency),
    validationSchema: createFreeLineSchema(currency),
    onSubmit(values) {
      update(saveFreeLine, {
        ...line,
        ...resolveFreeLineValues(values, currency),
      });
      onClose();
    },
  });

  function deleteLine() {
    update(deleteFreeLine, line.id);
    showNotice('Line deleted', {
      label: 'Undo',
      onPress: () => update(saveFreeLine, line),
    });
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={isNew ? 'Add a line' : 'Edit line'}
      hasUnsavedChanges={formik.dirty}
      onClose={onClose}
      footer={
        <FieldRow>
          {!isNew && (
            <Button
              label="Delete line"
              variant="neutral"
              onPress={deleteLine}
            />
          )}
          <Button label="Save" onPress={formik.submitForm} />
        </FieldRow>
      }
    >
      <TextField
        label="Description"
        placeholder="Remove old carpet"
        autoFocus={isNew}
        {...getFieldProps(formik, 'label')}
      />
      <FieldRow>
        <TextField
          label="Quantity"
          isNumeric
          {...getFieldProps(formik, 'quantity')}
        />
        <PriceField
          label="Price each"
          currency={currency}
          {...getFieldProps(formik, 'price')}
        />
      </FieldRow>
    </Sheet>
  );
}
