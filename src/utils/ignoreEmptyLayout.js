/** Returns an `onLayout` handler that skips the empty layout of a hidden view. */
export function ignoreEmptyLayout(handleLayout) {
  return ({ nativeEvent: { layout } }) =>
    layout.height > 0 && handleLayout(layout);
}
