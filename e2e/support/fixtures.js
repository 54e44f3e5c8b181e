import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import path from 'node:path';

import { ApiClient } from './ApiClient';
import { AppDriver } from './AppDriver';
import { createTranslator } from '../../mobile/src/i18n/translations';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Chromium logs every refused request, and a browser has no native animation driver.
const BROWSER_ONLY_MESSAGE =
  /Failed to load resource|WebSocket connection to|`useNativeDriver` is not supported/;

async function findAccessibilityViolations(page) {
  const hasDialog = (await page.getByRole('dialog').count()) > 0;
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include(hasDialog ? '[role=dialog]' : '#root')
    // These concern a keyboard's tab order in a browser, which the phone app does not have.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

/** Returns an array to which each later console error and warning of `page` is appended. */
function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !BROWSER_ONLY_MESSAGE.test(message.text())) problems.push(message.text());
  });
  return problems;
}

export const test = baseTest.extend({
  api: ({ request }, provide) => provide(new ApiClient(request)),

  /** Fails the test on any console error or warning. */
  app: async ({ page }, provide) => {
    const problems = collectConsoleProblems(page);
    await provide(new AppDriver(page));
    expect(problems).toEqual([]);
  },

  /** Like `app`, on a second device. */
  otherApp: async ({ browser }, provide) => {
    const page = await browser.newPage();
    const problems = collectConsoleProblems(page);
    await provide(new AppDriver(page));
    await page.close();
    expect(problems).toEqual([]);
  },

  /** The app's translations in the project's locale. */
  t: ({ locale }, provide) => provide(createTranslator(locale.split('-')[0]).t),

  /** Saves screenshots/<project>/<name>.png once nothing is loading, and scans it with axe. */
  captureScreen: ({ page, t }, provide, { project }) =>
    provide(async (name, { isLoading = false } = {}) => {
      await expect(page.getByRole('button').first()).toBeVisible();
      const loadingIndicators = page.getByRole('progressbar', {
        name: t('common.loading'),
        exact: true,
      });
      await expect(loadingIndicators.first()).toBeVisible({ visible: isLoading });
      const violations = await findAccessibilityViolations(page);
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`) });
      expect.soft(violations, name).toEqual([]);
    }),
});

export { expect };
