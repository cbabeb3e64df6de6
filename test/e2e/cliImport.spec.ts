import { expect, test } from '@playwright/test';
import { buildDiff } from '../sampleDiff';
import { createPilotSteps } from './pilotSteps';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a pasted diff becomes a drone with its firmware, rates and snapshot', async ({
  page,
}) => {
  const { openApp, press, selectOption, expectText } = createPilotSteps(page);
  const diff = buildDiff('set expresslrs_uid = 11,22,33,44,55,66');
  await openApp();
  await page.evaluate(text => navigator.clipboard.writeText(text), diff);

  await test.step('review the diff and save the drone', async () => {
    await press('Add drone');
    await press('Import from CLI');
    await press('Paste from clipboard');
    await expect(page.getByRole('radio', { name: /Rip/ })).toBeChecked();
    await press(/^Apply/);
    await selectOption('Class', 'Freestyle');
    await press('Save');
  });

  await test.step('the Software tab shows it after a restart', async () => {
    await expectText('Packs flown');
    await page.reload();
    await press(/^Bando/);
    await press('Software', 'tab');
    await expectText('Betaflight 4.5.2');
    await expectText('MATEKF405TE');
    await expect(
      page.getByLabel('Roll: Centre sensitivity 200, Max rate 900'),
    ).toBeVisible();
  });

  await test.step('the snapshot restores the whole text', async () => {
    await page.evaluate(() => navigator.clipboard.writeText(''));
    await press('Snapshots');
    await press(/^Tune of/);
    await press('Copy to restore');
    await expectText('Copied the whole text');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      diff,
    );
  });
});
