import { useFormik } from 'formik';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import { showError } from '../../components/messages';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import {
  businessFormSchema,
  toBusinessFormValues,
} from '../../domain/report/reportForms';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { useSettingsStore, useStores } from '../../hooks/useStores';
import { saveBusinessDetails } from '../../stores/report/saveBusinessDetails';
import { getChoiceProps } from '../../utils/getChoiceProps';
import { getFieldProps } from '../../utils/getFieldProps';
import LogoPicker from './LogoPicker';

const PAPER_OPTIONS = [
  { value: 'letter', label: 'Letter' },
  { value: 'a4', label: 'A4' },
];

export default function BusinessSettingsScreen() {
  const { files } = useServices();
  const stores = useStores();
  const business = useSettingsStore(state => state.business);
  const paperSize = useSettingsStore(state => state.paperSize);
  const formik = useFormik({
    initialValues: toBusinessFormValues({ business, paperSize }),
    validationSchema: businessFormSchema,
    async onSubmit(values) {
      try {
        await saveBusinessDetails({ files, stores, values });
        leaveScreen();
      } catch {
        showError(
          "Couldn't save the logo. Check the device's free space and try again.",
        );
      }
    },
  });
  const { leaveScreen, guardProps } = useDiscardGuard(formik.dirty);
  const [submit, isSaving] = useAsyncAction(formik.submitForm);

  return (
    <Screen
      title="Business details"
      subtitle="Printed on your quotes"
      footer={<Button label="Save" isBusy={isSaving} onPress={submit} />}
    >
      <LogoPicker
        path={formik.values.logoPath}
        onChange={path => formik.setFieldValue('logoPath', path)}
      />
      <TextField
        label="Business name"
        autoCapitalize="words"
        {...getFieldProps(formik, 'name')}
      />
      <TextField
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
        {...getFieldProps(formik, 'phone')}
      />
      <TextField
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...getFieldProps(formik, 'email')}
      />
      <TextField
        label="Address"
        multiline
        autoCapitalize="words"
        {...getFieldProps(formik, 'address')}
      />
      <TextField
        label="Terms"
        hint="Deposit, warranty and exclusions. Printed above the signature line."
        multiline
        {...getFieldProps(formik, 'terms')}
      />
      <SectionTitle>Paper size</SectionTitle>
      <SegmentedControl
        label="Paper size"
        options={PAPER_OPTIONS}
        {...getChoiceProps(formik, 'paperSize')}
      />
      <DiscardGuard {...guardProps} />
    </Screen>
  );
}
