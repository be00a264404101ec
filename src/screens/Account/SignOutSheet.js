import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStore } from 'zustand';
import Banner from '../../components/Banner';
import ConfirmSheet from '../../components/ConfirmSheet';
import { showError } from '../../components/messages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useStores } from '../../hooks/useStores';

export default function SignOutSheet({ onClose }) {
  const signOut = useSession(session => session.signOut);
  const isOnline = useIsOnline();
  const { hasUnsavedChanges } = useStore(useStores().storage.status);

  async function confirmSignOut() {
    onClose();
    const { errorCode } = await signOut();
    if (errorCode) {
      showError("Couldn't sign you out. Try again.");
    }
  }

  return (
    <ConfirmSheet
      isVisible
      title="Sign out?"
      message="Your projects stay on this device and come back when you sign in to this account again."
      confirmLabel="Sign out"
      isDestructive={hasUnsavedChanges}
      onConfirm={confirmSignOut}
      onClose={onClose}
    >
      {hasUnsavedChanges && (
        <Banner
          tone="red"
          icon={TriangleAlert}
          message="Your latest changes aren't saved yet and will be lost. Free up some storage first."
        />
      )}
      {!isOnline && (
        <Banner
          tone="amber"
          icon={WifiOff}
          message="You're offline. Signing in again needs a connection."
        />
      )}
    </ConfirmSheet>
  );
}
