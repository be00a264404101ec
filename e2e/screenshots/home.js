import { createLargeProject } from '../../dev/samples/createLargeProject';
import { createSampleHome } from '../../dev/samples/createSampleHome';
import { TAG_TONES } from '../../src/domain/tags/tags';
import { getField } from '../support/getField';
import { chooseMenuRow } from '../support/projectMenu';

const MS_PER_DAY = 86400000;
const TAGS = [
  'Retail',
  'Quote sent',
  'Booked',
  'Multi-family',
  'Insurance claim',
].map((label, index) => ({
  id: `tag-${index}`,
  label,
  tone: TAG_TONES[index],
}));

const createDetails = (ageDays, tagIndexes, details) => ({
  updatedAt: new Date(Date.now() - ageDays * MS_PER_DAY).toISOString(),
  tagIds: tagIndexes.map(index => TAGS[index].id),
  ...details,
});

const createProjects = () => [
  createSampleHome(
    createDetails(0, [0, 1], {
      phone: '555 0100',
      notes: 'Side door is open after 8. Move the piano first.',
    }),
  ),
  createLargeProject(
    2,
    createDetails(1, [3], {
      name: 'Harbor View, unit 12',
      customerName: 'Property manager',
    }),
  ),
  createLargeProject(
    9,
    createDetails(4, [0, 2, 3, 4], {
      name: 'Cedar Court, buildings A to D, all common halls and the second-floor model units',
      customerName: 'Property manager',
    }),
  ),
  createLargeProject(
    1,
    createDetails(6, [2], {
      name: 'Bay bedroom',
      customerName: 'Sample customer',
    }),
  ),
  createLargeProject(0, createDetails(30, [], { name: 'Mill Lane' })),
];

async function captureNewProject({ openApp, capture }) {
  const app = await openApp();
  await app.getButton('New project').waitFor();
  await capture(app, 'empty');
  await app.tapButton('New project');
  await capture(app, 'new-project');
  await app.tapButton('Create project');
  await capture(app, 'new-project-invalid');
}

async function captureFilter(app, capture) {
  await app.tapButton('Filter by tag');
  await app.page.getByRole('checkbox', { name: 'Retail' }).tap();
  await capture(app, 'filter');
  await app.tapButton('Show 2 projects');
  await capture(app, 'filtered');
  await app.page.getByRole('searchbox').fill('oak');
  await capture(app, 'no-matches');
  await app.tapButton('Clear');
}

async function captureMenu(app, capture) {
  await app.tapButton('Project menu for Maple Street');
  await capture(app, 'menu');
  await app.tapButton('Rename');
  await capture(app, 'rename');
  await app.tapButton('Close');
  await app.tapButton('Delete');
  await capture(app, 'delete');
  await app.tapButton('Cancel');
  await app.tapButton('Close');
}

async function captureTags(app, capture) {
  await chooseMenuRow(app, 'Maple Street', 'Tags');
  await capture(app, 'tags');
  await getField(app, 'New tag').fill(' retail');
  await capture(app, 'tags-duplicate');
  await getField(app, 'New tag').fill('');
  await app.tapButton('Manage');
  await capture(app, 'manage-tags');
  await app.tapButton('Edit Retail, 2 projects');
  await capture(app, 'edit-tag');
  await app.tapButton('Close');
  await app.tapButton('Delete Retail');
  await capture(app, 'delete-tag');
}

async function captureUnreadable({ openApp, capture }) {
  const damagedProject = createLargeProject(2, {
    name: 'Mill Lane',
    createdAt: 'not a date',
  });
  const app = await openApp({ projects: [createSampleHome(), damagedProject] });
  await app.tapButton('Project menu for Mill Lane');
  await capture(app, 'unreadable');
  await app.tapButton('Close');
  await app.tapButton('Filter by tag');
  await capture(app, 'filter-empty');
  await app.tapButton('Create tags');
  await capture(app, 'manage-tags-empty');
}

export default async function captureHome(context) {
  const { openApp, capture } = context;
  await captureNewProject(context);
  const app = await openApp({
    units: 'imperial',
    projects: createProjects(),
    tags: TAGS,
  });
  await app.getText('Maple Street').waitFor();
  await capture(app, 'list');
  await captureFilter(app, capture);
  await captureMenu(app, capture);
  await captureTags(app, capture);
  await captureUnreadable(context);
}
