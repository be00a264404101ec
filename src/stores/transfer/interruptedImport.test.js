import { backUp, openArchive } from '../../../test/archiveData';
import { createBackupSource } from '../../../test/createBackupSource';
import { createTestStores } from '../../../test/createTestStores';
import {
  addSampleHome,
  listProjectNames,
  readDeviceState,
} from '../../../test/projectData';

describe('an import that does not finish', () => {
  let newPhone;
  let archive;
  let expectedState;

  const runImport = () =>
    newPhone.transfer.getState().importArchive(archive, {
      shouldRestoreSettings: true,
      shouldUpdate: true,
    });

  beforeEach(async () => {
    const { stores: oldPhone, projects } = await createBackupSource();
    newPhone = await createTestStores();
    await addSampleHome(newPhone, {
      id: projects[0].id,
      name: 'Local',
      photoCount: 1,
    });
    ({ archive } = await openArchive(newPhone, await backUp(oldPhone)));
    expectedState = await readDeviceState(newPhone);
  });
  afterEach(() => newPhone.dispose());

  // Each of three photos and the logo is created and then written.
  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'changes nothing when file write %d fails',
    async writeIndex => {
      newPhone.services.files.controls.failWriteAt(writeIndex);

      expect(await runImport()).toEqual({ errorCode: 'writeFailed' });
      expect(await readDeviceState(newPhone)).toEqual(expectedState);
    },
  );

  test('has no further write that could fail', async () => {
    // Online, the restored settings are uploaded and then saved again.
    newPhone.services.network.controls.setOnline(false);
    newPhone.services.files.controls.failWriteAt(8);
    // The journal, and then the records.
    newPhone.services.keyValueStore.controls.failWritesAfter(2);

    expect((await runImport()).projects).toHaveLength(3);
    await newPhone.storage.flush();
    expect(newPhone.storage.status.getState().hasUnsavedChanges).toBe(false);
  });

  test('changes nothing when the journal write fails', async () => {
    newPhone.services.keyValueStore.controls.setWritesFailing(true);

    expect(await runImport()).toEqual({ errorCode: 'writeFailed' });
    expect(await readDeviceState(newPhone)).toEqual(expectedState);
  });

  test('changes nothing when the record write fails', async () => {
    const { keyValueStore } = newPhone.services;
    const { setMany } = keyValueStore;
    jest
      .spyOn(keyValueStore, 'setMany')
      .mockImplementationOnce(setMany)
      .mockRejectedValueOnce(new Error('Injected setMany failure'));

    expect(await runImport()).toEqual({ errorCode: 'writeFailed' });
    expect(await readDeviceState(newPhone)).toEqual(expectedState);
    expect([listProjectNames(newPhone), newPhone.tags.getState().tags]).toEqual(
      [['Local'], []],
    );
  });

  test('changes nothing when it is cancelled', async () => {
    const result = runImport();
    newPhone.transfer.getState().cancel();

    expect(await result).toEqual({ errorCode: 'cancelled' });
    expect(await readDeviceState(newPhone)).toEqual(expectedState);
  });
});
