import ConfirmSheet from '../../components/ConfirmSheet';
import { showError, showNotice } from '../../components/messages';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';

/** Offers to remove the local data of an account whose deletion got no reply. */
export default function UnconfirmedDeletionSheet() {
  const { unconfirmedDeletion, finishDeletion, postponeDeletion } = useSession(
    session => session,
  );
  const [confirm, isRemoving] = useAsyncAction(() =>
    finishDeletion().then(
      () => showNotice('The projects were removed from this device.'),
      () => showError('The projects could not be removed. Try again.'),
    ),
  );

  return (
    unconfirmedDeletion && (
      <ConfirmSheet
        isVisible
        title="Remove the account's projects?"
        message={`You asked to delete ${unconfirmedDeletion.email}, but the server's answer never arrived, so its projects are still on this device. If you can still sign in, the account was not deleted. Removing them can't be undone.`}
        confirmLabel="Remove projects"
        cancelLabel="Not now"
        isBusy={isRemoving}
        onConfirm={confirm}
        onClose={postponeDeletion}
      />
    )
  );
}
