import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { TOURS } from '../tours';
import {
  COLOR_SCHEMES,
  createTourContext,
  waitUntilStable,
} from '../tours/tour';

const SERIOUS_IMPACTS = ['serious', 'critical'];

for (const [tourName, runTour] of TOURS) {
  test(`the ${tourName} screens have no serious accessibility violation`, async ({
    page,
  }) => {
    test.slow();
    await runTour(
      createTourContext(page, 1, async stateName => {
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await waitUntilStable(page);
          // Legacy mode scans within the page, which has no frames, and is much faster.
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .options({ resultTypes: ['violations'] })
            .analyze();
          const findings = violations
            .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
            .map(
              ({ id, nodes }) =>
                `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
            );
          expect.soft(findings, `${stateName}, ${colorScheme}`).toEqual([]);
        }
      }),
    );
  });
}
