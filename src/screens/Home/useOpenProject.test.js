import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSampleHome } from '../../../dev/samples/createSampleHome';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const PROJECT_NAME_PATTERN = /^Maple Street/;

/** Shows Home with a stored project that is not in memory. */
async function renderHome() {
  const stores = await renderScreen('home', { projects: [createSampleHome()] });
  act(() => stores.projects.setState({ projectsById: {} }));
  return stores;
}

function stallReads({ projects }) {
  act(() => projects.setState({ readProject: () => new Promise(() => {}) }));
}

test('a quick read opens the editor before the timeout', async () => {
  await renderHome();

  fireEvent.press(screen.getByRole('button', { name: PROJECT_NAME_PATTERN }));
  await advanceTime(100);

  expect(screen.getByTestId('editor-body')).toBeOnTheScreen();
});

test('a slow read opens the loading screen', async () => {
  stallReads(await renderHome());

  await pressButton(PROJECT_NAME_PATTERN);

  expect(screen.getByText('Opening project')).toBeOnTheScreen();
});

test('a screen that was opened during the read stays in front', async () => {
  stallReads(await renderHome());

  fireEvent.press(screen.getByRole('button', { name: PROJECT_NAME_PATTERN }));
  await pressButton('Settings');

  expect(screen.queryByText('Opening project')).toBeNull();
});
