import { fireEvent, render, screen } from '@testing-library/react-native';
import { loadEntry } from '../loadEntry';
import { advanceTime } from '../renderApp';

test('the dev entry signs in against the Auth emulator', async () => {
  const { Root } = loadEntry(() => require('../../dev/index.phone'));
  render(<Root />);
  await advanceTime();
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'owner@seamline.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  await advanceTime();
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await advanceTime();
  expect(fetch).toHaveBeenCalledWith(
    expect.stringMatching(/^http:\/\/127\.0\.0\.1:9099\/.*signInWithPassword/),
    expect.anything(),
  );
});
