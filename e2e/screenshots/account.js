import { createManyProjects } from '../../dev/samples/createManyProjects';
import { openAccountScreen } from '../support/accountSteps';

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

  await app.callControl('billing', 'lapsePlan');
  await app.restart();
  await openAccountScreen(app);
  await app.getText('Pro expired').waitFor();
  await capture(app, 'expired');

  await app.setOffline(true);
  await app.tapButton('Sign out');
  await capture(app, 'sign-out-offline');
}
