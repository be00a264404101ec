import FieldGroup from '../../components/FieldGroup';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import {
  changePackaging,
  changeProductType,
} from '../../domain/products/productForm';
import { canBeRollType } from '../../domain/products/productTypes';
import { useSettingsStore } from '../../hooks/useStores';
import { getFieldProps } from '../../utils/getFieldProps';
import TypePicker from './TypePicker';

export default function IdentityFields({ formik, isTypeFixed }) {
  const defaultWastePct = useSettingsStore(
    settings => settings.defaultWastePct,
  );
  const { values, setValues } = formik;
  return (
    <FieldGroup>
      <TextField
        label="Name"
        placeholder="As the customer will see it"
        autoCapitalize="sentences"
        {...getFieldProps(formik, 'name')}
      />
      {!isTypeFixed && (
        <TypePicker
          value={values.type}
          onChange={type =>
            setValues(changeProductType(values, type, defaultWastePct))
          }
        />
      )}
      {canBeRollType(values.type) && (
        <SegmentedControl
          label="Sold as"
          options={[
            { value: true, label: 'On a roll' },
            { value: false, label: 'In boxes' },
          ]}
          value={values.isRoll}
          onChange={isRoll =>
            setValues(changePackaging(values, isRoll, defaultWastePct))
          }
        />
      )}
    </FieldGroup>
  );
}
