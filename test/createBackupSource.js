import { createTestStores } from './createTestStores';
import { addSampleHome, createImageBytes } from './projectData';

export const LOGO = createImageBytes(200);

/** Returns the stores of an account with three projects, three photos and a logo. */
export async function createBackupSource() {
  const stores = await createTestStores();
  const tagIds = [stores.tags.getState().addTag('Retail').id];
  const projects = [
    await addSampleHome(stores, { name: 'First', tagIds, photoCount: 2 }),
    await addSampleHome(stores, { name: 'Second', photoCount: 1 }),
    await addSampleHome(stores, { name: 'Third' }),
  ];
  stores.catalog.getState().replaceProducts([projects[0].plan.products[0]]);
  await stores.services.files.writeBytes('account-1/logo.png', LOGO);
  stores.settings.getState().updateSettings({
    defaultWastePct: 17,
    business: {
      ...stores.settings.getState().business,
      logoPath: 'account-1/logo.png',
    },
    meter: { deviceId: 'meter', name: 'DISTO D2' },
  });
  return { stores, projects };
}
