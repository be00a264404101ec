import {
  backUp,
  editJsonEntry,
  importArchive,
  openArchive,
} from '../../../test/archiveData';
import { createBackupSource, LOGO } from '../../../test/createBackupSource';
import { createTestStores } from '../../../test/createTestStores';
import {
  createImageBytes,
  listProjectNames,
  readPhotoBytes,
} from '../../../test/projectData';

const RESTORE_ALL = { shouldRestoreSettings: true };

let oldPhone;
let newPhone;
let projects;

const getSettings = stores => stores.settings.getState();
const restart = ({ services }) => createTestStores({ services });

beforeEach(async () => {
  ({ stores: oldPhone, projects } = await createBackupSource());
  newPhone = await createTestStores();
});
afterEach(() => newPhone.dispose());

describe('a restore on a new phone', () => {
  let restored;

  beforeEach(async () => {
    await importArchive(newPhone, await backUp(oldPhone), RESTORE_ALL);
    restored = await restart(newPhone);
  });

  test('brings back every project', () => {
    expect(listProjectNames(restored).sort()).toEqual([
      'First',
      'Second',
      'Third',
    ]);
  });

  test('brings back plans with their prices, and photos', async () => {
    const { project } = await restored.projects
      .getState()
      .loadProject(projects[0].id);

    expect(project.plan).toEqual(JSON.parse(JSON.stringify(projects[0].plan)));
    expect(await readPhotoBytes(restored, project)).toEqual([
      createImageBytes(0),
      createImageBytes(1),
    ]);
  });

  test('brings back the catalog and tags', () => {
    expect(restored.catalog.getState().products).toEqual([
      projects[0].plan.products[0],
    ]);
    expect(restored.tags.getState().tags).toMatchObject([{ label: 'Retail' }]);
  });

  test('brings back the settings and the logo', async () => {
    expect(getSettings(restored).defaultWastePct).toBe(17);
    expect(
      await restored.services.files.readBytes(
        getSettings(restored).business.logoPath,
      ),
    ).toEqual(LOGO);
  });

  test('does not bring back the paired meter', () => {
    expect(getSettings(restored).meter).toBeNull();
  });
});

test('a restore leaves the settings alone without shouldRestoreSettings', async () => {
  const { defaultWastePct } = getSettings(newPhone);

  await importArchive(newPhone, await backUp(oldPhone));

  expect(getSettings(newPhone).defaultWastePct).toBe(defaultWastePct);
});

test('a restore copies only the projects that have changed', async () => {
  const bytes = await backUp(oldPhone);
  await oldPhone.projects
    .getState()
    .commitProjects([
      { ...projects[1], updatedAt: '2030-01-01T00:00:00.000Z' },
    ]);

  await importArchive(oldPhone, bytes);

  expect(listProjectNames(oldPhone).sort()).toEqual([
    'First',
    'Second',
    'Second (copy)',
    'Third',
  ]);
});

test('a restore repairs a damaged project', async () => {
  const bytes = await backUp(oldPhone);
  await oldPhone.storage.commit({
    [`project/${projects[0].id}/record`]: 'garbage',
  });
  const damaged = await restart(oldPhone);

  await importArchive(damaged, bytes);

  expect(
    await damaged.projects.getState().loadProject(projects[0].id),
  ).toMatchObject({ project: { name: 'First' } });
});

test.each([
  [0, 'the same', 'account-1'],
  [3, 'another', 'account-2'],
])(
  '%d projects count toward the free limit of %s account',
  async (expectedCount, _, accountId) => {
    const stores = await createTestStores({ accountId });
    const { archive } = await openArchive(stores, await backUp(oldPhone));

    expect(stores.transfer.getState().countLimitedProjects(archive, {})).toBe(
      expectedCount,
    );
  },
);

test('a file cannot carry Pro status', async () => {
  const bytes = editJsonEntry(
    await backUp(oldPhone),
    'settings.json',
    settings => {
      settings.proActive = true;
    },
  );

  await importArchive(newPhone, bytes, RESTORE_ALL);

  expect(await newPhone.storage.read('settings')).not.toHaveProperty(
    'proActive',
  );
  expect(newPhone.entitlement.getState().checkAccess('report')).toBe(false);
});

describe('backUp', () => {
  const runBackup = stores =>
    stores.transfer.getState().backUp({ hasPhotos: true });

  test('records its date', async () => {
    await runBackup(oldPhone);

    expect(getSettings(oldPhone).lastBackupAt).toEqual(expect.any(String));
  });

  test('records no date when the share sheet is dismissed', async () => {
    oldPhone.services.share.controls.setOutcome('dismissed');

    await runBackup(oldPhone);

    expect(getSettings(oldPhone).lastBackupAt).toBeNull();
  });

  test('leaves no file when it is cancelled', async () => {
    const expectedPaths = oldPhone.services.files.controls.listPaths();

    const result = runBackup(oldPhone);
    oldPhone.transfer.getState().cancel();

    expect(await result).toEqual({ errorCode: 'cancelled' });
    expect(oldPhone.services.files.controls.listPaths()).toEqual(expectedPaths);
  });

  test('names a full disk', async () => {
    oldPhone.services.files.controls.setFull(true);

    expect(await runBackup(oldPhone)).toEqual({ errorCode: 'diskFull' });
  });

  test('leaves out a project that a restore would refuse', async () => {
    oldPhone.projects.getState().updateProject(projects[0].id, project => ({
      ...project,
      plan: { ...project.plan, levels: [{ id: 'other', name: 'Other' }] },
    }));

    expect(await runBackup(oldPhone)).toEqual({
      projectCount: 2,
      skippedCount: 1,
    });
  });

  test('is refused with more tags than a restore accepts', async () => {
    oldPhone.tags.getState().saveTags(
      Array.from({ length: 1001 }, (_, index) => ({
        id: `tag-${index}`,
        label: `Tag ${index}`,
        tone: 'blue',
      })),
    );

    expect(await runBackup(oldPhone)).toEqual({ errorCode: 'tooManyEntries' });
  });

  test('reports an unreadable project and keeps the others', async () => {
    await oldPhone.storage.commit({
      [`project/${projects[0].id}/record`]: 'garbage',
    });

    expect(await runBackup(await restart(oldPhone))).toEqual({
      projectCount: 2,
      skippedCount: 1,
    });
  });
});
