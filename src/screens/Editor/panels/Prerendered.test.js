import { fireEvent, render, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../../test/renderApp';
import Button from '../../../components/Button';
import Prerendered from './Prerendered';

const createPanel = ({ isVisible, label = 'Delete', onPress }) => (
  <Prerendered isVisible={isVisible}>
    <Button label={label} onPress={onPress} />
  </Prerendered>
);
const queryMountedText = text =>
  screen.queryByText(text, { includeHiddenElements: true });

test('visible children mount in the first render', () => {
  render(createPanel({ isVisible: true }));

  expect(screen.getByText('Delete')).toBeVisible();
});

test('hidden children are left out of the first render', () => {
  render(createPanel({ isVisible: false }));

  expect(queryMountedText('Delete')).toBeNull();
});

test('hidden children mount when the app is idle', async () => {
  render(createPanel({ isVisible: false }));

  await advanceTime();

  expect(queryMountedText('Delete')).not.toBeVisible();
});

test('hidden children that arrive later wait for the next idle period', async () => {
  render(<Prerendered isVisible={false} />);
  await advanceTime();

  screen.rerender(createPanel({ isVisible: false }));

  expect(queryMountedText('Delete')).toBeNull();
});

test('hidden children keep their last props', () => {
  render(createPanel({ isVisible: true }));

  screen.rerender(createPanel({ isVisible: false, label: 'Edit' }));

  expect(queryMountedText('Delete')).not.toBeNull();
});

test('children that are shown again get the current props', () => {
  render(createPanel({ isVisible: true }));
  screen.rerender(createPanel({ isVisible: false }));

  screen.rerender(createPanel({ isVisible: true, label: 'Edit' }));

  expect(screen.getByText('Edit')).toBeVisible();
});

test('hidden children ignore a queued press', () => {
  const onPress = jest.fn();
  render(createPanel({ isVisible: true, onPress }));
  const button = screen.getByRole('button');
  screen.rerender(createPanel({ isVisible: false, onPress }));

  fireEvent.press(button);

  expect(onPress).not.toHaveBeenCalled();
});
