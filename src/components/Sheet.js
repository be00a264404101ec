import { useState } from 'react';
import DiscardSheet from './DiscardSheet';
import SheetPortal from './sheet/SheetPortal';

/**
 * A bottom sheet with `title`, optional `subtitle` or custom `header`, a `banner`
 * that does not scroll, a scrolling body and a `footer`. `onClose` asks the owner
 * to clear `isVisible`; with `hasUnsavedChanges` the user is asked first. For a
 * long list, clear `isScrollable` and use the FlatList of
 * react-native-actions-sheet.
 *
 * The content renders in the SheetHost: it sees the services, stores and
 * navigation, but no context that the screen provides, and it keeps its last props
 * for 200 ms while it closes. Pass it plain data, not ids that may be deleted.
 */
export default function Sheet({
  isVisible,
  onClose,
  hasUnsavedChanges = false,
  ...sheetProps
}) {
  const [isConfirming, setIsConfirming] = useState(false);

  function discard() {
    setIsConfirming(false);
    onClose();
  }

  return (
    isVisible && (
      <>
        <SheetPortal
          {...sheetProps}
          onClose={hasUnsavedChanges ? () => setIsConfirming(true) : onClose}
        />
        <DiscardSheet
          isVisible={isConfirming}
          onDiscard={discard}
          onClose={() => setIsConfirming(false)}
        />
      </>
    )
  );
}
