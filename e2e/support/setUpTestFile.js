import { closeApps, closeBrowser } from './openApp';

expect.extend({
  /** Passes once the Playwright `locator` is visible, within the action timeout. */
  async toAppear(locator) {
    const error = await locator.waitFor().then(
      () => null,
      reason => reason,
    );
    return {
      pass: error === null,
      message: () => error?.message ?? `Expected ${locator} not to appear`,
    };
  },
});

afterEach(closeApps);
afterAll(closeBrowser);
