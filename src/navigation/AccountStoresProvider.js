import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, useState } from 'react';
import EmptyState from '../components/EmptyState';
import HeaderGradient from '../components/HeaderGradient';
import { showError } from '../components/messages';
import Screen from '../components/Screen';
import { useServices } from '../hooks/useServices';
import { StoresContext } from '../hooks/useStores';
import { createStores } from '../stores/createStores';

const DAMAGED_RECORD_MESSAGE =
  'Some saved settings, products or tags were damaged. Check them, or restore a backup in Settings.';

/** Builds and loads one account's stores, and disposes of them at sign-out. */
export default function AccountStoresProvider({ accountId, children }) {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ stores, hasFailed }, setResult] = useState({});

  useEffect(() => {
    const accountStores = createStores({ services, accountId });
    const loading = accountStores.load().then(
      () => {
        setResult({ stores: accountStores });
        if (accountStores.storage.status.getState().hasDamagedRecord) {
          showError(DAMAGED_RECORD_MESSAGE);
        }
      },
      () => setResult({ hasFailed: true }),
    );
    // Loading starts subscriptions, so disposal waits for it.
    return () => {
      loading.then(accountStores.dispose);
    };
  }, [services, accountId, attemptCount]);

  if (hasFailed) {
    return (
      <Screen header={<HeaderGradient />}>
        <EmptyState
          icon={DatabaseZap}
          tone="red"
          title="Can't read this device's storage"
          message="Your projects have not been changed. Try again, or restart the device."
          actionLabel="Try again"
          onAction={() => setAttemptCount(attemptCount + 1)}
        />
      </Screen>
    );
  }
  return stores && <StoresContext value={stores}>{children}</StoresContext>;
}
