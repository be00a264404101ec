import { act, screen } from '@testing-library/react-native';
import { createSampleHome } from '../../dev/samples/createSampleHome';
import { renderScreen } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';

async function renameProjectAboveHome() {
  const project = createSampleHome();
  const stores = await renderScreen('settings', { projects: [project] });
  act(() => {
    stores.projects
      .getState()
      .updateProject(project.id, current => ({ ...current, name: 'Renamed' }));
  });
}

it('does not render a covered screen after a change', async () => {
  await renameProjectAboveHome();

  expect(
    screen.getByText('Maple Street', { includeHiddenElements: true }),
  ).toBeTruthy();
});

it('shows the change when the screen has the focus again', async () => {
  await renameProjectAboveHome();

  await pressButton('Back');

  expect(screen.getByText('Renamed')).toBeTruthy();
});
