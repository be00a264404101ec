export async function openAccountScreen(app) {
  await app.tapButton('Settings');
  await app.page.getByRole('button', { name: /^Account/ }).tap();
}

export async function submitLogin(app, { email, password }, buttonLabel) {
  await app.page.getByLabel('E-mail', { exact: true }).fill(email);
  await app.page.getByLabel('Password', { exact: true }).fill(password);
  await app.tapButton(buttonLabel);
}
