import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderComponent } from '../../test/renderApp';
import { dismissMessage, showError, showNotice } from './messages';

beforeEach(() => renderComponent(null));

test('a notice hides itself', async () => {
  act(() => showNotice('Saved'));

  await advanceTime(4000);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a message outlasts the one that it replaces', async () => {
  act(() => showNotice('Saved'));
  await advanceTime(2000);

  act(() => showNotice('Copied'));
  await advanceTime(2000);

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('a message that arrives while the previous one fades out is shown', async () => {
  act(() => showNotice('Saved'));
  await advanceTime(1000);
  act(dismissMessage);

  act(() => showError('Walls cross'));
  await advanceTime(1000);

  expect(screen.getByText('Walls cross')).toBeOnTheScreen();
});

test("the refusal of a message's action is shown", async () => {
  const onPress = () => showError('The plan has changed');
  act(() => showNotice('Room deleted', { label: 'Undo', onPress }));
  await advanceTime(1000);

  fireEvent.press(screen.getByText('Undo'));
  await advanceTime(1000);

  expect(screen.getByText('The plan has changed')).toBeOnTheScreen();
});
