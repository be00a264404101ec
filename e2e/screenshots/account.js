import { createManyProjects } from '../../dev/samples/createManyProjects';
import { openAccountScreen } from '../support/accountSteps';

// Two days after the yearly plan ends.
const GRACE_OFFSET_MS = 367 * 24 * 60 * 60 * 1000;

export default async function captureAccount({ openApp, capture }) {
  const app = await openApp({ projects: createManyProjects(5) });
  await openAccountScreen(app);
  await capture(app, 'free');

  await app.callControl('billing', 'grantPro');
  await app.restart();
  await openAccountScreen(app);
  await app.getText('Active').waitFor();
  await capture(app, 'pro');

  await app.tapButton('Delete account');
  await capture(app, 'delete');
  await app.tapButton('Cancel');

  await app.setOffline(true);
  await app.page.clock.setSystemTime(Date.now() + GRACE_OFFSET_MS);
  await app.restart();
  await openAccountScreen(app);
  await app.getText('Connect to renew').waitFor();
  await capture(app, 'grace');
  await app.page.clock.setSystemTime(Date.now());
  await app.setOffline(false);

  await app.callControl('billing', 'lapsePlan');
  await app.restart();
  await openAccountScreen(app);
  await app.getText('Pro expired').waitFor();
  await capture(app, 'expired');

  await app.setOffline(true);
  await app.tapButton('Sign out');
  await capture(app, 'sign-out-offline');
}
