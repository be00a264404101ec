import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  return advanceTime();
}

export function pressText(text) {
  fireEvent.press(screen.getByText(text));
  return advanceTime();
}

/** Types into the field `label`, which a dialog around it may share. */
export function enterText(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  return advanceTime();
}

/** Presses the checkbox, radio or switch named `name`. */
export function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  return advanceTime();
}

/** Both taps arrive before any promise or timer of the first one has run. */
export function doubleTap(name) {
  const button = screen.getAllByRole('button', { name }).at(-1);
  fireEvent.press(button);
  fireEvent.press(button);
  return advanceTime();
}
