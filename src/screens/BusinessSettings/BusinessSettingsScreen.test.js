import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { renderScreen } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { ROUTES } from '../../constants/routes';

const OLD_LOGO_PATH = 'account/logo-old.png';
let services, settings;
const getBusiness = () => settings.getState().business;
const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function chooseLogo() {
  services.imagePicker.controls.setNextImages([Uint8Array.of(2)]);
  await pressButton('Change logo');
}

beforeEach(async () => {
  services = createFakeServices();
  await services.files.writeBytes(OLD_LOGO_PATH, Uint8Array.of(1));
  ({ settings } = await renderScreen(ROUTES.businessSettings, {
    services,
    settings: { business: { logoPath: OLD_LOGO_PATH } },
  }));
});

test('saves trimmed text, and null for an empty field', async () => {
  typeText('Business name', ' Sample Flooring ');
  await pressButton('Save');
  expect(getBusiness()).toMatchObject({ name: 'Sample Flooring', terms: null });
});

test('saves the paper size', async () => {
  fireEvent.press(screen.getByText('Letter'));
  await pressButton('Save');
  expect(settings.getState().paperSize).toBe('letter');
});

test('an invalid e-mail address is refused at its field', async () => {
  typeText('E-mail', 'quotes.example.com');
  await pressButton('Save');
  expect(screen.getByText(/Enter an address like/)).toBeTruthy();
  expect(getBusiness().email).toBeFalsy();
});

test('a new logo replaces the old file', async () => {
  await chooseLogo();
  await pressButton('Save');
  const { logoPath } = getBusiness();
  expect(services.files.controls.listDocumentPaths()).toEqual([logoPath]);
  expect(await services.files.readBytes(logoPath)).toEqual(Uint8Array.of(2));
});

test('a logo that cannot be stored leaves the old one', async () => {
  await chooseLogo();
  services.files.controls.setFull(true);
  await pressButton('Save');
  expect(screen.getByText(/Couldn't save the logo/)).toBeTruthy();
  expect(getBusiness().logoPath).toBe(OLD_LOGO_PATH);
});

test('leaving with unsaved text asks first', async () => {
  typeText('Terms', 'Half on order.');
  await pressButton('Back');
  expect(screen.getByText('Discard changes?')).toBeTruthy();
});
