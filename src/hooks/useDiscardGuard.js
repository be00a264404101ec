import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

/** Spread `guardProps` on a DiscardGuard, and call `leaveScreen` after saving. */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  return {
    leaveScreen(navigate = navigation.goBack) {
      if (!isLeavingRef.current) {
        isLeavingRef.current = true;
        navigate();
      }
    },
    guardProps: { hasUnsavedChanges, isLeavingRef },
  };
}
