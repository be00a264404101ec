import { render } from '@testing-library/react-native';
import { memoIgnoringHandlers } from './memoIgnoringHandlers';

/** Renders a memoized component with each props object, and returns the props that it received. */
function listReceivedProps(firstProps, secondProps) {
  const Component = jest.fn(() => null);
  const Memoized = memoIgnoringHandlers(Component);
  render(<Memoized {...firstProps} />).rerender(<Memoized {...secondProps} />);
  return Component.mock.calls.map(([props]) => props);
}

test('a new handler causes no render', () => {
  expect(
    listReceivedProps({ onPress: jest.fn() }, { onPress: jest.fn() }),
  ).toHaveLength(1);
});

test('the first handler forwards to the latest one', () => {
  const [props] = listReceivedProps(
    { onChange: text => `first ${text}` },
    { onChange: text => `latest ${text}` },
  );

  expect(props.onChange('call')).toBe('latest call');
});

test('a function that is not a handler causes a render', () => {
  expect(
    listReceivedProps({ renderItem: jest.fn() }, { renderItem: jest.fn() }),
  ).toHaveLength(2);
});

test('a handler that is removed reaches the component as undefined', () => {
  const [, props] = listReceivedProps(
    { onPress: jest.fn() },
    { onPress: undefined },
  );

  expect(props).toEqual({ onPress: undefined });
});
