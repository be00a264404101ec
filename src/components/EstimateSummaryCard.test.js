import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../test/renderApp';
import { createCarpetProject } from '../../test/rollPlanFixtures';
import EstimateSummaryCard from './EstimateSummaryCard';

function renderCard(sizesByName) {
  const project = createCarpetProject(sizesByName);
  return renderComponent(<EstimateSummaryCard project={project} />, {
    projects: [project],
    settings: { units: 'metric' },
  });
}

test('the card shows no figure until the app is idle', async () => {
  jest.spyOn(global, 'requestIdleCallback').mockReturnValueOnce(0);

  await renderCard({ Study: [4000, 3000] });

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Estimate, Adding up…',
  );
});

test('the card shows the order once the app is idle', async () => {
  await renderCard({ Study: [4000, 3000] });

  expect(screen.getByRole('button')).toHaveAccessibleName(/carpet/i);
});

test('an empty plan has no card', async () => {
  await renderCard({});

  expect(screen.queryByRole('button')).toBeNull();
});
