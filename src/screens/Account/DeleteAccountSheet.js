import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Banner from '../../components/Banner';
import ConfirmSheet from '../../components/ConfirmSheet';
import { showNotice } from '../../components/messages';
import PasswordField from '../../components/PasswordField';
import { reauthenticationSchema } from '../../domain/account/credentialSchemas';
import { describeAccountDeletion } from '../../domain/account/describeAccountDeletion';
import { useAuthForm } from '../../hooks/useAuthForm';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useSession } from '../../hooks/useSession';
import { useProjectsStore } from '../../hooks/useStores';

export default function DeleteAccountSheet({ onClose }) {
  const summaries = useProjectsStore(projects => projects.summaries);
  const { isPro } = useEntitlement();
  const form = useAuthForm({
    initialValues: { password: '' },
    schema: reauthenticationSchema,
    submitValues: useSession(session => session.deleteAccount),
    onSuccess: () => showNotice('Your account has been deleted.'),
  });

  return (
    <ConfirmSheet
      isVisible
      title="Delete your account?"
      message={describeAccountDeletion(summaries.map(({ name }) => name))}
      confirmLabel="Delete account"
      isBusy={form.isSubmitting}
      onConfirm={form.submit}
      // A request under way cannot be canceled, so its outcome stays in view.
      onClose={() => !form.isSubmitting && onClose()}
    >
      {isPro && (
        <Banner
          tone="amber"
          message="This doesn't stop your Pro subscription. Cancel it in your store account."
        />
      )}
      <PasswordField
        hint="Enter your password to confirm."
        enterKeyHint="done"
        {...form.getInputProps('password')}
      />
      {Boolean(form.formError) && (
        <Banner tone="red" icon={CircleAlert} message={form.formError} />
      )}
    </ConfirmSheet>
  );
}
