import { expect, test } from '@playwright/test';
import { createTourContext } from '../tours/tour';
import { addDroneWithPhoto, readDisplayedPhoto } from './photoSteps';
import { createPilotSteps } from './pilotSteps';

/** Without the two values that differ between exports of one fleet. */
function parseBackup(file: Buffer) {
  return JSON.parse(file.toString(), (key, value) =>
    ['exportedAt', 'photoUri'].includes(key) ? undefined : value,
  );
}

test('a backup moves the whole fleet and its photo to a new phone', async ({
  page,
  browser,
}) => {
  const oldPhone = createPilotSteps(page);
  await oldPhone.openApp({ loadsSample: true });
  await addDroneWithPhoto(page, 'Größe 🚁');
  const expectedPhoto = await readDisplayedPhoto(page, 'Größe 🚁');
  const backup = await oldPhone.exportBackup();

  const newPage = await browser.newPage();
  const newPhone = createPilotSteps(newPage);
  const { chooseFile } = createTourContext(newPage, 1, async () => {});
  await newPhone.openApp();
  await chooseFile('Import backup', backup);
  await newPhone.press('Replace all', 'radio');
  await newPhone.press('Replace all');
  await newPage
    .getByRole('alertdialog')
    .getByText('Replace all', { exact: true })
    .click();
  await newPhone.expectText(/^Restored \d+ drones$/);
  await newPage.reload();

  await newPage.getByRole('searchbox').fill('grosse');
  expect(await readDisplayedPhoto(newPage, 'Größe 🚁')).toEqual(expectedPhoto);
  expect(parseBackup(await newPhone.exportBackup())).toEqual(
    parseBackup(backup),
  );
});
