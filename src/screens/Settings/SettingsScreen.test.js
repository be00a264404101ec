import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import {
  pressButton,
  pressControl,
  pressText,
} from '../../../test/userActions';
import { ROUTES } from '../../constants/routes';

async function saveDefaultWaste(text) {
  await pressText('Default waste');
  fireEvent.changeText(screen.getByDisplayValue('10'), text);
  await advanceTime();
  await pressButton('Save');
}

test('choosing Imperial changes the units', async () => {
  const { settings } = await renderScreen(ROUTES.settings);
  await pressControl('radio', 'Imperial');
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
