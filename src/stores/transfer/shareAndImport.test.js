import fc from 'fast-check';
import { createLargeProject } from '../../../dev/samples/createLargeProject';
import {
  importArchive,
  openArchive,
  readArchiveText,
  shareProject,
} from '../../../test/archiveData';
import { createTestStores } from '../../../test/createTestStores';
import {
  addPhotos,
  addSampleHome,
  createImageBytes,
  getProject,
  listProjectNames,
  readDeviceState,
  readPhotoBytes,
  setPlanningMethod,
} from '../../../test/projectData';
import { computeEstimate } from '../../domain/estimate/computeEstimate';
import { setFirstCut } from '../../domain/rollPlan/firstCut';

let estimator;
let installer;

async function createAccounts() {
  estimator = await createTestStores({ accountId: 'estimator' });
  installer = await createTestStores({ accountId: 'installer' });
}

const editProject = (stores, projectId, changes) =>
  stores.projects
    .getState()
    .updateProject(projectId, project => ({ ...project, ...changes }));

async function describeJob(stores, projectId) {
  const { project } = await stores.projects.getState().loadProject(projectId);
  const rollPlans = await stores.rollPlans
    .getState()
    .resolveRollPlans(projectId);
  return {
    plan: project.plan,
    notes: project.notes,
    rollPlans,
    estimate: computeEstimate(project, rollPlans),
    photoBytes: await readPhotoBytes(stores, project),
  };
}

async function starCut(stores, projectId, cutIndex) {
  const rollPlans = await stores.rollPlans
    .getState()
    .resolveRollPlans(projectId);
  const [[productId, { rollPlan }]] = Object.entries(rollPlans);
  const cutId = rollPlan.cuts[cutIndex % rollPlan.cuts.length].id;
  stores.editor
    .getState()
    .applyEdit(projectId, plan => setFirstCut(plan, { productId, cutId }));
}

function createCarpetJob(roomCount, planningMethod, details) {
  const project = createLargeProject(roomCount, details);
  return { ...project, plan: setPlanningMethod(project.plan, planningMethod) };
}

beforeEach(createAccounts);

test('a round trip gives the same plan, estimate, cut sheet, star and photos', async () => {
  const jobs = fc.record({
    roomCount: fc.integer({ min: 1, max: 4 }),
    planningMethod: fc.constantFrom('standard', 'leastWaste'),
    cutIndex: fc.nat(),
    notes: fc.string({ unit: 'binary' }),
    images: fc.array(fc.uint8Array({ minLength: 1 }), { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(
      jobs,
      async ({ roomCount, planningMethod, cutIndex, notes, images }) => {
        await createAccounts();
        const project = createCarpetJob(roomCount, planningMethod, { notes });
        estimator.projects.getState().addProjects([project]);
        await addPhotos(estimator, project.id, images);
        await starCut(estimator, project.id, cutIndex);

        await importArchive(
          installer,
          await shareProject(estimator, project.id, { hasPrices: true }),
        );

        expect(await describeJob(installer, project.id)).toEqual(
          await describeJob(estimator, project.id),
        );
      },
    ),
    { seed: 11, numRuns: 15 },
  );
});

test('a Least waste cut plan travels with the project', async () => {
  const project = createCarpetJob(1, 'leastWaste');
  estimator.projects.getState().addProjects([project]);

  await importArchive(installer, await shareProject(estimator, project.id));

  expect(
    await installer.storage.listKeys(`project/${project.id}/rollPlan/`),
  ).toHaveLength(1);
});

test('a photo that contains zip signatures arrives intact', async () => {
  const image = Uint8Array.of(
    0x50,
    0x4b,
    7,
    8,
    0x50,
    0x4b,
    3,
    4,
    0x50,
    0x4b,
    5,
    6,
  );
  const { id } = await addSampleHome(estimator);
  await addPhotos(estimator, id, [image]);

  const { projects } = await importArchive(
    installer,
    await shareProject(estimator, id),
  );

  expect(await readPhotoBytes(installer, projects[0])).toEqual([image]);
});

describe('a shared file', () => {
  test('holds no price or labor rate without hasPrices', async () => {
    const { id } = await addSampleHome(estimator);

    expect(readArchiveText(await shareProject(estimator, id))).not.toMatch(
      /Minor":\d/,
    );
  });

  test('does not name the account', async () => {
    const { id } = await addSampleHome(estimator, { photoCount: 1 });

    expect(readArchiveText(await shareProject(estimator, id))).not.toMatch(
      'estimator',
    );
  });

  test('holds only the tags of its project', async () => {
    estimator.tags.getState().addTag('Late payer');
    const { id } = await addSampleHome(estimator);

    expect(readArchiveText(await shareProject(estimator, id))).not.toMatch(
      'Late payer',
    );
  });

  test('holds no photo without hasPhotos', async () => {
    const { id } = await addSampleHome(estimator, { photoCount: 1 });

    const { archive } = await openArchive(
      installer,
      await shareProject(estimator, id, { hasPhotos: false }),
    );

    expect(archive.imageBytesByName.size).toBe(0);
  });

  test('leaves out a photo whose file is missing', async () => {
    const { id, photos } = await addSampleHome(estimator, { photoCount: 2 });
    await estimator.services.files.deleteFile(photos[0].path);

    const { projects } = await importArchive(
      installer,
      await shareProject(estimator, id),
    );

    expect(projects[0].photos.map(photo => photo.id)).toEqual([photos[1].id]);
  });
});

test('tags merge by label', async () => {
  const tagIds = ['Retail', 'Booked'].map(
    label => estimator.tags.getState().addTag(label).id,
  );
  const localTag = installer.tags.getState().addTag('RETAIL');
  const { id } = await addSampleHome(estimator, { tagIds });

  const { projects } = await importArchive(
    installer,
    await shareProject(estimator, id),
  );

  const { tags } = installer.tags.getState();
  expect(tags.map(tag => tag.label)).toEqual(['Booked', 'RETAIL']);
  expect(projects[0].tagIds).toEqual([localTag.id, tags[0].id]);
});

describe('a project that exists', () => {
  let original;
  let returnedBytes;

  // The installer gets it without prices and photos, adds a photo and sends it back.
  beforeEach(async () => {
    original = await addSampleHome(estimator, { name: 'Hall', photoCount: 1 });
    await importArchive(
      installer,
      await shareProject(estimator, original.id, { hasPhotos: false }),
    );
    await installer.projects.getState().loadProject(original.id);
    editProject(installer, original.id, { notes: 'Subfloor is uneven' });
    await addPhotos(installer, original.id, [createImageBytes(9)]);
    returnedBytes = await shareProject(installer, original.id, {
      hasPrices: true,
    });
  });

  test('is kept beside the imported copy by default', async () => {
    await importArchive(estimator, returnedBytes);

    expect(listProjectNames(estimator).sort()).toEqual(['Hall', 'Hall (copy)']);
    expect(getProject(estimator, original.id)).toBe(original);
  });

  test('takes the details of the file when it is updated', async () => {
    await importArchive(estimator, returnedBytes, { shouldUpdate: true });

    expect(getProject(estimator, original.id).notes).toBe('Subfloor is uneven');
  });

  test('keeps the prices that the file lacks', async () => {
    await importArchive(estimator, returnedBytes, { shouldUpdate: true });

    expect(getProject(estimator, original.id).plan.products).toEqual(
      original.plan.products,
    );
  });

  test('keeps its other prices when the file prices one product', async () => {
    const { plan } = getProject(installer, original.id);
    const [carpet, ...otherProducts] = original.plan.products;
    const repricedCarpet = {
      ...carpet,
      pricing: { ...carpet.pricing, stepLaborMinor: 1 },
    };
    editProject(installer, original.id, {
      plan: { ...plan, products: [repricedCarpet, ...plan.products.slice(1)] },
    });

    await importArchive(
      estimator,
      await shareProject(installer, original.id, { hasPrices: true }),
      { shouldUpdate: true },
    );

    expect(getProject(estimator, original.id).plan.products).toEqual([
      repricedCarpet,
      ...otherProducts,
    ]);
  });

  test('keeps the photos that the file lacks and adds the new ones', async () => {
    await importArchive(estimator, returnedBytes, { shouldUpdate: true });

    expect(
      await readPhotoBytes(estimator, getProject(estimator, original.id)),
    ).toEqual([createImageBytes(0), createImageBytes(9)]);
  });

  test('gains no file when the same update is imported twice', async () => {
    await importArchive(estimator, returnedBytes, { shouldUpdate: true });
    const expectedState = await readDeviceState(estimator);

    await importArchive(estimator, returnedBytes, { shouldUpdate: true });

    expect(await readDeviceState(estimator)).toEqual(expectedState);
  });

  test.each([
    [1, 'a copy', false],
    [0, 'an update', true],
  ])(
    'counts %d toward the free limit as %s',
    async (expectedCount, _, shouldUpdate) => {
      const { archive } = await openArchive(estimator, returnedBytes);

      expect(
        estimator.transfer
          .getState()
          .countLimitedProjects(archive, { shouldUpdate }),
      ).toBe(expectedCount);
    },
  );
});
