import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import PasswordField from '../../components/PasswordField';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { MAX_FREE_PROJECT_COUNT } from '../../constants/limits';
import { colors, sizes, spacing } from '../../constants/theme';
import {
  MIN_PASSWORD_LENGTH,
  signInSchema,
  signUpSchema,
} from '../../domain/account/credentialSchemas';
import { useAuthForm } from '../../hooks/useAuthForm';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import BrandHero from './BrandHero';
import EmailField from './EmailField';
import PasswordResetSheet from './PasswordResetSheet';
import UnconfirmedDeletionSheet from './UnconfirmedDeletionSheet';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const MODE_OPTIONS = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'signUp', label: 'Sign up' },
];

export default function SignInScreen() {
  const [mode, setMode] = useState('signIn');
  const [isResettingPassword, setIsResettingPassword] = useState(false);
  const isSignUp = mode === 'signUp';
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const passwordRef = useRef(null);
  const form = useAuthForm({
    initialValues: { email: '', password: '' },
    schema: isSignUp ? signUpSchema : signInSchema,
    submitValues: useSession(({ signIn, signUp }) =>
      isSignUp ? signUp : signIn,
    ),
  });

  function changeMode(nextMode) {
    if (!form.isSubmitting) {
      setMode(nextMode);
      form.clearErrors();
    }
  }

  useBackButton(isSignUp, () => changeMode('signIn'));

  return (
    <Screen header={<BrandHero isCompact={isKeyboardVisible} />}>
      <View style={styles.form}>
        <SegmentedControl
          label="Sign in or sign up"
          options={MODE_OPTIONS}
          value={mode}
          onChange={changeMode}
          style={styles.modes}
        />
        <EmailField
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current.focus()}
          {...form.getInputProps('email')}
        />
        <PasswordField
          ref={passwordRef}
          isNew={isSignUp}
          hint={isSignUp ? `At least ${MIN_PASSWORD_LENGTH} characters.` : null}
          onSubmitEditing={form.submit}
          {...form.getInputProps('password')}
        />
        {Boolean(form.formError) && (
          <Banner tone="red" icon={CircleAlert} message={form.formError} />
        )}
        {!isOnline && !form.formError && (
          <Banner
            tone="amber"
            icon={WifiOff}
            message="You're offline. Connect once to sign in; after that, Seamline works without a signal."
          />
        )}
        <Button
          label={isSignUp ? 'Create account' : 'Sign in'}
          isBusy={form.isSubmitting}
          onPress={form.submit}
          style={styles.submit}
        />
        {!isSignUp && (
          <Button
            label="Forgot password?"
            variant="plain"
            isCompact
            onPress={() => setIsResettingPassword(true)}
          />
        )}
        <AppText
          variant="caption"
          color={colors.textSecondary}
          style={styles.footnote}
        >
          Free for {MAX_FREE_PROJECT_COUNT} projects. Your jobs stay on this
          device.
        </AppText>
      </View>
      {isResettingPassword && (
        <PasswordResetSheet
          initialEmail={form.values.email}
          onClose={() => setIsResettingPassword(false)}
        />
      )}
      <UnconfirmedDeletionSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    alignSelf: 'center',
    gap: spacing.md,
  },
  modes: { marginVertical: spacing.xs },
  submit: { marginTop: spacing.xs },
  footnote: { marginTop: 'auto', textAlign: 'center' },
});
