import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { renderComponent } from '../../test/renderApp';
import LengthField from './LengthField';
import Screen from './Screen';

function WidthForm() {
  const [text, setText] = useState('900 mm');
  return (
    <Screen title="Form">
      <LengthField label="Width" value={text} onChangeText={setText} />
    </Screen>
  );
}

async function pressKeys(keyNames) {
  await renderComponent(<WidthForm />);
  fireEvent(screen.getByLabelText('Width'), 'focus');
  keyNames.forEach(name =>
    fireEvent.press(screen.getByRole('button', { name })),
  );
}

test('the first key replaces the old length', async () => {
  await pressKeys(['8', '5', 'cm']);
  expect(screen.getByLabelText('Width')).toHaveDisplayValue('85 cm');
});

test('the field shows how a bare number is read', async () => {
  await pressKeys(['4']);
  expect(screen.getByText('= 4000 mm')).toBeOnTheScreen();
});

test('Done closes the keypad', async () => {
  await pressKeys(['Done']);
  expect(screen.queryByLabelText('Length keypad')).toBeNull();
});

test('the keypad replaces an open Android keyboard', async () => {
  await renderComponent(<WidthForm />);
  const platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();
  fireEvent(screen.getByLabelText('Width'), 'focus');
  platformProperty.restore();
  expect(dismissSpy).toHaveBeenCalled();
});
