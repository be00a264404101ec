import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useForegroundRefresh } from '../hooks/useForegroundRefresh';
import { useSession } from '../hooks/useSession';
import SignInScreen from '../screens/SignIn/SignInScreen';
import AccountStoresProvider from './AccountStoresProvider';
import AppNavigator from './AppNavigator';
import NavigationRoot from './NavigationRoot';

const Stack = createNativeStackNavigator();

function SignedOutApp() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="signIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}

function SignedInApp() {
  useForegroundRefresh();
  return (
    <NavigationRoot>
      <AppNavigator />
    </NavigationRoot>
  );
}

export default function SessionSwitch() {
  const status = useSession(session => session.status);
  const accountId = useSession(session => session.account?.id);

  if (status === 'loading') {
    return null;
  }
  if (status === 'signedOut') {
    return <SignedOutApp />;
  }
  return (
    <AccountStoresProvider key={accountId} accountId={accountId}>
      <SignedInApp />
    </AccountStoresProvider>
  );
}
