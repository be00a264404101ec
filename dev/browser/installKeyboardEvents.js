import { Keyboard } from 'react-native';

// The caller shrinks the viewport, so the keyboard covers none of the window.
const KEYBOARD_EVENT = { endCoordinates: { height: 0 } };

/**
 * Gives react-native-web's Keyboard its show and hide events, and returns the
 * function that emits them.
 */
export function installKeyboardEvents() {
  const subscriptions = new Set();
  Keyboard.addListener = (eventName, listener) => {
    const subscription = { eventName, listener };
    subscriptions.add(subscription);
    return { remove: () => subscriptions.delete(subscription) };
  };
  return function setKeyboardVisible(isVisible) {
    const emittedName = isVisible ? 'keyboardDidShow' : 'keyboardDidHide';
    [...subscriptions]
      .filter(({ eventName }) => eventName === emittedName)
      .forEach(({ listener }) => listener(KEYBOARD_EVENT));
  };
}
