import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before a screen with unsaved changes is left. Spread `discardSheetProps`
 * on a DiscardSheet, and call `leaveScreen` after saving.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    leaveScreen(navigate = navigation.goBack) {
      if (!isLeavingRef.current) {
        isLeavingRef.current = true;
        navigate();
      }
    },
    discardSheetProps: {
      isVisible: blockedAction !== null,
      onDiscard: () => navigation.dispatch(blockedAction),
      onClose: () => setBlockedAction(null),
    },
  };
}
