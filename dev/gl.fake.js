import { useEffect } from 'react';

/** A canvas for Jest that draws nothing and leaves its children unmounted. */
export function createFakeGl() {
  let behavior = 'succeed';

  function FakeGlCanvas({ onCreated }) {
    useEffect(() => {
      if (behavior === 'succeed') {
        onCreated();
      }
    }, [onCreated]);
    if (behavior === 'fail') {
      throw new Error('Injected failure: no GL context');
    }
    return null;
  }

  return {
    loadCanvas: () => FakeGlCanvas,
    controls: {
      /** One of 'succeed', 'fail' and 'hang'. */
      setBehavior(nextBehavior) {
        behavior = nextBehavior;
      },
    },
  };
}
