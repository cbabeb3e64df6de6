import { expect, test, type Page } from '@playwright/test';
import { TOURS } from '../tours';
import {
  COLOR_SCHEMES,
  createTourContext,
  waitUntilStable,
} from '../tours/tour';

const DEVICES = [
  { name: '320', width: 320, height: 640, fontScale: 1 },
  { name: '390', width: 390, height: 844, fontScale: 1 },
  { name: '430', width: 430, height: 932, fontScale: 1 },
  { name: 'large-text', width: 360, height: 800, fontScale: 2 },
];
const MAX_HEIGHT_FACTOR = 3;

/** Returns how much of the screen is scrolled out of view. A sheet or a dialog keeps the real height. */
function measureHiddenHeight(page: Page) {
  return page.evaluate(() => {
    if (document.querySelector('[aria-modal]')) {
      return 0;
    }
    const scrollers = [...document.querySelectorAll('#app div')].filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(
      0,
      ...scrollers.map(element => element.scrollHeight - element.clientHeight),
    );
  });
}

/** Lists text that reaches past the side of the screen, outside the tabs, which scroll sideways. */
function listOverflowingText(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')]
      .filter(
        element =>
          element.checkVisibility({ visibilityProperty: true }) &&
          !element.closest('[role="tablist"]'),
      )
      .filter(element => element.getBoundingClientRect().right > innerWidth)
      .map(element => element.textContent),
  );
}

for (const { name, width, height, fontScale } of DEVICES) {
  for (const [tourName, runTour] of TOURS) {
    test(`${tourName} at ${name}`, async ({ page }) => {
      test.slow();
      await page.setViewportSize({ width, height });
      await runTour(
        createTourContext(page, fontScale, async stateName => {
          const fullHeight = Math.min(
            height + (await measureHiddenHeight(page)),
            height * MAX_HEIGHT_FACTOR,
          );
          await page.setViewportSize({ width, height: fullHeight });
          for (const colorScheme of COLOR_SCHEMES) {
            await page.emulateMedia({ colorScheme });
            await waitUntilStable(page);
            await page.screenshot({
              path: `screenshots/${name}/${colorScheme}/${tourName}-${stateName}.png`,
            });
          }
          expect.soft(await listOverflowingText(page), stateName).toEqual([]);
          await page.setViewportSize({ width, height });
        }),
      );
    });
  }
}
