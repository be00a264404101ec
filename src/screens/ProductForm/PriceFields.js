import Banner from '../../components/Banner';
import FieldGroup from '../../components/FieldGroup';
import FieldRow from '../../components/FieldRow';
import PriceField from '../../components/PriceField';
import PriceUnitControl from '../../components/PriceUnitControl';
import {
  listAreaPriceUnits,
  listMaterialPriceUnits,
} from '../../domain/pricing/priceUnits';
import { useUnits } from '../../hooks/useUnits';
import { getFieldProps } from '../../utils/getFieldProps';

export default function PriceFields({ formik, currency, storedPricing }) {
  const units = useUnits();
  const { values, initialValues, setFieldValue } = formik;
  const hasStoredPackaging = values.isRoll === initialValues.isRoll;
  return (
    <>
      <FieldGroup
        title="Material price (optional)"
        footnote="Charged on what is ordered, waste included."
      >
        {storedPricing !== null && storedPricing.currency !== currency && (
          <Banner
            tone="amber"
            message={`This product's prices are in ${storedPricing.currency}. Enter them in ${currency} to use them here.`}
          />
        )}
        <PriceField
          label="Material price"
          currency={currency}
          unit={values.materialUnit}
          {...getFieldProps(formik, 'materialPrice')}
        />
        <PriceUnitControl
          label="Material price unit"
          priceUnits={listMaterialPriceUnits(values.isRoll, units)}
          storedUnit={
            hasStoredPackaging
              ? initialValues.materialUnit
              : values.materialUnit
          }
          value={values.materialUnit}
          onChange={unit => setFieldValue('materialUnit', unit)}
        />
      </FieldGroup>
      <FieldGroup
        title="Labor (optional)"
        footnote="Charged on net area, never on waste. With a rate per step, steps are charged at that rate instead."
      >
        <FieldRow>
          <PriceField
            label="Labor rate"
            currency={currency}
            unit={values.laborUnit}
            {...getFieldProps(formik, 'laborPrice')}
          />
          <PriceField
            label="On stairs"
            currency={currency}
            unit="step"
            {...getFieldProps(formik, 'stepLaborPrice')}
          />
        </FieldRow>
        <PriceUnitControl
          label="Labor rate unit"
          priceUnits={listAreaPriceUnits(units)}
          storedUnit={initialValues.laborUnit}
          value={values.laborUnit}
          onChange={unit => setFieldValue('laborUnit', unit)}
        />
      </FieldGroup>
    </>
  );
}
