import { stripPrices } from '../../domain/pricing/projectPrices';
import { isRollProduct } from '../../domain/products/isRollProduct';
import { selectTags } from '../../domain/tags/tags';
import { findPlanDefect } from '../../domain/transfer/findPlanDefect';
import { readSearchResult } from '../../storage/rollPlanRepository';

async function createItem({ services, storage }, project, { hasPhotos }) {
  const cutPlansByProductId = {};
  for (const { id } of project.plan.products.filter(isRollProduct)) {
    const result = await readSearchResult(storage, project.id, id);
    if (result) {
      cutPlansByProductId[id] = result;
    }
  }
  const hasFile = image => services.files.hasFile(image.path);
  return {
    project: {
      ...project,
      photos: hasPhotos ? project.photos.filter(hasFile) : [],
      snapshots: project.snapshots.filter(hasFile),
    },
    cutPlansByProductId,
  };
}

/** Returns the `writeArchive` contents that share one loaded project. They name no account. */
export async function collectProject(context, projectId, options) {
  const { projects, tags } = context;
  const project = projects.getState().projectsById[projectId];
  const sharedProject = options.hasPrices ? project : stripPrices(project);
  return {
    kind: 'project',
    accountId: null,
    tags: selectTags(tags.getState().tags, project.tagIds),
    items: [await createItem(context, sharedProject, options)],
  };
}

/** Returns the `writeArchive` contents of a backup, with every project that is not damaged. */
export async function collectBackup(context, options) {
  const { services, accountId, projects, tags, catalog } = context;
  const items = [];
  for (const { id } of projects.getState().summaries) {
    const { project } = await projects.getState().readProject(id);
    // A restore refuses the whole file for one defective plan.
    if (project && findPlanDefect(project.plan) === null) {
      items.push(await createItem(context, project, options));
    }
  }
  const settings = context.settings.getState().getSettings();
  const { logoPath } = settings.business;
  return {
    kind: 'backup',
    accountId,
    items,
    tags: tags.getState().tags,
    products: catalog.getState().products,
    settings: {
      ...settings,
      business: {
        ...settings.business,
        logoPath:
          logoPath && services.files.hasFile(logoPath) ? logoPath : null,
      },
      meter: null,
      pendingSyncFields: [],
    },
  };
}
