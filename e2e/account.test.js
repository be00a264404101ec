import { createManyProjects } from '../dev/samples/createManyProjects';
import { createSampleHome } from '../dev/samples/createSampleHome';
import { openAccountScreen, submitLogin } from './support/accountSteps';
import { openApp } from './support/openApp';

const openHomeWithProject = () =>
  openApp({ projects: [createSampleHome({ name: 'Upstairs' })] });

async function signOut(app) {
  await openAccountScreen(app);
  await app.tapButton('Sign out');
  await app.getText('Sign out?').waitFor();
  await app.tapButton('Sign out');
  await app.getButton('Forgot password?').waitFor();
}

test('a third project opens the Paywall, and a purchase then creates it', async () => {
  const app = await openApp({ projects: createManyProjects(2) });
  await app.tapButton('New project');
  await app.tapButton('Subscribe');
  await app.page.getByLabel('Project name').fill('Third project');
  await app.tapButton('Create project');
  await app.waitUntil(async () => (await app.readProjects()).length === 3);
  expect((await app.readProjects())[0].name).toBe('Third project');
});

test('a lapsed plan keeps its projects and brings the limit back', async () => {
  const app = await openApp({ isPro: true, projects: createManyProjects(3) });
  await app.callControl('billing', 'lapsePlan');
  await openAccountScreen(app);
  await app.getText('Pro expired').waitFor();
  await app.restart();
  await app.tapButton('New project');
  await app.getButton('Subscribe').waitFor();
  expect(await app.readProjects()).toHaveLength(3);
});

test("a second account on the phone sees none of the first one's projects", async () => {
  const app = await openHomeWithProject();
  await signOut(app);
  await app.tapText('Sign up');
  const login = { ...app.login, email: `second-${app.login.email}` };
  await submitLogin(app, login, 'Create account');
  await app.getButton('New project').waitFor();
  expect(await app.page.getByText('Upstairs').count()).toBe(0);
});

test('projects come back after signing in again', async () => {
  const app = await openHomeWithProject();
  await signOut(app);
  await submitLogin(app, app.login, 'Sign in');
  await expect(app.getText('Upstairs')).toAppear();
});

test('settings follow the account to a new phone', async () => {
  const oldPhone = await openApp({ settings: { defaultWastePct: 17 } });
  const newPhone = await openApp({ isSignedIn: false });
  await submitLogin(newPhone, oldPhone.login, 'Sign in');
  await newPhone.tapButton('Settings');
  await expect(newPhone.getText('17%')).toAppear();
});

test('a deleted account can no longer sign in', async () => {
  const app = await openHomeWithProject();
  await openAccountScreen(app);
  await app.tapButton('Delete account');
  await app.page
    .getByLabel('Password', { exact: true })
    .fill(app.login.password);
  await app.tapButton('Delete account');
  await app.getText('Your account has been deleted.').waitFor();
  await submitLogin(app, app.login, 'Sign in');
  await expect(app.getText('Wrong e-mail or password.')).toAppear();
});
