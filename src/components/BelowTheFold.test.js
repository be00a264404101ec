import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { advanceTime } from '../../test/renderApp';
import BelowTheFold from './BelowTheFold';

const element = (
  <BelowTheFold>
    <Text>Totals</Text>
  </BelowTheFold>
);

test('the first render leaves out the children', () => {
  render(element);

  expect(screen.queryByText('Totals')).toBeNull();
});

test('the children mount when the app is idle', async () => {
  render(element);

  await advanceTime();

  expect(screen.getByText('Totals')).toBeOnTheScreen();
});
