import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createLargeProject } from '../../../dev/samples/createLargeProject';
import { createSampleHome } from '../../../dev/samples/createSampleHome';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/userActions';
import { ROUTES } from '../../constants/routes';
import { CONTEXT_TIMEOUT_MS } from './useCanvasStatus';

const LAYOUT = { nativeEvent: { layout: { width: 390, height: 560 } } };

async function layOutViewport() {
  fireEvent(screen.getByText('Building the model'), 'layout', LAYOUT);
  await advanceTime();
}

async function renderView({
  project = createSampleHome(),
  glBehavior = 'succeed',
} = {}) {
  const services = createFakeServices();
  services.gl.controls.setBehavior(glBehavior);
  await renderScreen(ROUTES.view3d, {
    services,
    projects: [project],
    params: { projectId: project.id },
  });
  if (project.plan.rooms.length > 0) {
    await layOutViewport();
  }
  return services;
}

it('asks for a room when the plan has none', async () => {
  await renderView({ project: createLargeProject(0) });
  expect(screen.getByText('No rooms yet')).toBeOnTheScreen();
});

it('disables Add to report until the model shows', async () => {
  await renderView({ glBehavior: 'hang' });
  expect(screen.getByRole('button', { name: 'Add to report' })).toBeDisabled();
});

it('explains a GL context that throws', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderView({ glBehavior: 'fail' });
  errorLog.mockRestore();
  expect(screen.getByText('3D could not start')).toBeOnTheScreen();
});

it('offers another try when the GL context never arrives', async () => {
  const services = await renderView({ glBehavior: 'hang' });
  await advanceTime(CONTEXT_TIMEOUT_MS);
  services.gl.controls.setBehavior('succeed');
  await pressButton('Try again');
  await layOutViewport();
  expect(screen.getByLabelText('3D model')).toBeOnTheScreen();
});

it('names the underlayers that it reveals', async () => {
  await renderView();
  fireEvent.press(screen.getByRole('switch', { name: 'Underlying product' }));
  expect(
    screen.getAllByText(/^(Carpet pad|Backer board|Foam underlay)$/),
  ).toHaveLength(3);
});

it('says how to add wall tile when there is none to switch', async () => {
  await renderView({ project: createLargeProject(1) });
  await pressControl('switch', 'Wall tiles');
  expect(screen.getByText(/No wall tile here yet/)).toBeOnTheScreen();
});

describe('a switch on a large model', () => {
  beforeEach(async () => {
    await renderView({ project: createLargeProject(30) });
    await advanceTime();
    fireEvent.press(screen.getByRole('switch', { name: 'Underlying product' }));
  });

  it('shows an indicator at once', () => {
    expect(screen.getByLabelText('Updating the model')).toBeOnTheScreen();
  });

  it('hides the indicator after the rebuild', async () => {
    await advanceTime();
    await advanceTime();
    expect(screen.queryByLabelText('Updating the model')).toBeNull();
  });
});
