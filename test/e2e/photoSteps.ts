import { expect, type Page } from '@playwright/test';
import { createTourContext } from '../tours/tour';
import { createPilotSteps } from './pilotSteps';

/** Encodes a gradient of 4000 × 3000 pixels, the size of a 12 MP photo. */
async function encodeJpeg(page: Page): Promise<Buffer> {
  const dataUri = await page.evaluate(() => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: 4000, height: 3000 });
    const context = canvas.getContext('2d');
    const gradient = context.createLinearGradient(0, 0, 4000, 3000);
    gradient.addColorStop(0, 'orange');
    gradient.addColorStop(1, 'navy');
    context.fillStyle = gradient;
    context.fillRect(0, 0, 4000, 3000);
    return canvas.toDataURL('image/jpeg');
  });
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

function getPhoto(page: Page, label: string) {
  return page.getByRole('img', { name: label }).last();
}

/** Adds a 6S drone with a 12 MP photo, and ends in the fleet list. */
export async function addDroneWithPhoto(page: Page, name: string) {
  const { press, typeText, selectOption } = createPilotSteps(page);
  const { chooseFile } = createTourContext(page, 1, async () => {});
  await press('Add drone');
  await typeText('Name', name);
  await selectOption('Class', 'Freestyle');
  await chooseFile('Choose from library', await encodeJpeg(page));
  await expect(getPhoto(page, 'Photo preview')).toBeVisible();
  await press('Power', 'tab');
  await typeText('Cell count', '6');
  await press('Save');
  await press('Back');
}

/** Decodes the photo that the app displays, and returns its size and its file. */
export async function readDisplayedPhoto(page: Page, droneName: string) {
  const photo = await getPhoto(page, `Photo of ${droneName}`).evaluate(
    async (image: HTMLImageElement) => {
      await image.decode();
      const response = await fetch(image.src);
      return {
        width: image.naturalWidth,
        height: image.naturalHeight,
        bytes: [...new Uint8Array(await response.arrayBuffer())],
      };
    },
  );
  return { ...photo, bytes: Buffer.from(photo.bytes) };
}
