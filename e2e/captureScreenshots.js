// Usage: npm run screenshots [-- feature...] [small | phone | tablet] [large-text] [keyboard]
import fs from 'node:fs';
import path from 'node:path';
import { applyFilters } from '../scripts/applyFilters';
import { runScript } from '../scripts/runScript';
import { focusTextInput, runWithKeyboard } from './support/keyboard';
import { VIEWPORTS, closeApps, closeBrowser, openApp } from './support/openApp';

const SCENARIO_DIRECTORY = path.join(__dirname, 'screenshots');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots');
// Longer than the sheet and list transitions.
const TRANSITION_TIMEOUT_MS = 500;
const OPTIONS = ['large-text', 'keyboard'];
const LARGE_FONT_SCALE = 1.3;

async function runScenario(feature, viewport, options) {
  const isLargeText = options.includes('large-text');
  let latestApp;
  async function saveScreenshot(app, name) {
    const outputPath = path.join(
      OUTPUT_DIRECTORY,
      isLargeText ? `${viewport}-large-text` : viewport,
      `${feature}-${name}.png`,
    );
    await app.page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    await app.page.screenshot({ path: outputPath });
    console.log(path.relative(process.cwd(), outputPath));
  }
  async function capture(app, name) {
    await saveScreenshot(app, name);
    if (options.includes('keyboard') && (await focusTextInput(app))) {
      await runWithKeyboard(app, () => saveScreenshot(app, `${name}-keyboard`));
    }
  }
  try {
    await require(path.join(SCENARIO_DIRECTORY, feature)).default({
      viewport,
      capture,
      async openApp(appOptions) {
        latestApp = await openApp({
          ...appOptions,
          viewport,
          pixelRatio: 2,
          fontScale: isLargeText ? LARGE_FONT_SCALE : 1,
        });
        return latestApp;
      },
    });
  } catch (error) {
    if (latestApp && !latestApp.page.isClosed()) {
      await saveScreenshot(latestApp, 'FAILED');
    }
    throw error;
  } finally {
    await closeApps();
  }
}

runScript(async () => {
  const filters = process.argv.slice(2);
  const [features, viewports] = applyFilters(filters, [
    fs.readdirSync(SCENARIO_DIRECTORY).map(name => path.parse(name).name),
    Object.keys(VIEWPORTS),
    OPTIONS,
  ]);
  for (const feature of features) {
    for (const viewport of viewports) {
      await runScenario(feature, viewport, filters).catch(error => {
        console.error(`Scenario ${feature} failed at ${viewport}:`, error);
        process.exitCode = 1;
      });
    }
  }
  await closeBrowser();
});
