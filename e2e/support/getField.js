export const getField = (app, name) =>
  app.page.getByRole('textbox', { name, exact: true }).last();
