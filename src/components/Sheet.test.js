import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderComponent } from '../../test/renderApp';
import Sheet from './Sheet';

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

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
