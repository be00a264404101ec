import FieldGroup from '../../components/FieldGroup';
import FieldRow from '../../components/FieldRow';
import PriceField from '../../components/PriceField';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import TextField from '../../components/TextField';
import { getUnderlayerUnit } from '../../domain/estimate/listUnderlayers';
import { getAreaUnit } from '../../domain/units/formatArea';
import { useUnits } from '../../hooks/useUnits';
import { getFieldProps } from '../../utils/getFieldProps';

export default function UnderlayerFields({ formik, currency }) {
  const units = useUnits();
  const { hasUnderlayer, type } = formik.values;
  const unit = getUnderlayerUnit(type);
  return (
    <FieldGroup>
      <Section>
        <SwitchRow
          title="Underlying product"
          subtitle="Pad, underlay or backer board"
          isOn={hasUnderlayer}
          onChange={isOn => formik.setFieldValue('hasUnderlayer', isOn)}
        />
      </Section>
      {hasUnderlayer && (
        <>
          <TextField
            label="Underlying product name"
            {...getFieldProps(formik, 'underlayerName')}
          />
          <FieldRow minFieldWidth={130}>
            <TextField
              label={`One ${unit} covers`}
              suffix={getAreaUnit(units).symbol}
              isNumeric
              {...getFieldProps(formik, 'underlayerCoverage')}
            />
            <PriceField
              label="Price"
              aria-label="Underlying product price"
              currency={currency}
              unit={unit}
              {...getFieldProps(formik, 'underlayerPrice')}
            />
          </FieldRow>
        </>
      )}
    </FieldGroup>
  );
}
