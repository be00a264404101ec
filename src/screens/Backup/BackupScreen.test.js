import { screen } from '@testing-library/react-native';
import { FAKE_ACCOUNT } from '../../../dev/auth.fake';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createManyProjects } from '../../../dev/samples/createManyProjects';
import { backUp } from '../../../test/archiveData';
import { createTestStores } from '../../../test/createTestStores';
import { listProjectNames } from '../../../test/projectData';
import { renderScreen } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

test('shows the date of the backup that a free user has just made', async () => {
  await renderScreen('backup', { projects: createManyProjects(1) });

  await pressButton('Back up now');

  expect(screen.getByText('Last backup: Today')).toBeOnTheScreen();
});

test("restores three projects from a free account's own backup", async () => {
  const oldPhone = await createTestStores({ accountId: FAKE_ACCOUNT.id });
  oldPhone.projects.getState().addProjects(createManyProjects(3));
  const services = createFakeServices();
  services.documentPicker.controls.setNextDocument(await backUp(oldPhone));
  const stores = await renderScreen('backup', { services });
  await pressButton('Restore from a file');

  await pressButton('Restore');

  expect(listProjectNames(stores)).toHaveLength(3);
});
