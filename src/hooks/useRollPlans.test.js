import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderComponent } from '../../test/renderApp';
import { createCarpetProject } from '../../test/rollPlanFixtures';
import { useRollPlans } from './useRollPlans';

const project = createCarpetProject({ Study: [3900, 3000] });

function RollPlanCount(options) {
  const rollPlans = useRollPlans(project, options);
  return <Text>Roll plans: {Object.keys(rollPlans).length}</Text>;
}

const renderCount = options =>
  renderComponent(<RollPlanCount {...options} />, { projects: [project] });

test.each([
  [true, 1],
  [false, 0],
])('isEnabled %s gives %i roll plans', async (isEnabled, expectedCount) => {
  await renderCount({ isEnabled });

  expect(screen.getByText(`Roll plans: ${expectedCount}`)).toBeOnTheScreen();
});

test('the searches run without isEnabled', async () => {
  const { rollPlans } = await renderCount({
    isEnabled: false,
    shouldCompareMethods: true,
  });

  expect(rollPlans.getState().resultsByProjectId[project.id]).toHaveProperty(
    'carpet',
  );
});
