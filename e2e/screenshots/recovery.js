import { openAccountScreen } from '../support/accountSteps';

export default async function captureRecovery({ openApp, capture }) {
  const app = await openApp();
  await openAccountScreen(app);
  await app.page.evaluate(async () => {
    const { network } = (await window.previewReady).services;
    network.isOnline = () => {
      throw new Error('Injected render failure.');
    };
  });
  await app.tapButton('Sign out');
  await app.getButton('Reopen Seamline').waitFor();
  await capture(app, 'error');
  // React logs the injected error, which would fail the run.
  app.errors.length = 0;
}
