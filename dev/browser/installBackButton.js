import { BackHandler } from 'react-native';

/**
 * Gives react-native-web's BackHandler Android's behavior, and returns the
 * function that presses the button.
 */
export function installBackButton() {
  let listeners = [];
  BackHandler.addEventListener = (eventName, listener) => {
    listeners = [listener, ...listeners];
    return {
      remove() {
        listeners = listeners.filter(item => item !== listener);
      },
    };
  };
  return () => listeners.some(listener => listener());
}
