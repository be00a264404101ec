import { useFormik } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import BelowTheFold from '../../components/BelowTheFold';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import DiscardGuard from '../../components/DiscardGuard';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import {
  applyProductFormValues,
  createProductFormSchema,
  toProductFormValues,
} from '../../domain/products/productForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUnits } from '../../hooks/useUnits';
import { submitFormOrWarn } from '../../components/form/submitFormOrWarn';
import { collectFormErrors } from '../../utils/collectFormErrors';
import { getChoiceProps } from '../../utils/getChoiceProps';
import BoxFields from './BoxFields';
import ColorPicker from './ColorPicker';
import IdentityFields from './IdentityFields';
import PriceFields from './PriceFields';
import RollFields from './RollFields';
import UnderlayerFields from './UnderlayerFields';
import { useProductTarget } from './useProductTarget';

function describeForm({ isNew, isProjectCopy }) {
  return {
    title: isNew ? 'New product' : 'Edit product',
    subtitle: isProjectCopy ? "This project's copy" : 'Product catalog',
  };
}

/** With the param `isPriceOnly`, the form shows only what a quote needs. */
export default function ProductFormScreen({ route: { params = {} } }) {
  const units = useUnits();
  const target = useProductTarget(params);
  const { product, isProjectCopy, currency } = target;
  const { isPriceOnly } = params;
  const context = { units, currency };
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const formik = useFormik({
    initialValues: {
      ...toProductFormValues(product, context),
      shouldUpdateCatalog: false,
    },
    validate: values =>
      collectFormErrors(createProductFormSchema(values, context), values),
    async onSubmit(values) {
      const edited = applyProductFormValues(product, values, context);
      if (target.saveProduct(edited, values)) {
        leaveScreen();
      }
    },
  });
  const { leaveScreen, guardProps } = useDiscardGuard(formik.dirty);
  const { values } = formik;
  const SizeFields = values.isRoll ? RollFields : BoxFields;

  return (
    <Screen
      {...(isPriceOnly
        ? { title: 'Prices', subtitle: product.name }
        : describeForm(target))}
      actions={
        target.canDelete && (
          <IconButton
            icon={Trash}
            label={isProjectCopy ? 'Remove from project' : 'Delete product'}
            variant="header"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        <Button
          label={isPriceOnly ? 'Save prices' : 'Save product'}
          onPress={() => submitFormOrWarn(formik)}
        />
      }
    >
      {!isPriceOnly && (
        <>
          <IdentityFields
            formik={formik}
            isTypeFixed={Boolean(params.requiredType)}
          />
          <SizeFields formik={formik} />
        </>
      )}
      <PriceFields
        formik={formik}
        currency={currency}
        storedPricing={product.pricing}
      />
      <BelowTheFold>
        <UnderlayerFields formik={formik} currency={currency} />
        {!isPriceOnly && <ColorPicker {...getChoiceProps(formik, 'color')} />}
        {isProjectCopy && (
          <Section>
            <SwitchRow
              title="Also save to the catalog"
              subtitle="Other projects keep their own copy"
              isOn={values.shouldUpdateCatalog}
              onChange={isOn =>
                formik.setFieldValue('shouldUpdateCatalog', isOn)
              }
            />
          </Section>
        )}
      </BelowTheFold>
      <DiscardGuard {...guardProps} />
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        title={`${isProjectCopy ? 'Remove' : 'Delete'} “${product.name}”?`}
        message={
          isProjectCopy
            ? "This project's copy is removed, with any changes made to it. The catalog stays as it is."
            : 'It is deleted from your catalog, with its sizes and prices. Projects that use it keep their copy.'
        }
        confirmLabel={isProjectCopy ? 'Remove' : 'Delete'}
        onConfirm={() => {
          target.deleteProduct();
          leaveScreen();
        }}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
