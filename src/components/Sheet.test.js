import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { renderComponent } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';
import Sheet from './Sheet';

async function pressClose({ hasUnsavedChanges }) {
  const onClose = jest.fn();
  await renderComponent(
    <Sheet
      isVisible
      title="Rename"
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    />,
  );
  await pressButton('Close');
  return onClose;
}

test('Close closes a sheet without changes', async () => {
  expect(await pressClose({ hasUnsavedChanges: false })).toHaveBeenCalled();
});

test('Keep editing leaves a sheet with changes open', async () => {
  const onClose = await pressClose({ hasUnsavedChanges: true });
  await pressButton('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
});

test('Discard closes a sheet with changes', async () => {
  const onClose = await pressClose({ hasUnsavedChanges: true });
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalled();
});

test('opening a sheet dismisses the keyboard that would cover it', async () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await renderComponent(<Sheet isVisible title="Rename" onClose={jest.fn()} />);
  expect(dismissSpy).toHaveBeenCalled();
});

test('the VoiceOver escape gesture closes a sheet', async () => {
  const onClose = jest.fn();
  await renderComponent(<Sheet isVisible title="Rename" onClose={onClose} />);
  fireEvent(screen.getByLabelText('Rename'), 'accessibilityEscape');
  expect(onClose).toHaveBeenCalled();
});
