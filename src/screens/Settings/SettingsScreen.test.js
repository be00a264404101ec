import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { ROUTES } from '../../navigation/routes';

async function saveDefaultWaste(text) {
  fireEvent.press(screen.getByText('Default waste'));
  await advanceTime();
  fireEvent.changeText(screen.getByDisplayValue('10'), text);
  await advanceTime();
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();
}

test('choosing Imperial changes the units', async () => {
  const { settings } = await renderScreen(ROUTES.settings);
  fireEvent.press(screen.getByRole('radio', { name: 'Imperial' }));
  await advanceTime();
  expect(settings.getState().units).toBe('imperial');
});

test('the default waste takes a decimal comma', async () => {
  const { settings } = await renderScreen(ROUTES.settings);
  await saveDefaultWaste('7,5');
  expect(settings.getState().defaultWastePct).toBe(7.5);
});

test('a default waste above 100 is refused at the field', async () => {
  const { settings } = await renderScreen(ROUTES.settings);
  await saveDefaultWaste('101');
  expect(screen.getByText('Enter a number from 0 to 100')).toBeOnTheScreen();
  expect(settings.getState().defaultWastePct).toBe(10);
});
