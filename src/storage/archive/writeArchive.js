import {
  getImageExtension,
  relocateProjectFiles,
} from '../../domain/project/filePaths';
import { toCatalogRecord } from '../catalogRepository';
import { hasFreeSpace } from '../projectFiles';
import { toTagsRecord } from '../tagRepository';
import { ArchiveError } from './ArchiveError';
import {
  ARCHIVE_LIMITS,
  CATALOG_ENTRY_NAME,
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_ENTRY_NAME,
  SETTINGS_ENTRY_NAME,
  TAGS_ENTRY_NAME,
  getProjectEntryName,
} from '../../constants/archive';
import { createProgressTracker } from './createProgressTracker';
import { createZipWriter } from './zipWriter';

// Compressing a project's JSON takes about as long as copying this much of a photo.
const JSON_ENTRY_COST_BYTES = 131072;

/** Replaces the project's file paths, which name the account, with entry names. */
function prepareProject({ project, cutPlansByProductId }) {
  let imageCount = 0;
  const relocated = relocateProjectFiles(project, path => {
    imageCount += 1;
    return `projects/${project.id}/image-${imageCount}.${getImageExtension(path)}`;
  });
  return {
    name: getProjectEntryName(project.id),
    value: { project: relocated.project, cutPlansByProductId },
    relocations: relocated.relocations,
  };
}

function prepareSettings(settings) {
  const sourcePath = settings.business.logoPath;
  const logoPath = sourcePath && `logo.${getImageExtension(sourcePath)}`;
  return {
    name: SETTINGS_ENTRY_NAME,
    value: { ...settings, business: { ...settings.business, logoPath } },
    relocations: logoPath ? [{ sourcePath, destinationPath: logoPath }] : [],
  };
}

function listJsonEntries({ kind, accountId, items, tags, products, settings }) {
  const manifest = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    kind,
    createdAt: new Date().toISOString(),
    accountId,
    projectIds: items.map(item => item.project.id),
  };
  return [
    { name: MANIFEST_ENTRY_NAME, value: manifest },
    { name: TAGS_ENTRY_NAME, value: toTagsRecord(tags) },
    ...(kind === 'backup'
      ? [
          { name: CATALOG_ENTRY_NAME, value: toCatalogRecord(products) },
          prepareSettings(settings),
        ]
      : []),
    ...items.map(prepareProject),
  ];
}

/**
 * Streams `contents` to the file at `path`. `contents` has `kind`, `accountId`,
 * `tags` and `items` (`{ project, cutPlansByProductId }`), and for a backup
 * `products` and `settings`. Every image that it names must exist.
 */
export async function writeArchive(
  contents,
  { files, path, onProgress, signal },
) {
  const jsonEntries = listJsonEntries(contents);
  const relocations = jsonEntries.flatMap(entry => entry.relocations ?? []);
  if (
    contents.items.length > ARCHIVE_LIMITS.projectCount ||
    contents.tags.length > ARCHIVE_LIMITS.tagCount ||
    jsonEntries.length + relocations.length > ARCHIVE_LIMITS.entryCount
  ) {
    throw new ArchiveError(
      'tooManyEntries',
      `projectCount is ${contents.items.length}, tagCount is ${contents.tags.length}`,
    );
  }
  const totalBytes = relocations.reduce(
    (sumBytes, { sourcePath }) => sumBytes + files.getSizeBytes(sourcePath),
    jsonEntries.length * JSON_ENTRY_COST_BYTES,
  );
  if (!hasFreeSpace(files, totalBytes)) {
    throw new ArchiveError('diskFull', `totalBytes is ${totalBytes}`);
  }

  const onChunk = createProgressTracker({ totalBytes, onProgress, signal });
  const zip = createZipWriter({ files, path, onChunk });
  try {
    for (const { name, value } of jsonEntries) {
      zip.addJson(name, value);
      await onChunk(JSON_ENTRY_COST_BYTES);
    }
    for (const { sourcePath, destinationPath } of relocations) {
      await zip.addFile(destinationPath, sourcePath);
    }
    zip.writeDirectory();
  } finally {
    zip.close();
  }
}
