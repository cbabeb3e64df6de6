import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { buildDrone, buildFullDrone } from '../builders';
import { buildRates } from '../rateBuilders';
import { createPilotSteps } from './pilotSteps';
import { readPdfPages } from './readPdf';

const BACKUP = JSON.stringify({
  schemaVersion: 2,
  exportedAt: '2026-03-12T12:00:00.000Z',
  drones: [
    buildFullDrone(),
    buildDrone({
      name: 'Ridge <b>Runner</b>',
      software: { fcFirmware: 'INAV', fcVersion: '7.1.2' },
      rates: buildRates('Betaflight', 1.2, 0.6, 0.1),
    }),
  ],
  photos: [],
});

test('the shared PDF lists every drone with its firmware and rates table', async ({
  page,
}) => {
  const { openApp, mergeBackup, press } = createPilotSteps(page);
  await openApp();
  await mergeBackup(Buffer.from(BACKUP));
  await press('Report');
  // The preview's share sheet is a download.
  const download = page.waitForEvent('download', { timeout: 90_000 });

  await press('Generate');

  const pages = await readPdfPages(
    await readFile(await (await download).path()),
  );
  expect(pages).toEqual([
    expect.stringMatching(/Fiver.*Ridge <b>Runner<\/b>/),
    expect.stringMatching(
      /Fiver.*Betaflight 4\.5\.1.*Roll 160 850 0\.54 850 Pitch 150 760 0\.5 760 Yaw 180 600 0\.3 600/,
    ),
    expect.stringMatching(/Runner.*INAV 7\.1\.2.*Roll 1\.2 0\.6 0\.1 600/),
  ]);
  await expect(page.getByLabel('Page 1 of 3')).toBeVisible();
});
