import ConfirmSheet from './ConfirmSheet';

export default function DiscardSheet({ isVisible, onDiscard, onClose }) {
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Discard changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
