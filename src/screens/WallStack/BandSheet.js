import { useFormik } from 'formik';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FormSheet from '../../components/FormSheet';
import LengthField from '../../components/LengthField';
import ListRow from '../../components/ListRow';
import ProductPickerSheet from '../../components/ProductPickerSheet';
import ProductSwatch from '../../components/products/ProductSwatch';
import { colors, radii, spacing } from '../../constants/theme';
import { describeProduct } from '../../domain/products/describeProduct';
import { formatDetailLength } from '../../domain/units/formatLength';
import { createLengthSchema } from '../../domain/units/lengthSchema';
import { resolveLengthText, toLengthText } from '../../domain/units/lengthText';
import { listHeightSuggestions } from '../../domain/wallStack/listHeightSuggestions';
import { useUnits } from '../../hooks/useUnits';
import { getFieldProps } from '../../utils/getFieldProps';

// Refuses a height in meters that was typed without its unit.
const MIN_HEIGHT_MM = 5;

/** Edits `band`, `{ id, isNew, product, heightMm }`; the last two can be null. */
export default function BandSheet({
  projectId,
  band,
  availableMm,
  onSave,
  onRemove,
  onClose,
}) {
  const units = useUnits();
  const lengthOptions = { units, lengthKind: 'detail' };
  const [isPicking, setIsPicking] = useState(false);
  // The height behind the displayed text, before rounding.
  const [exactHeightMm, setExactHeightMm] = useState(band.heightMm);
  const formik = useFormik({
    initialValues: {
      product: band.product,
      height: toLengthText(band.heightMm, lengthOptions),
    },
    validationSchema: object({
      product: object().required('Choose a tile for this band'),
      height: createLengthSchema({
        ...lengthOptions,
        minMm: MIN_HEIGHT_MM,
        maxMm: availableMm,
      }),
    }),
    onSubmit({ product, height }, { setFieldError }) {
      const heightMm = resolveLengthText(height, exactHeightMm, lengthOptions);
      setFieldError(
        'height',
        onSave({ bandId: band.id, product, heightMm }).message,
      );
    },
  });
  const { product } = formik.values;
  const productError = getFieldProps(formik, 'product').error;

  function applySuggestion(heightMm) {
    setExactHeightMm(heightMm);
    formik.setFieldValue('height', toLengthText(heightMm, lengthOptions));
  }

  return (
    <>
      <FormSheet
        title={band.isNew ? 'Add a band' : 'Edit band'}
        formik={formik}
        submitLabel="Save band"
        onClose={onClose}
      >
        <View style={styles.productField}>
          <ListRow
            aria-label={product ? `Tile: ${product.name}` : 'Choose a tile'}
            title={product?.name ?? 'Choose a tile'}
            subtitle={product && describeProduct(product, units)}
            leading={<ProductSwatch product={product} />}
            hasChevron
            onPress={() => setIsPicking(true)}
            style={[styles.product, productError && styles.invalid]}
          />
          {Boolean(productError) && (
            <AppText
              role="alert"
              variant="caption"
              color={colors.danger}
              style={styles.error}
            >
              {productError}
            </AppText>
          )}
        </View>
        <LengthField
          label="Band height"
          lengthKind="detail"
          hint={`Up to ${formatDetailLength(availableMm, units)}`}
          {...getFieldProps(formik, 'height')}
        />
        <View style={styles.suggestions}>
          {listHeightSuggestions(product, availableMm, units).map(
            ({ label, heightMm }) => (
              <Button
                key={label}
                label={label}
                variant="secondary"
                isCompact
                onPress={() => applySuggestion(heightMm)}
                style={styles.suggestion}
              />
            ),
          )}
        </View>
        {!band.isNew && (
          <ListRow
            title="Remove band"
            icon={Trash2}
            isDestructive
            onPress={() => onRemove(band.id)}
          />
        )}
      </FormSheet>
      <ProductPickerSheet
        projectId={projectId}
        type="tile"
        isVisible={isPicking}
        selectedProductId={product?.id}
        onSelect={selected => formik.setFieldValue('product', selected)}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  product: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  productField: { gap: 2 },
  error: { paddingHorizontal: spacing.xs },
  invalid: { borderColor: colors.danger },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  suggestion: { flexGrow: 1 },
});
