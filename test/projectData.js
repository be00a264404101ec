// Helpers for tests of projects with files.
import { createSampleHome } from '../dev/samples/createSampleHome';

export const createImageBytes = marker =>
  Uint8Array.of(0xff, 0xd8, marker, 0xff, 0xd9);

export const getProject = (stores, projectId) =>
  stores.projects.getState().projectsById[projectId];

export const listProjectNames = stores =>
  stores.projects.getState().summaries.map(summary => summary.name);

/** Imports one photo for each byte array in `images`. */
export async function addPhotos(stores, projectId, images) {
  stores.services.imagePicker.controls.setNextImages(images);
  return stores.photos.getState().importPhotos(projectId);
}

/** Stores the sample home with `photoCount` distinct photos, and resolves to it. */
export async function addSampleHome(
  stores,
  { photoCount = 0, ...details } = {},
) {
  const project = createSampleHome(details);
  stores.projects.getState().addProjects([project]);
  await addPhotos(
    stores,
    project.id,
    Array.from({ length: photoCount }, (_, index) => createImageBytes(index)),
  );
  await stores.storage.flush();
  return getProject(stores, project.id);
}

export function readPhotoBytes({ services }, project) {
  return Promise.all(
    project.photos.map(photo => services.files.readBytes(photo.path)),
  );
}

/** Resolves to every stored value and document path, for comparing before and after. */
export async function readDeviceState({ services, storage }) {
  await storage.flush();
  const { files, keyValueStore } = services;
  return {
    textsByKey: await keyValueStore.getMany(await keyValueStore.getAllKeys()),
    paths: files.controls.listDocumentPaths(),
  };
}

export function setPlanningMethod(plan, planningMethod) {
  const products = plan.products.map(product => ({
    ...product,
    rollOptions: { planningMethod },
  }));
  return { ...plan, products };
}
