import { fireEvent, render, screen } from '@testing-library/react-native';
import AppText from './AppText';
import ErrorBoundary from './ErrorBoundary';

const renderError = new Error('Injected render failure.');
const reportError = jest.fn();
let isFailing;

function Content() {
  if (isFailing) {
    throw renderError;
  }
  return <AppText>Content</AppText>;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  isFailing = true;
  render(
    <ErrorBoundary onError={reportError}>
      <Content />
    </ErrorBoundary>,
  );
});

test('reports a render error', () => {
  expect(reportError).toHaveBeenCalledWith(renderError);
});

test('mounts its content again from the recovery screen', () => {
  isFailing = false;
  fireEvent.press(screen.getByRole('button', { name: 'Reopen Seamline' }));
  expect(screen.getByText('Content')).toBeVisible();
});
