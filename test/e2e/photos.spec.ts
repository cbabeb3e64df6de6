import { expect, test } from '@playwright/test';
import { addDroneWithPhoto, readDisplayedPhoto } from './photoSteps';
import { createPilotSteps } from './pilotSteps';

const JPEG_SIGNATURE = 'ffd8ff';

test('a drone and its photo, downscaled to 1600 px, survive a reload', async ({
  page,
}) => {
  const { openApp, expectText } = createPilotSteps(page);
  await openApp();
  await addDroneWithPhoto(page, 'Fiver');

  await page.reload();

  await expectText('6S');
  const { width, height, bytes } = await readDisplayedPhoto(page, 'Fiver');
  expect({ width, height }).toEqual({ width: 1600, height: 1200 });
  expect(bytes.toString('hex', 0, 3)).toBe(JPEG_SIGNATURE);
});
