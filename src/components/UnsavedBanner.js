import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../hooks/useStores';
import Banner from './Banner';

function StorageBanner({ storage }) {
  const hasUnsavedChanges = useStore(
    storage.status,
    status => status.hasUnsavedChanges,
  );
  return (
    hasUnsavedChanges && (
      <Banner
        tone="red"
        icon={TriangleAlert}
        title="Changes not saved yet"
        message="Free up storage on this device and keep Seamline open."
        actionLabel="Try again"
        onAction={storage.flush}
        style={styles.banner}
      />
    )
  );
}

/** Shows that a write failed. It renders nothing while no account is signed in. */
function UnsavedBanner() {
  const stores = useStores();
  return stores && <StorageBanner storage={stores.storage} />;
}

export default memo(UnsavedBanner);

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
