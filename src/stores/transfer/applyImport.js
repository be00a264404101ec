import {
  MAX_CATALOG_PRODUCT_COUNT,
  MAX_PHOTO_COUNT,
} from '../../constants/limits';
import { getImageExtension } from '../../domain/project/filePaths';
import { mergeTags } from '../../domain/tags/tags';
import {
  classifyProjects,
  createSecondCopy,
  mergeProducts,
  planProjectImport,
} from '../../domain/transfer/planImport';
import { ArchiveError } from '../../storage/archive/ArchiveError';
import { extractImages } from '../../storage/archive/extractImages';
import { toCatalogValues } from '../../storage/catalogRepository';
import { withImportJournal } from '../../storage/importJournal';
import { discardFiles, getWriteErrorCode } from '../../storage/projectFiles';
import { getResultKey } from '../../storage/rollPlanRepository';
import { toSettingsValues } from '../../storage/settingsRepository';
import { toTagValues } from '../../storage/tagRepository';
import { createId } from '../../utils/createId';
import { SYNCED_FIELDS } from '../createSettingsStore';

async function planProjects(
  { services, accountId, projects },
  archive,
  { shouldUpdate, localIdByIncomingId },
) {
  const { summaries, readProject } = projects.getState();
  const { newIds, conflictIds } = classifyProjects(archive, summaries);
  const names = summaries.map(summary => summary.name);
  const changes = {
    projects: [],
    relocations: [],
    journalEntries: [],
    cutPlansByKey: {},
  };
  for (const item of archive.items) {
    let incoming = item.project;
    let existing;
    if (!shouldUpdate && conflictIds.includes(incoming.id)) {
      incoming = createSecondCopy(incoming, names);
      names.push(incoming.name);
    } else if (!newIds.includes(incoming.id)) {
      existing = (await readProject(incoming.id)).project;
    }
    const { project, relocations } = planProjectImport(incoming, {
      existing,
      accountId,
      localIdByIncomingId,
      hasFile: services.files.hasFile,
    });
    if (project.photos.length > MAX_PHOTO_COUNT) {
      throw new ArchiveError(
        'tooManyPhotos',
        `photoCount is ${project.photos.length}`,
      );
    }
    changes.projects.push(project);
    changes.relocations.push(...relocations);
    if (existing && relocations.length > 0) {
      changes.journalEntries.push({
        projectId: project.id,
        paths: relocations.map(({ destinationPath }) => destinationPath),
      });
    }
    for (const [productId, cutPlan] of Object.entries(
      item.cutPlansByProductId,
    )) {
      changes.cutPlansByKey[getResultKey(project.id, productId)] = cutPlan;
    }
  }
  return changes;
}

/** The paired meter and the date of the last backup belong to this phone, so they stay. */
function planAccountRecords({ accountId, catalog, settings }, archive) {
  const { isCustomized, products: localProducts } = catalog.getState();
  const products = mergeProducts(
    isCustomized ? localProducts : [],
    archive.products,
  );
  if (products.length > MAX_CATALOG_PRODUCT_COUNT) {
    throw new ArchiveError('catalogFull', `productCount is ${products.length}`);
  }
  const { meter, lastBackupAt, business } = settings.getState();
  const sourcePath = archive.settings.business.logoPath;
  const logoPath =
    sourcePath &&
    `${accountId}/logo-${createId()}.${getImageExtension(sourcePath)}`;
  return {
    products,
    settings: {
      ...archive.settings,
      business: { ...archive.settings.business, logoPath },
      meter,
      lastBackupAt:
        lastBackupAt ??
        (archive.accountId === accountId ? archive.createdAt : null),
      pendingSyncFields: SYNCED_FIELDS,
    },
    relocations: logoPath ? [{ sourcePath, destinationPath: logoPath }] : [],
    replacedPaths: business.logoPath ? [business.logoPath] : [],
  };
}

/**
 * Extracts the images to unused paths, then writes every record in one
 * transaction. On a failure it deletes those images and rejects, so nothing has
 * changed. Resolves to the stored projects.
 */
export async function applyImport(
  context,
  archive,
  { shouldUpdate, shouldRestoreSettings, onProgress, signal },
) {
  const { files } = context.services;
  const { tags, localIdByIncomingId } = mergeTags(
    context.tags.getState().tags,
    archive.tags,
  );
  const changes = await planProjects(context, archive, {
    shouldUpdate,
    localIdByIncomingId,
  });
  const account =
    archive.kind === 'backup' && shouldRestoreSettings
      ? planAccountRecords(context, archive)
      : null;
  const relocations = changes.relocations.concat(account?.relocations ?? []);

  async function writeChanges() {
    await extractImages(archive, relocations, { files, onProgress, signal });
    await context.projects.getState().commitProjects(changes.projects, {
      ...changes.cutPlansByKey,
      ...toTagValues(tags),
      ...(account && {
        ...toCatalogValues(account.products),
        ...toSettingsValues(account.settings),
      }),
    });
  }

  try {
    await withImportJournal(
      context.storage,
      changes.journalEntries,
      writeChanges,
    );
  } catch (error) {
    // Free space is read before the cleanup raises it again.
    const failure =
      error instanceof ArchiveError
        ? error
        : new ArchiveError(getWriteErrorCode(files), error.message);
    await discardFiles(
      files,
      relocations.map(relocation => relocation.destinationPath),
    );
    throw failure;
  }

  context.tags.setState({ tags });
  context.editor.getState().clearHistory();
  if (account) {
    context.catalog.setState({
      products: account.products,
      isCustomized: true,
    });
    context.settings.setState(account.settings);
    await discardFiles(files, account.replacedPaths);
  }
  return changes.projects;
}
