import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import Inert from './Inert';
import Touchable from './Touchable';

/** Renders `children` with each of `inertStates` in turn. */
function renderInert(children, inertStates) {
  const [firstElement, ...laterElements] = inertStates.map(isInert => (
    <Inert isInert={isInert}>{children}</Inert>
  ));
  render(firstElement);
  laterElements.forEach(element => screen.rerender(element));
}

test.each([
  ['press', 'onPress'],
  ['longPress', 'onLongPress'],
])('an inert Touchable ignores a %s', (eventName, propName) => {
  const handler = jest.fn();
  renderInert(<Touchable {...{ [propName]: handler }} />, [false, true]);

  fireEvent(screen.getByRole('button'), eventName);

  expect(handler).not.toHaveBeenCalled();
});

test('a Touchable that is no longer inert takes a press', () => {
  const onPress = jest.fn();
  renderInert(<Touchable onPress={onPress} />, [true, false]);

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalled();
});

test('a change of isInert renders no Touchable', () => {
  const onRender = jest.fn();

  renderInert(
    <Profiler id="touchable" onRender={onRender}>
      <Touchable />
    </Profiler>,
    [false, true],
  );

  expect(onRender).toHaveBeenCalledTimes(1);
});
