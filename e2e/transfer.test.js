import { createSampleHome } from '../dev/samples/createSampleHome';
import { getRollPlans } from '../src/domain/rollPlan/getRollPlans';
import { setFirstCut } from '../src/domain/rollPlan/firstCut';
import { openApp } from './support/openApp';
import {
  chooseMenuRow,
  importSamplePhotos,
  pickFile,
  saveSharedFile,
} from './support/projectMenu';

function createStarredHome() {
  const project = createSampleHome();
  const [[productId, { rollPlan }]] = Object.entries(
    getRollPlans(project.plan),
  );
  return {
    ...project,
    ...setFirstCut(project.plan, { productId, cutId: rollPlan.cuts[1].id }),
  };
}

async function readJob(app) {
  const [{ plan, pricing, photos }] = await app.readProjects();
  const photoBase64s = await app.page.evaluate(
    async paths => {
      const { services } = await window.previewReady;
      return Promise.all(paths.map(path => services.files.readBase64(path)));
    },
    photos.map(photo => photo.path),
  );
  return { plan, pricing, photoBase64s };
}

test('a project shared with another account arrives with its plan, prices, star and photos', async () => {
  const estimator = await openApp({ projects: [createStarredHome()] });
  await chooseMenuRow(estimator, 'Maple Street', 'Photos');
  await importSamplePhotos(estimator, 2);
  await estimator.tapButton('Back');
  await chooseMenuRow(estimator, 'Maple Street', 'Share project');
  await estimator.page.getByRole('switch', { name: 'Include prices' }).tap();
  const filePath = await saveSharedFile(estimator, 'Share file');

  const installer = await openApp();
  await pickFile(installer, 'Import', filePath);
  await installer.tapButton('Add project');
  await installer.getText('Imported “Maple Street”').waitFor();

  expect(await readJob(installer)).toEqual(await readJob(estimator));
});
