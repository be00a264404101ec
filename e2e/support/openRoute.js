/**
 * Navigates through the `navigation` prop of the visible screen, to capture a
 * guard state that no control leads to. Browser tests use taps instead.
 */
export async function openRoute(app, routeName, params) {
  const heading = app.page.getByRole('heading').last();
  await heading.evaluate(
    (element, route) => {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      let fiber = element[fiberKey];
      while (!fiber.memoizedProps?.navigation) {
        fiber = fiber.return;
      }
      fiber.memoizedProps.navigation.navigate(...route);
    },
    [routeName, params],
  );
}
