import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** True while the screen is in front and the app is not in the background. */
export function useIsForeground() {
  const isFocused = useIsFocused();
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsInBackground(state === 'background'),
    );
    return () => subscription.remove();
  }, []);

  return isFocused && !isInBackground;
}
