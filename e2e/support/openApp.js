import { randomUUID } from 'node:crypto';
import { createTouchInput } from './createTouchInput';
import { startBrowser } from './startBrowser';
import { waitUntil } from './waitUntil';

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};
const ACTION_TIMEOUT_MS = 30000;
// Chromium logs every refused request, such as a wrong password, as an error.
const NETWORK_ERROR_PATTERN = /^Failed to load resource/;
// Playwright counts the editor's offscreen panels as visible.
const ON_SCREEN_SELECTOR =
  ':not([data-testid="editor-dock"] > [aria-hidden="true"] *)';

let browserPromise = null;
const openSessions = [];

function collectErrors(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !NETWORK_ERROR_PATTERN.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
  return errors;
}

function createDriver(page, touchInput) {
  const findVisible = locator =>
    locator
      .and(page.locator(ON_SCREEN_SELECTOR))
      .filter({ visible: true })
      .last();
  const getButton = name =>
    findVisible(page.getByRole('button', { name, exact: true }));
  const getText = text => findVisible(page.getByText(text, { exact: true }));
  // Arguments cross as JSON, which is much faster for large projects.
  const callPreview = async (methodName, ...methodArguments) =>
    JSON.parse(
      await page.evaluate(
        async ([name, json]) => {
          const preview = await window.previewReady;
          return JSON.stringify(
            (await preview[name](...JSON.parse(json))) ?? null,
          );
        },
        [methodName, JSON.stringify(methodArguments)],
      ),
    );
  return {
    ...touchInput,
    page,
    waitUntil,
    callPreview,
    getButton,
    getText,
    tapButton: name => getButton(name).tap(),
    tapText: text => getText(text).tap(),
    openProject: name => getText(name).tap(),
    callControl: (...controlArguments) =>
      callPreview('callControl', ...controlArguments),
    setOffline: isOffline => callPreview('setOffline', isOffline),
    pressBack: () => callPreview('pressBack'),
    readProjects: () => callPreview('readProjects'),
    restart: () => page.reload(),
  };
}

/**
 * Opens the app in a new browser profile, signed in to a new emulator account
 * that holds `projects`, `tags`, `catalogProducts` and `settings`. Returns
 * the driver.
 */
export async function openApp({
  viewport = 'phone',
  pixelRatio = 1,
  fontScale = 1,
  locale = 'en-US',
  isSignedIn = true,
  isPro = false,
  units = 'metric',
  settings = {},
  projects = [],
  tags = [],
  catalogProducts = null,
} = {}) {
  browserPromise ??= startBrowser();
  const { browser, origin } = await browserPromise;
  const context = await browser.newContext({
    viewport: VIEWPORTS[viewport],
    deviceScaleFactor: pixelRatio,
    locale,
    hasTouch: true,
    isMobile: true,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript(`window.previewFontScale = ${fontScale};`);
  const page = await context.newPage();
  const errors = collectErrors(page);
  openSessions.push({ context, errors });
  const cdpSession = await context.newCDPSession(page);
  const driver = createDriver(page, createTouchInput(page, cdpSession));

  await page.goto(`${origin}/phone.html`);
  if (errors.length > 0) {
    throw new Error(`The preview failed to start:\n${errors.join('\n')}`);
  }
  const login = {
    email: `${randomUUID().slice(0, 8)}@seamline.test`,
    password: randomUUID(),
  };
  if (isSignedIn) {
    await driver.callPreview('createAccount', {
      ...login,
      isPro,
      data: {
        projects,
        tags,
        catalogProducts,
        settings: { units, ...settings },
      },
    });
  }
  return { ...driver, cdpSession, errors, login };
}

/** Closes every open app, and throws if one of them logged an error. */
export async function closeApps() {
  const sessions = openSessions.splice(0);
  const errors = sessions.flatMap(session => session.errors);
  await Promise.all(sessions.map(({ context }) => context.close()));
  if (errors.length > 0) {
    throw new Error(
      `The page logged errors:\n${[...new Set(errors)].join('\n')}`,
    );
  }
}

export async function closeBrowser() {
  const startedBrowser = await browserPromise;
  browserPromise = null;
  await startedBrowser?.stop();
}
