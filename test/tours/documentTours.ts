import { readFileSync } from 'node:fs';
import { PRINT_PDF_PATH } from '../../dev/pdf/printRequest';
import type { Tour } from './tour';

const tourReport: Tour = async ({ page, openApp, press, capture }) => {
  await openApp({ loadsSample: true });
  await press('Report');
  await capture('options', 'Optional sections');
  const heldRequest = new Promise(resolve =>
    page.route(`**${PRINT_PDF_PATH}`, resolve, { times: 1 }),
  );
  await press('Generate');
  await capture('busy', 'Making the PDF');
  await (await heldRequest).abort();
  await capture('failure', 'Could not make the PDF');
  await press('Retry');
  await page.locator('canvas').first().waitFor({ timeout: 60_000 });
  await capture('preview', /\d+ pages/);
};

const tourBackup: Tour = async ({ openApp, press, chooseFile, capture }) => {
  await openApp({ loadsSample: true });
  await press('Settings');
  await capture('settings', 'No backup saved yet');
  await chooseFile('Import backup', 'Shopping list');
  await capture('invalid-file', 'This file is not a valid fleet backup');
  await chooseFile(
    'Choose another file',
    '{"schemaVersion":99,"drones":[],"photos":[]}',
  );
  await capture('newer-version', 'Backup made by a newer version');
  await chooseFile(
    'Choose another file',
    readFileSync('test/fixtures/backup-v1.json'),
  );
  await capture('summary', 'Schema version 1');
  await press('Replace all', 'radio');
  await press('Replace all');
  await capture('replace-confirmation', 'Replace all?');
  await press('Replace all');
  await capture('restored', 'Restored 3 drones');
  await press('Batteries');
  await capture('no-packs', 'No packs yet');
  await press('Back');
  await press('Settings');
  await press('Export backup');
  await capture('exported', 'Backup saved');
};

export const DOCUMENT_TOURS = { report: tourReport, backup: tourBackup };
