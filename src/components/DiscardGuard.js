import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { memo, useState } from 'react';
import DiscardSheet from './DiscardSheet';

/**
 * Asks before a screen with unsaved changes is left; see `useDiscardGuard`. It is
 * a component because `usePreventRemove` renders its caller a second time.
 */
function DiscardGuard({ hasUnsavedChanges, isLeavingRef }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return (
    <DiscardSheet
      isVisible={blockedAction !== null}
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

export default memo(DiscardGuard);
