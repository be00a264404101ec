import { submitLogin } from '../support/accountSteps';

async function captureUnconfirmedDeletion({ openApp, capture }) {
  const app = await openApp({ isSignedIn: false });
  await app.page.evaluate(
    async accounts => {
      const { services } = await window.previewReady;
      await services.keyValueStore.setMany({
        'session/pendingDeletions': accounts,
      });
    },
    JSON.stringify([{ id: 'deleted', email: app.login.email }]),
  );
  await app.restart();
  await app.getButton('Remove projects').waitFor();
  await capture(app, 'unconfirmed-deletion');
}

export default async function captureSignIn({ openApp, capture }) {
  const app = await openApp({ isSignedIn: false });
  await app.getButton('Sign in').waitFor();
  await capture(app, 'empty');

  await submitLogin(app, app.login, 'Sign in');
  await app.getText('Wrong e-mail or password.').waitFor();
  await capture(app, 'refused');

  await app.tapButton('Forgot password?');
  await capture(app, 'reset');
  await app.tapButton('Send reset link');
  await app.getText('Check your e-mail').waitFor();
  await capture(app, 'reset-sent');
  await app.tapButton('Back to sign in');

  await app.tapText('Sign up');
  await submitLogin(app, { email: 'owner', password: '123' }, 'Create account');
  await capture(app, 'sign-up-invalid');

  await app.setOffline(true);
  await app.page.getByLabel('E-mail', { exact: true }).fill(app.login.email);
  await app.page.getByLabel('Password', { exact: true }).fill('long enough');
  await capture(app, 'sign-up-offline');
  await app.tapButton('Create account');
  await app.page.getByText("Can't reach the server").waitFor();
  await capture(app, 'unreachable');

  await captureUnconfirmedDeletion({ openApp, capture });
}
