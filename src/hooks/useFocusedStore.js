import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * Like zustand's `useStore`, but a change does not render a screen that another
 * one covers. That screen renders once, when it has the focus again.
 */
export function useFocusedStore(store, selector) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    onChange => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const unsubscribe = store.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
