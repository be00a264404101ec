// Double taps on the buttons that create or delete something outside the plan.
import { FAKE_PASSWORD } from '../../dev/auth.fake';
import { createFakeServices } from '../../dev/createFakeServices';
import { createLargeProject } from '../../dev/samples/createLargeProject';
import SnapshotsSheet from '../../src/screens/View3d/SnapshotsSheet';
import { shareProject } from '../archiveData';
import { createTestStores } from '../createTestStores';
import {
  addSampleHome,
  createImageBytes,
  getProject,
  listProjectNames,
} from '../projectData';
import { renderApp, renderComponent, renderScreen } from '../renderApp';
import { doubleTap, enterText, pressButton, pressText } from '../userActions';

let services;
let project;

const openScreen = (name, params) =>
  renderScreen(name, {
    services,
    projects: [project],
    params: { projectId: project.id, ...params },
  });

beforeEach(() => {
  services = createFakeServices();
  project = createLargeProject(1);
});

describe('a double tap', () => {
  test('deletes a project once', async () => {
    const { storage } = await openScreen('home');
    const removeSpy = jest.spyOn(storage, 'remove');
    await pressButton(/^Project menu for/);
    await pressText('Delete');
    await doubleTap('Delete project');
    expect(removeSpy).toHaveBeenCalledTimes(1);
  });

  test('shares one file', async () => {
    await openScreen('home');
    await pressButton(/^Project menu for/);
    await pressButton('Share project');
    await doubleTap('Share file');
    expect(services.share.controls.listSharedFiles()).toHaveLength(1);
  });

  test('imports one project', async () => {
    const sender = await createTestStores();
    const { id } = await addSampleHome(sender);
    const bytes = await shareProject(sender, id);
    services.documentPicker.controls.setNextDocument(bytes);
    const stores = await openScreen('home');
    const commitSpy = jest.spyOn(stores.projects.getState(), 'commitProjects');
    await pressButton('Import');
    await doubleTap('Add project');
    expect(commitSpy).toHaveBeenCalledTimes(1);
    expect(listProjectNames(stores)).toHaveLength(2);
  });

  test('makes one backup', async () => {
    await openScreen('backup');
    await doubleTap('Back up now');
    expect(services.share.controls.listSharedFiles()).toHaveLength(1);
  });

  test('takes one photo', async () => {
    const stores = await openScreen('camera');
    await doubleTap('Take photo');
    expect(getProject(stores, project.id).photos).toHaveLength(1);
  });

  test('opens the photo picker once', async () => {
    const pickSpy = jest.spyOn(services.imagePicker, 'pickImages');
    await openScreen('photos');
    await doubleTap('Import');
    expect(pickSpy).toHaveBeenCalledTimes(1);
  });

  test('deletes one photo', async () => {
    const stores = await openScreen('photos');
    services.imagePicker.controls.setNextImages([1, 2].map(createImageBytes));
    await pressButton('Import');
    await pressButton('Photo 1');
    await pressButton('Delete photo');
    await doubleTap('Delete');
    expect(getProject(stores, project.id).photos).toHaveLength(1);
  });

  test('deletes a 3D view once', async () => {
    const { createdAt } = project;
    project.snapshots = [{ id: 'view', path: 'view.jpg', createdAt }];
    const deleteSpy = jest.spyOn(services.files, 'deleteFile');
    await renderComponent(<SnapshotsSheet project={project} isVisible />, {
      services,
      projects: [project],
    });
    await pressButton('Delete view 1');
    await doubleTap('Delete view');
    expect(deleteSpy).toHaveBeenCalledTimes(1);
  });

  test('deletes a tag once', async () => {
    const { storage } = await openScreen('manageTags');
    await enterText('New tag', 'Retail');
    await pressButton('Add tag');
    await pressButton('Delete Retail');
    const commitSpy = jest.spyOn(storage, 'commit');
    await doubleTap('Delete tag');
    expect(commitSpy).toHaveBeenCalledTimes(1);
  });

  test('deletes one catalog product', async () => {
    const { catalog } = await renderScreen('productForm', {
      params: { productId: 'starter-oak-plank' },
    });
    const initialCount = catalog.getState().products.length;
    await pressButton('Delete product');
    await doubleTap('Delete');
    expect(catalog.getState().products).toHaveLength(initialCount - 1);
  });

  test('deletes one line of the estimate', async () => {
    project.pricing.lines = ['Delivery', 'Removal'].map(label => ({
      id: label,
      label,
      quantity: 1,
      unitPriceMinor: 100,
    }));
    const stores = await openScreen('estimate');
    await pressText('Delivery');
    await doubleTap('Delete line');
    expect(getProject(stores, project.id).pricing.lines).toHaveLength(1);
  });

  test('restores a purchase once', async () => {
    const restoreSpy = jest.spyOn(services.billing, 'restore');
    await openScreen('paywall');
    await doubleTap('Restore');
    expect(restoreSpy).toHaveBeenCalledTimes(1);
  });

  test('creates one account', async () => {
    services = createFakeServices({ account: null });
    const signUpSpy = jest.spyOn(services.auth, 'signUp');
    await renderApp({ services });
    await pressText('Sign up');
    await enterText('E-mail', 'new@seamline.test');
    await enterText('Password', FAKE_PASSWORD);
    await doubleTap('Create account');
    expect(signUpSpy).toHaveBeenCalledTimes(1);
  });

  test('deletes the account once', async () => {
    const deleteSpy = jest.spyOn(services.auth, 'deleteAccount');
    await openScreen('account');
    await pressButton('Delete account');
    await enterText('Password', FAKE_PASSWORD);
    await doubleTap('Delete account');
    expect(deleteSpy).toHaveBeenCalledTimes(1);
  });
});
