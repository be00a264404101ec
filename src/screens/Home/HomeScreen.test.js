import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createLargeProject } from '../../../dev/samples/createLargeProject';
import { SAMPLE_TAGS } from '../../../dev/samples/createSampleHome';
import { shareProject } from '../../../test/archiveData';
import { createTestStores } from '../../../test/createTestStores';
import { addSampleHome, listProjectNames } from '../../../test/projectData';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../../test/userActions';

const [RETAIL, QUOTED] = SAMPLE_TAGS;

const listVisibleNames = () =>
  screen
    .queryAllByLabelText(/^Project menu for/)
    .map(button =>
      button.props.accessibilityLabel.replace('Project menu for ', ''),
    );

/** Shows "Café" (Retail) above "Hall" (Retail and Quoted) to a free user. */
async function renderTwoProjects(options) {
  const stores = await renderScreen('home', {
    ...options,
    projects: [
      createLargeProject(1, {
        name: 'Café',
        tagIds: [RETAIL.id],
        updatedAt: '2026-02-01T00:00:00.000Z',
      }),
      createLargeProject(2, {
        name: 'Hall',
        tagIds: [RETAIL.id, QUOTED.id],
        updatedAt: '2026-01-01T00:00:00.000Z',
      }),
    ],
  });
  act(() => stores.tags.getState().saveTags(SAMPLE_TAGS));
  return stores;
}

async function chooseMenuRow(rowName) {
  await pressButton('Project menu for Hall');
  await pressButton(rowName);
}

async function filterByQuoted() {
  await pressButton('Filter by tag');
  await pressControl('checkbox', 'Quoted');
  await pressButton('Show 1 project');
}

describe('a new project', () => {
  test.each([
    ['a blank name', '  ', 'Enter a project name'],
    ['an 81-character name', 'a'.repeat(81), 'Use 80 characters or fewer'],
  ])('with %s is refused at the field', async (_, name, expectedMessage) => {
    const stores = await renderScreen('home');
    await pressButton('New project');
    await enterText('Project name', name);

    await pressButton('Create project');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listProjectNames(stores)).toEqual([]);
  });

  test('is created once by a double tap', async () => {
    const stores = await renderScreen('home');
    await pressButton('New project');
    await enterText('Project name', ' Hall ');

    fireEvent.press(screen.getByRole('button', { name: 'Create project' }));
    await pressButton('Create project');

    expect(listProjectNames(stores)).toEqual(['Hall']);
  });
});

describe('search and filter', () => {
  test('a search without results offers Clear, which lists everything again', async () => {
    await renderTwoProjects();
    await enterText('Search projects', 'oak');
    expect(screen.getByText('No matches')).toBeOnTheScreen();

    await pressButton('Clear');

    expect(listVisibleNames()).toEqual(['Café', 'Hall']);
  });

  test('the filter icon shows how many tags are selected', async () => {
    await renderTwoProjects();

    await filterByQuoted();

    expect(
      screen.getByLabelText('Filter by tag, 1 selected'),
    ).toBeOnTheScreen();
  });

  test('two tags that are tapped within one frame are both selected', async () => {
    await renderTwoProjects();
    await pressButton('Filter by tag');

    fireEvent.press(screen.getByRole('checkbox', { name: 'Retail' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Quoted' }));
    await advanceTime();

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('Clear removes a tag that was tapped within the same frame', async () => {
    await renderTwoProjects();
    await pressButton('Filter by tag');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Quoted' }));
    await advanceTime();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Retail' }));
    await pressButton('Clear');

    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  test('a chip removes its tag from the filter', async () => {
    await renderTwoProjects();
    await filterByQuoted();

    await pressButton('Remove filter Quoted');

    expect(listVisibleNames()).toEqual(['Café', 'Hall']);
  });

  test('deleting a tag removes it from the active filter', async () => {
    const stores = await renderTwoProjects();
    await filterByQuoted();

    await act(() => stores.tags.getState().deleteTag(QUOTED.id));

    expect(listVisibleNames()).toEqual(['Café', 'Hall']);
  });
});

describe('the project menu', () => {
  test('renames a project', async () => {
    await renderTwoProjects();
    await chooseMenuRow('Rename');
    await enterText('Project name', 'Lobby');

    await pressButton('Save');

    expect(listVisibleNames()).toEqual(['Lobby', 'Café']);
  });

  test('names the project and its contents before deleting', async () => {
    await renderTwoProjects();

    await chooseMenuRow('Delete');

    expect(screen.getByText('Delete “Hall”?')).toBeOnTheScreen();
    expect(screen.getByText(/with its 2 rooms/)).toBeOnTheScreen();
  });

  test('deletes a project once confirmed', async () => {
    await renderTwoProjects();
    await chooseMenuRow('Delete');

    await pressButton('Delete project');

    expect(listVisibleNames()).toEqual(['Café']);
  });

  test('duplicates once on a double tap', async () => {
    const services = createFakeServices();
    services.backend.controls.setProExpiry(Date.now() + 1e9);
    const stores = await renderTwoProjects({ services });
    await pressButton('Project menu for Hall');

    fireEvent.press(screen.getByRole('button', { name: 'Duplicate' }));
    await pressButton('Duplicate');

    expect(listProjectNames(stores)).toEqual(['Hall (copy)', 'Café', 'Hall']);
  });

  test('applies a tag at once', async () => {
    const stores = await renderTwoProjects();
    await chooseMenuRow('Tags');

    await pressControl('checkbox', 'Retail');

    expect(stores.projects.getState().summaries[1].tagIds).toEqual([QUOTED.id]);
  });

  test('creates a tag in place and applies it', async () => {
    await renderTwoProjects();
    await chooseMenuRow('Tags');
    await enterText('New tag', 'Booked');

    await pressButton('Add tag');

    expect(screen.getByRole('checkbox', { name: 'Booked' })).toBeChecked();
  });

  test('shares without prices by default', async () => {
    await renderTwoProjects();

    await chooseMenuRow('Share project');

    expect(
      screen.getByRole('switch', { name: 'Include prices' }),
    ).not.toBeChecked();
  });
});

describe('a free user with two projects', () => {
  async function importProject(services) {
    const sender = await createTestStores({ accountId: 'sender' });
    const { id } = await addSampleHome(sender);
    services.documentPicker.controls.setNextDocument(
      await shareProject(sender, id),
    );
    await pressButton('Import');
    await pressButton('Add project');
  }

  test.each([
    ['creating', () => pressButton('New project')],
    ['duplicating', () => chooseMenuRow('Duplicate')],
    ['importing', importProject],
  ])('sees the Paywall when %s', async (_, addProject) => {
    const services = createFakeServices();
    const stores = await renderTwoProjects({ services });

    await addProject(services);

    expect(screen.getByRole('radio', { name: /Yearly/ })).toBeOnTheScreen();
    expect(listProjectNames(stores)).toHaveLength(2);
  });
});

test('Import names the cause when a file is not ours', async () => {
  const services = createFakeServices();
  await renderScreen('home', { services });
  services.documentPicker.controls.setNextDocument(Uint8Array.of(1, 2, 3, 4));

  await pressButton('Import');

  expect(
    screen.getByText("This isn't a Seamline project or backup file."),
  ).toBeOnTheScreen();
});

test('deleting the open project from the editor returns to Home', async () => {
  const project = createLargeProject(1);
  await renderScreen('editor', {
    params: { projectId: project.id },
    projects: [project],
  });
  await pressButton('Project menu');
  await pressButton('Delete');

  await pressButton('Delete project');

  expect(
    screen.getByText('No projects yet — tap + to start.'),
  ).toBeOnTheScreen();
});
