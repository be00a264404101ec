import { useSession } from '../hooks/useSession';
import AccountStoresProvider from './AccountStoresProvider';
import AppNavigator from './AppNavigator';
import NavigationRoot from './NavigationRoot';

export default function SessionSwitch() {
  const status = useSession(session => session.status);
  const accountId = useSession(session => session.account?.id);

  if (status !== 'signedIn') {
    return null;
  }
  return (
    <AccountStoresProvider key={accountId} accountId={accountId}>
      <NavigationRoot>
        <AppNavigator />
      </NavigationRoot>
    </AccountStoresProvider>
  );
}
