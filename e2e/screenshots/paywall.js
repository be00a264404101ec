import { createManyProjects } from '../../dev/samples/createManyProjects';
import { ROUTES } from '../../src/constants/routes';
import { openRoute } from '../support/openRoute';

export default async function capturePaywall({ openApp, capture }) {
  const app = await openApp({ projects: createManyProjects(2) });

  async function captureStore(behavior, expectedText, name) {
    await app.callControl('billing', 'setBehavior', behavior);
    await app.tapButton('New project');
    await app.getText(expectedText).waitFor();
    await capture(app, name);
    await app.tapButton('Close');
  }

  await captureStore('succeed', 'Yearly', 'plans');
  await captureStore('slow', 'Loading plans', 'loading');
  await captureStore('fail', "Can't load the plans", 'failed');
  await captureStore('noPlans', 'Plans are unavailable', 'unavailable');
  await app.setOffline(true);
  await captureStore('succeed', "You're offline", 'offline');
  await app.setOffline(false);

  await app.tapButton('New project');
  await app.tapText('Monthly');
  await app.tapButton('Restore');
  await app.page.getByText('No active subscription').waitFor();
  await capture(app, 'nothing-to-restore');
  await app.callControl('billing', 'setBehavior', 'fail');
  await app.tapButton('Subscribe');
  await app.page.getByText("your plan hasn't changed").waitFor();
  await capture(app, 'purchase-failed');

  const proApp = await openApp({ isPro: true });
  await proApp.tapButton('Settings');
  await proApp.getText('Pro').waitFor();
  await openRoute(proApp, ROUTES.paywall);
  await proApp.getText('You already have Pro').waitFor();
  await capture(proApp, 'already-pro');
}
