import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Sheet from '../../components/Sheet';
import { passwordResetSchema } from '../../domain/account/credentialSchemas';
import { useAuthForm } from '../../hooks/useAuthForm';
import { useSession } from '../../hooks/useSession';
import EmailField from './EmailField';

export default function PasswordResetSheet({ initialEmail, onClose }) {
  const sendPasswordReset = useSession(session => session.sendPasswordReset);
  const [recipient, setRecipient] = useState(null);
  const form = useAuthForm({
    initialValues: { email: initialEmail },
    schema: passwordResetSchema,
    submitValues: sendPasswordReset,
    onSuccess: ({ email }) => setRecipient(email.trim()),
  });

  return (
    <Sheet
      isVisible
      title="Reset password"
      onClose={onClose}
      footer={
        recipient ? (
          <Button label="Back to sign in" onPress={onClose} />
        ) : (
          <Button
            label="Send reset link"
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        )
      }
    >
      {recipient ? (
        <EmptyState
          icon={MailCheck}
          tone="green"
          title="Check your e-mail"
          message={`If ${recipient} has an account, a link to choose a new password is on its way.`}
        />
      ) : (
        <EmailField
          hint="We'll send you a link to choose a new password."
          autoFocus={initialEmail === ''}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
          {...form.getInputProps('email')}
        />
      )}
      {Boolean(form.formError) && (
        <Banner tone="red" icon={CircleAlert} message={form.formError} />
      )}
    </Sheet>
  );
}
