import { createId } from '../../utils/createId';
import { createCopyName } from '../project/createCopyName';
import { createProjectFilePath, getImageExtension } from '../project/filePaths';
import { keepMissingPrices } from './keepMissingPrices';

/**
 * Sorts an archive's projects by what this phone has. In a backup, a project
 * with the same `updatedAt` is unchanged; any other known id is a conflict.
 */
export function classifyProjects(archive, summaries) {
  const summaryById = new Map(summaries.map(summary => [summary.id, summary]));
  const groups = {
    newIds: [],
    unchangedIds: [],
    conflictIds: [],
    olderIds: [],
  };
  for (const { project } of archive.items) {
    const localUpdatedAt = summaryById.get(project.id)?.updatedAt;
    if (localUpdatedAt === undefined) {
      groups.newIds.push(project.id);
    } else if (
      archive.kind === 'backup' &&
      localUpdatedAt === project.updatedAt
    ) {
      groups.unchangedIds.push(project.id);
    } else {
      groups.conflictIds.push(project.id);
    }
    if (project.updatedAt < localUpdatedAt) {
      groups.olderIds.push(project.id);
    }
  }
  return groups;
}

/** Room and product ids stay, because the cut plans and the first cut name them. */
export function createSecondCopy(project, existingNames) {
  return {
    ...project,
    id: createId(),
    name: createCopyName(project.name, existingNames),
  };
}

/** Lists the local images in their order, each updated from the file, then the file's new ones. */
function mergeImages(incomingImages, localImages, resolvePath) {
  const imageById = new Map(localImages.map(image => [image.id, image]));
  for (const image of incomingImages) {
    const path = resolvePath(image.path, imageById.get(image.id)?.path);
    imageById.set(image.id, { ...image, path });
  }
  return [...imageById.values()];
}

/**
 * Returns the `project` to store for `incoming`, and the `relocations` of the
 * images to extract. `existing` is the local project to update, or undefined.
 * It keeps the prices, images and tags that `incoming` lacks.
 */
export function planProjectImport(
  incoming,
  { existing, accountId, localIdByIncomingId, hasFile },
) {
  const relocations = [];
  function resolvePath(sourcePath, localPath) {
    if (localPath && hasFile(localPath)) {
      return localPath;
    }
    const destinationPath = createProjectFilePath(
      accountId,
      incoming.id,
      getImageExtension(sourcePath),
    );
    relocations.push({ sourcePath, destinationPath });
    return destinationPath;
  }

  const { photos = [], snapshots = [], tagIds = [] } = existing ?? {};
  const libraryPhotoIds = new Set(
    photos.filter(photo => photo.savedToLibrary).map(photo => photo.id),
  );
  const incomingTagIds = incoming.tagIds
    .map(tagId => localIdByIncomingId.get(tagId))
    .filter(Boolean);
  const project = {
    ...(existing ? keepMissingPrices(incoming, existing) : incoming),
    tagIds: [...new Set([...tagIds, ...incomingTagIds])],
    photos: mergeImages(incoming.photos, photos, resolvePath).map(photo => ({
      ...photo,
      savedToLibrary: libraryPhotoIds.has(photo.id),
    })),
    snapshots: mergeImages(incoming.snapshots, snapshots, resolvePath),
  };
  return { project, relocations };
}

/** A product of the backup replaces the local one with its id; other local products stay. */
export function mergeProducts(localProducts, incomingProducts) {
  const products = [...localProducts, ...incomingProducts];
  return [...new Map(products.map(product => [product.id, product])).values()];
}
