import { listProjectFilePaths } from '../../domain/project/filePaths';
import { findPlanDefect } from '../../domain/transfer/findPlanDefect';
import { parseRecord } from '../records';
import { manifestSchema, projectEntrySchema } from '../schemas/archiveSchema';
import { catalogSchema } from '../schemas/catalogSchema';
import { projectSchema } from '../schemas/projectSchema';
import { searchResultSchema } from '../schemas/rollPlanSchema';
import { settingsSchema } from '../schemas/settingsSchema';
import { tagsSchema } from '../schemas/tagsSchema';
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
import { withZipReader } from './zipReader';

function requireRecord(value, schema, entryName) {
  const { record, errorCode } = parseRecord(value, schema);
  if (errorCode) {
    throw new ArchiveError(
      errorCode === 'newerVersion' ? 'newerVersion' : 'invalid',
      `${entryName} is ${errorCode}`,
    );
  }
  return record;
}

async function readEntry(zip, entryName, schema) {
  return requireRecord(await zip.readJson(entryName), schema, entryName);
}

async function readManifest(zip) {
  const value = await zip.readJson(MANIFEST_ENTRY_NAME);
  if (value?.format !== FORMAT_NAME) {
    throw new ArchiveError('foreign', `format is ${value?.format}`);
  }
  if (value.formatVersion !== FORMAT_VERSION) {
    throw new ArchiveError(
      value.formatVersion > FORMAT_VERSION ? 'newerVersion' : 'invalid',
      `formatVersion is ${value.formatVersion}`,
    );
  }
  const manifest = requireRecord(value, manifestSchema, MANIFEST_ENTRY_NAME);
  const projectCount = manifest.projectIds.length;
  if (projectCount > ARCHIVE_LIMITS.projectCount) {
    throw new ArchiveError('tooManyEntries', `projectCount is ${projectCount}`);
  }
  if (manifest.kind === 'project' && projectCount !== 1) {
    throw new ArchiveError('invalid', `projectCount is ${projectCount}`);
  }
  return manifest;
}

async function readItem(zip, projectId) {
  const entryName = getProjectEntryName(projectId);
  const entry = await readEntry(zip, entryName, projectEntrySchema);
  const project = requireRecord(entry.project, projectSchema, entryName);
  if (project.id !== projectId) {
    throw new ArchiveError('invalid', `${entryName} has id ${project.id}`);
  }
  const defect = findPlanDefect(project.plan);
  if (defect) {
    throw new ArchiveError(defect, `${entryName} has a plan with ${defect}`);
  }
  // Cut plans are a cache: one that fails validation is planned again.
  const cutPlans = Object.entries(entry.cutPlansByProductId)
    .map(([productId, value]) => [
      productId,
      parseRecord(value, searchResultSchema).record,
    ])
    .filter(([, record]) => record);
  return { project, cutPlansByProductId: Object.fromEntries(cutPlans) };
}

async function readContents(zip) {
  const { projectIds, ...manifest } = await readManifest(zip);
  const { tags } = await readEntry(zip, TAGS_ENTRY_NAME, tagsSchema);
  if (tags.length > ARCHIVE_LIMITS.tagCount) {
    throw new ArchiveError('tooManyEntries', `tagCount is ${tags.length}`);
  }
  const items = [];
  for (const projectId of projectIds) {
    items.push(await readItem(zip, projectId));
  }
  const contents = { ...manifest, tags, items };
  if (manifest.kind === 'backup') {
    const catalog = await readEntry(zip, CATALOG_ENTRY_NAME, catalogSchema);
    contents.products = catalog.products;
    contents.settings = await readEntry(
      zip,
      SETTINGS_ENTRY_NAME,
      settingsSchema,
    );
  }
  return contents;
}

/**
 * Reads and validates all of an archive except the bytes of its images.
 * Resolves to the `contents` of `writeArchive`, with entry names as image
 * paths, plus `createdAt` and `imageBytesByName`. Rejects with an ArchiveError.
 */
export function readArchive({ files, path, signal }) {
  const onChunk = createProgressTracker({ signal });
  return withZipReader({ files, path, onChunk }, async zip => {
    const contents = await readContents(zip);
    const imageNames = contents.items.flatMap(item =>
      listProjectFilePaths(item.project),
    );
    if (contents.settings?.business.logoPath) {
      imageNames.push(contents.settings.business.logoPath);
    }
    const imageBytesByName = new Map(
      imageNames.map(name => [name, zip.getImageSizeBytes(name)]),
    );
    return { ...contents, imageBytesByName };
  });
}
