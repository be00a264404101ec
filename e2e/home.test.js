import { createManyProjects } from '../dev/samples/createManyProjects';
import { SAMPLE_TAGS, createSampleHome } from '../dev/samples/createSampleHome';
import { openApp } from './support/openApp';
import { chooseMenuRow, importSamplePhotos } from './support/projectMenu';

const listMenuLabels = app =>
  app.page
    .getByRole('button', { name: /^Project menu for/ })
    .evaluateAll(buttons => buttons.map(button => button.ariaLabel));

test('a fresh install shows the empty state on Home', async () => {
  const app = await openApp();

  await app.getText('No projects yet — tap + to start.').waitFor();

  expect(await listMenuLabels(app)).toEqual([]);
});

test('filtering by Retail lists only the project with that tag', async () => {
  const app = await openApp({
    tags: SAMPLE_TAGS,
    projects: [
      createSampleHome({ name: 'Tagged', tagIds: [SAMPLE_TAGS[0].id] }),
      createSampleHome({ name: 'Untagged' }),
    ],
  });

  await app.tapButton('Filter by tag');
  await app.page.getByRole('checkbox', { name: 'Retail' }).tap();
  await app.tapButton('Show 1 project');
  await app.getButton('Remove filter Retail').waitFor();

  expect(await listMenuLabels(app)).toEqual(['Project menu for Tagged']);
});

test('the search and scroll position survive opening a project', async () => {
  const app = await openApp({ projects: createManyProjects(60) });
  const searchBox = app.page.getByRole('searchbox');
  await searchBox.fill('maple');
  const name = app.getText('46 Maple Street');
  await name.scrollIntoViewIfNeeded();
  const expectedBox = await name.boundingBox();

  await name.tap();
  await app.tapButton('Back');
  await searchBox.waitFor();

  expect(await searchBox.inputValue()).toBe('maple');
  expect(await name.boundingBox()).toEqual(expectedBox);
});

test('with autosave on, a new shot appears in Photos and in the device library', async () => {
  const app = await openApp({
    projects: [createSampleHome()],
    settings: { photoAutosave: true },
  });
  await chooseMenuRow(app, 'Maple Street', 'Photos');

  await app.tapButton('Capture');
  await app.tapButton('Take photo');
  await app.getButton('1 photo taken').waitFor();
  await app.tapButton('Done');
  await app.tapButton('Photo 1');

  await app.getText('Today · Saved to library').waitFor();
  expect(await app.callControl('photoLibrary', 'countPhotos')).toBe(1);
});

describe('the photo viewer', () => {
  let app;
  let pager;

  beforeEach(async () => {
    app = await openApp({ projects: [createSampleHome()] });
    await chooseMenuRow(app, 'Maple Street', 'Photos');
    await importSamplePhotos(app, 2);
    await app.tapButton('Photo 1');
    pager = app.page.getByRole('slider', { name: 'Photo' });
  });

  test('turns to the next photo on a swipe', async () => {
    await app.swipe(pager, { dx: -160 });

    await expect(app.getText('2 of 2')).toAppear();
  });

  test('enlarges the photo on a pinch', async () => {
    await app.pinch(pager, 3);

    const { width } = await pager.locator('img').first().boundingBox();
    expect(width).toBeGreaterThan(1.5 * 390);
  });
});
