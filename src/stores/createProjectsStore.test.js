import { createTestStores } from '../../test/createTestStores';
import {
  addSampleHome,
  getProject,
  listProjectNames,
  readDeviceState,
  readPhotoBytes,
  setPlanningMethod,
} from '../../test/projectData';
import { setFirstCut } from '../domain/rollPlan/firstCut';
import { createId } from '../utils/createId';

const waitForBackgroundWork = () => new Promise(setImmediate);

let stores;
let services;
const getActions = () => stores.projects.getState();
const restart = () => createTestStores({ services });

beforeEach(async () => {
  stores = await createTestStores();
  ({ services } = stores);
});
afterEach(() => stores.dispose());

describe('the list', () => {
  beforeEach(async () => {
    await addSampleHome(stores, {
      name: 'Older',
      updatedAt: '2026-01-01T00:00:00.000Z',
    });
    await addSampleHome(stores, {
      name: 'Newer',
      updatedAt: '2026-03-01T00:00:00.000Z',
    });
    await addSampleHome(stores, {
      name: 'Middle',
      updatedAt: '2026-02-01T00:00:00.000Z',
    });
  });

  test('is most recently updated first after a restart', async () => {
    expect(listProjectNames(await restart())).toEqual([
      'Newer',
      'Middle',
      'Older',
    ]);
  });

  test('moves an edited project to the top', () => {
    getActions().updateProject(
      getActions().summaries[2].id,
      project => project,
    );

    expect(listProjectNames(stores)).toEqual(['Older', 'Newer', 'Middle']);
  });

  test('keeps its order when a project is tagged', () => {
    getActions().setProjectTagIds(getActions().summaries[2].id, ['tag']);

    expect(listProjectNames(stores)).toEqual(['Newer', 'Middle', 'Older']);
  });

  test('loads without reading a project record', async () => {
    const getMany = jest.spyOn(services.keyValueStore, 'getMany');

    await restart();

    expect(
      getMany.mock.calls.flat(2).filter(key => key.includes('/project/')),
    ).toEqual([]);
  });
});

describe('damaged data', () => {
  test('a damaged summary is rebuilt from its record', async () => {
    const { id, name } = await addSampleHome(stores);
    await stores.storage.commit({ [`summary/${id}`]: 'garbage' });

    expect(listProjectNames(await restart())).toEqual([name]);
  });

  test('a damaged record is marked unreadable and left untouched', async () => {
    const { id } = await addSampleHome(stores);
    await stores.storage.commit({ [`project/${id}/record`]: 'garbage' });
    const restarted = await restart();

    await restarted.projects.getState().loadProject(id);

    expect(restarted.projects.getState().errorCodesById).toEqual({
      [id]: 'unreadable',
    });
    expect(await restarted.storage.read(`project/${id}/record`)).toBe(
      'garbage',
    );
  });

  test('a project with a damaged record and summary stays listed with its photos', async () => {
    const { id, photos } = await addSampleHome(stores, { photoCount: 1 });
    await stores.storage.commit({
      [`summary/${id}`]: 1,
      [`project/${id}/record`]: 1,
    });

    const restarted = await restart();
    await waitForBackgroundWork();

    expect(listProjectNames(restarted)).toEqual(['Unreadable project']);
    expect(services.files.hasFile(photos[0].path)).toBe(true);
  });
});

describe('duplicateProject', () => {
  test('gives the copy the same rooms, area and thumbnail under a new name', async () => {
    const original = await addSampleHome(stores, { name: 'Hall' });

    await getActions().duplicateProject(original.id);

    const [copySummary, originalSummary] = getActions().summaries;
    expect(copySummary).toEqual({
      ...originalSummary,
      id: expect.not.stringMatching(original.id),
      name: 'Hall (copy)',
      updatedAt: expect.any(String),
    });
  });

  test('stores a copy that passes validation after a restart', async () => {
    const original = await addSampleHome(stores, { photoCount: 1 });

    const { project } = await getActions().duplicateProject(original.id);

    expect(
      await (await restart()).projects.getState().loadProject(project.id),
    ).toMatchObject({ project });
  });

  test('keeps the star on the same cut of a Least waste cut sheet', async () => {
    const { id } = await addSampleHome(stores);
    const listCuts = async projectId => {
      await getActions().loadProject(projectId);
      const rollPlans = await stores.rollPlans
        .getState()
        .resolveRollPlans(projectId);
      return Object.values(rollPlans)[0].rollPlan.cuts;
    };
    const describeCut = cut => [cut.number, cut.lengthMm, cut.isFirstCut];
    const { applyEdit } = stores.editor.getState();
    applyEdit(id, plan => ({ plan: setPlanningMethod(plan, 'leastWaste') }));
    const cutId = (await listCuts(id))[2].id;
    applyEdit(id, plan =>
      setFirstCut(plan, { productId: plan.products[0].id, cutId }),
    );

    const { project } = await getActions().duplicateProject(id);

    expect((await listCuts(project.id)).map(describeCut)).toEqual(
      (await listCuts(id)).map(describeCut),
    );
  });

  test('does not reuse the quote number', async () => {
    const original = await addSampleHome(stores);
    getActions().updateProject(original.id, project => ({
      ...project,
      pricing: { ...project.pricing, quote: { number: 7 } },
    }));

    const { project } = await getActions().duplicateProject(original.id);

    expect(project.pricing.quote).toBeNull();
  });

  test('keeps the photos of the copy when the original is deleted', async () => {
    const original = await addSampleHome(stores, { photoCount: 2 });
    const expectedBytes = await readPhotoBytes(stores, original);
    const { project } = await getActions().duplicateProject(original.id);

    await getActions().deleteProject(original.id);

    expect(await readPhotoBytes(stores, project)).toEqual(expectedBytes);
  });

  test('succeeds when a photo file is missing', async () => {
    const original = await addSampleHome(stores, { photoCount: 1 });
    await services.files.deleteFile(original.photos[0].path);

    const { project } = await getActions().duplicateProject(original.id);

    expect(project.photos).toHaveLength(1);
  });

  test.each([
    [
      'the first file copy',
      () => services.files.controls.failWriteAt(0),
      'writeFailed',
    ],
    [
      'the second file copy',
      () => services.files.controls.failWriteAt(1),
      'writeFailed',
    ],
    [
      'the record write',
      () => services.keyValueStore.controls.setWritesFailing(true),
      'writeFailed',
    ],
    [
      'a write to a full disk',
      () => services.files.controls.setFull(true),
      'diskFull',
    ],
  ])('changes nothing when %s fails', async (_, injectFailure, errorCode) => {
    const original = await addSampleHome(stores, { photoCount: 2 });
    const expectedState = await readDeviceState(stores);
    injectFailure();

    expect(await getActions().duplicateProject(original.id)).toEqual({
      errorCode,
    });
    expect(await readDeviceState(stores)).toEqual(expectedState);
    expect(getActions().summaries).toHaveLength(1);
  });
});

describe('deleteProject', () => {
  test('removes every key and file of that project only', async () => {
    await addSampleHome(stores, { photoCount: 1 });
    const expectedState = await readDeviceState(stores);
    const { id } = await addSampleHome(stores, { photoCount: 2 });
    await stores.rollPlans
      .getState()
      .requestSearches(id, { shouldCompareMethods: true });

    await getActions().deleteProject(id);

    expect(await readDeviceState(stores)).toEqual(expectedState);
  });

  test('leaves the project whole when the write fails', async () => {
    const project = await addSampleHome(stores, { photoCount: 2 });
    const expectedState = await readDeviceState(stores);
    services.keyValueStore.controls.setWritesFailing(true);

    await expect(getActions().deleteProject(project.id)).rejects.toThrow();

    expect(await readDeviceState(stores)).toEqual(expectedState);
    expect(getProject(stores, project.id)).toBe(project);
  });

  test('deletes files that it could not delete at the next start', async () => {
    const { id } = await addSampleHome(stores, {
      id: createId(),
      photoCount: 1,
    });
    services.files.controls.setFailing(true);
    await getActions().deleteProject(id);
    services.files.controls.setFailing(false);

    await restart();
    await waitForBackgroundWork();

    expect(services.files.controls.listDocumentPaths()).toEqual([]);
  });
});

test('undo in the editor keeps a later photo, tag and name', async () => {
  const { id, plan } = await addSampleHome(stores);
  stores.editor
    .getState()
    .applyEdit(id, current => ({ plan: { ...current, doors: [] } }));
  await stores.photos
    .getState()
    .addCapturedPhoto(
      id,
      services.files.controls.addCacheFile('a.jpg', Uint8Array.of(1)),
    );
  getActions().setProjectTagIds(id, ['retail']);
  getActions().updateProject(id, project => ({ ...project, name: 'Renamed' }));

  stores.editor.getState().undo(id);

  expect(getProject(stores, id)).toMatchObject({
    plan,
    name: 'Renamed',
    tagIds: ['retail'],
    photos: [{}],
  });
});
