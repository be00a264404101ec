import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import Deferred from './Deferred';

function Part({ name, text, onCommit }) {
  useLayoutEffect(() => {
    onCommit(`${name} ${text}`);
  }, [name, onCommit, text]);
  return null;
}

/** Updates a Deferred part and the part after it, and returns the order of their commits. */
function listUpdates({ isEnabled }) {
  const onCommit = jest.fn();
  const createParts = text => (
    <>
      <Deferred isEnabled={isEnabled}>
        <Part name="inner" text={text} onCommit={onCommit} />
      </Deferred>
      <Part name="outer" text={text} onCommit={onCommit} />
    </>
  );
  const { rerender } = render(createParts('old'));
  onCommit.mockClear();
  rerender(createParts('new'));
  return onCommit.mock.calls.flat();
}

test('the children update after the rest of the screen', () => {
  expect(listUpdates({ isEnabled: true })).toEqual(['outer new', 'inner new']);
});

test('without isEnabled the children update with the screen', () => {
  expect(listUpdates({ isEnabled: false })).toEqual(['inner new', 'outer new']);
});
