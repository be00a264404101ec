import { memo, useLayoutEffect, useRef, useState } from 'react';

const HANDLER_NAME_PATTERN = /^on[A-Z]/;

/**
 * Like `memo`, but a new `on…` function does not render `Component` again: it
 * receives a stable function that calls the latest one.
 */
export function memoIgnoringHandlers(Component) {
  const MemoizedComponent = memo(Component);

  return function WithStableHandlers(props) {
    const propsRef = useRef(props);
    const [handlersByName] = useState({});
    useLayoutEffect(() => {
      propsRef.current = props;
    });

    const stableProps = { ...props };
    for (const name of Object.keys(props)) {
      if (props[name] && HANDLER_NAME_PATTERN.test(name)) {
        handlersByName[name] ??= (...args) => propsRef.current[name]?.(...args);
        stableProps[name] = handlersByName[name];
      }
    }
    return <MemoizedComponent {...stableProps} />;
  };
}
