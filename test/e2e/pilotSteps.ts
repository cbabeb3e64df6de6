import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createTourContext } from '../tours/tour';

/** The steps of the tours, with those that a pilot's longer journeys repeat. */
export function createPilotSteps(page: Page) {
  const { openApp, press, typeText, chooseFile } = createTourContext(
    page,
    1,
    async () => {},
  );

  async function selectOption(pickerLabel: string, optionLabel: string) {
    await page
      .getByRole('combobox', { name: pickerLabel })
      .selectOption({ label: optionLabel });
  }

  /** Covered screens stay in the document, so this matches visible text only. */
  async function expectText(text: string | RegExp) {
    await expect(
      page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    ).toBeVisible();
  }

  return {
    openApp,
    press,
    typeText,
    selectOption,
    expectText,

    /** Adds a Ready 6S drone, and ends in its Drone detail. */
    async addDrone(name: string) {
      await press('Add drone');
      await typeText('Name', name);
      await selectOption('Class', 'Freestyle');
      await selectOption('Status', 'Ready');
      await press('Power', 'tab');
      await typeText('Cell count', '6');
      await selectOption('Connector', 'XT60');
      await typeText('Preferred pack count', '4');
      await press('Save');
    },

    async exportBackup(): Promise<Buffer> {
      await press('Settings');
      const download = page.waitForEvent('download');
      await press('Export backup');
      return readFile(await (await download).path());
    },

    async mergeBackup(backup: Buffer) {
      await press('Settings');
      await chooseFile('Import backup', backup);
      await expectText(/Schema version/);
      await page.getByRole('button', { name: /^Merge/ }).click();
      await expectText('Backup merged');
    },
  };
}
