// A field is validated after its text is drawn, so other input can come first.
import { fireEvent, screen } from '@testing-library/react-native';
import { listProjectNames } from '../projectData';
import { renderScreen } from '../renderApp';
import { enterText, pressButton } from '../userActions';

const NAME_ERROR = 'Enter a project name';

const typeWithoutPaint = text =>
  fireEvent.changeText(screen.getByLabelText('Project name'), text);

async function submitBlankName() {
  const stores = await renderScreen('home');
  await pressButton('New project');
  await enterText('Project name', '');
  await pressButton('Create project');
  return stores;
}

test('a valid text clears the error', async () => {
  await submitBlankName();

  await enterText('Project name', 'Oak Lane');

  expect(screen.queryByText(NAME_ERROR)).toBeNull();
});

test('the error is that of the last of two texts within one frame', async () => {
  await submitBlankName();

  typeWithoutPaint('O');
  await enterText('Project name', '');

  expect(screen.getByText(NAME_ERROR)).toBeOnTheScreen();
});

test('a submit before the validation saves the new text', async () => {
  const stores = await submitBlankName();

  typeWithoutPaint('Oak Lane');
  await pressButton('Create project');

  expect(listProjectNames(stores)).toEqual(['Oak Lane']);
});
