import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import Store from 'lucide-react-native/icons/store';
import FormSheet from '../../components/FormSheet';
import ListRow from '../../components/ListRow';
import SwitchRow from '../../components/SwitchRow';
import TextField from '../../components/TextField';
import { ROUTES } from '../../constants/routes';
import {
  formatReportDate,
  updateQuote,
} from '../../domain/report/quoteDetails';
import { quoteFormSchema } from '../../domain/report/reportForms';
import { parseNumber } from '../../domain/units/parseNumber';
import { useServices } from '../../hooks/useServices';
import { useProjectsStore } from '../../hooks/useStores';
import { getFieldProps } from '../../utils/getFieldProps';

export default function QuoteDetailsSheet({ projectId, quote, onClose }) {
  const navigation = useNavigation();
  const { locale } = useServices();
  const updateProject = useProjectsStore(state => state.updateProject);
  const formik = useFormik({
    initialValues: {
      number: quote.number,
      validDayCount: String(quote.validDayCount),
      isRedated: false,
    },
    validationSchema: quoteFormSchema,
    onSubmit({ number, validDayCount, isRedated }) {
      updateProject(projectId, project =>
        updateQuote(project, {
          number: number.trim(),
          validDayCount: parseNumber(validDayCount).value,
          ...(isRedated && { issuedAt: null }),
        }),
      );
      onClose();
    },
  });

  function openBusinessDetails() {
    onClose();
    navigation.navigate(ROUTES.businessSettings);
  }

  return (
    <FormSheet title="Quote details" formik={formik} onClose={onClose}>
      <TextField
        label="Quote number"
        autoCapitalize="characters"
        autoCorrect={false}
        {...getFieldProps(formik, 'number')}
      />
      <TextField
        label="Valid for"
        suffix="days"
        hint={!quote.isIssued && 'Counted from the day you first share it.'}
        isNumeric
        {...getFieldProps(formik, 'validDayCount')}
      />
      {quote.isIssued && (
        <SwitchRow
          title="Date it today"
          subtitle={`It is dated ${formatReportDate(quote.date, locale)}.`}
          isOn={formik.values.isRedated}
          onChange={isOn => formik.setFieldValue('isRedated', isOn)}
        />
      )}
      <ListRow
        icon={Store}
        title="Business details"
        subtitle="Name, logo, terms and paper size"
        hasChevron
        isDisabled={formik.dirty}
        onPress={openBusinessDetails}
      />
    </FormSheet>
  );
}
