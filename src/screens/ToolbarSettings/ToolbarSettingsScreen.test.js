import { fireEvent, screen } from '@testing-library/react-native';
import { createTestStores } from '../../../test/createTestStores';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { ROUTES } from '../../constants/routes';
import { DEFAULT_TOOLBAR } from '../../constants/toolbar';

const THREE_IDS = ['draw', 'rectangle', 'stairs'];
const EIGHT_IDS = [...THREE_IDS, 'lShape', 'product', 'undo', 'redo', 'grid'];

let stores;
const getToolbar = () => stores.settings.getState().toolbar;

async function openSettings(toolbar) {
  stores = await renderScreen(ROUTES.toolbarSettings, {
    settings: { toolbar },
  });
}

async function runRowAction(rowLabel, actionName) {
  fireEvent(screen.getByLabelText(rowLabel), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

test('an added tool goes to the end', async () => {
  await openSettings(THREE_IDS);
  await pressButton('Add a tool');
  await pressButton('Add Grid');
  expect(getToolbar()).toEqual([...THREE_IDS, 'grid']);
});

test('a full toolbar says so and takes no ninth tool', async () => {
  await openSettings(EIGHT_IDS);
  await pressButton('Add a tool');
  await pressButton('Add Photos');
  expect(screen.getByText('The toolbar is full')).toBeOnTheScreen();
  expect(getToolbar()).toEqual(EIGHT_IDS);
});

test('Undo restores a removed tool at its index', async () => {
  await openSettings(THREE_IDS);
  await runRowAction('Rectangle, 2 of 3', 'remove');
  expect(getToolbar()).toEqual(['draw', 'stairs']);
  await pressButton('Undo');
  expect(getToolbar()).toEqual(THREE_IDS);
});

test.each([
  ['moveUp', ['rectangle', 'draw', 'stairs']],
  ['moveDown', ['draw', 'stairs', 'rectangle']],
])(
  'the accessibility action %s reorders the tools',
  async (actionName, expected) => {
    await openSettings(THREE_IDS);
    await runRowAction('Rectangle, 2 of 3', actionName);
    expect(getToolbar()).toEqual(expected);
  },
);

test('an empty toolbar offers to choose tools', async () => {
  await openSettings([]);
  await pressButton('Choose tools');
  expect(screen.getByRole('button', { name: 'Add Draw' })).toBeOnTheScreen();
});

test('Reset brings back the default tools', async () => {
  await openSettings([]);
  await pressButton('Reset to default');
  expect(getToolbar()).toEqual(DEFAULT_TOOLBAR);
});

test('unknown and repeated ids are not counted', async () => {
  await openSettings(['draw', 'retired', 'draw']);
  expect(screen.getByText('1 of 8 tools')).toBeOnTheScreen();
});

test('another account on the phone keeps its own toolbar', async () => {
  await openSettings(THREE_IDS);
  const other = await createTestStores({
    services: stores.services,
    accountId: 'account-2',
  });
  expect(other.settings.getState().toolbar).toEqual(DEFAULT_TOOLBAR);
});
