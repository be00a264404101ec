import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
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
