import type { Page } from '@playwright/test';
import { openSampleDrone, type Tour } from './tour';

/** Edits the bytes of the preview's stored database. Both texts must have the same length. */
function replaceInDatabase(page: Page, text: string, replacement: string) {
  return page.evaluate(
    async ([from, to]) => {
      const awaitRequest = request =>
        new Promise(
          resolve => (request.onsuccess = () => resolve(request.result)),
        );
      const database = await awaitRequest(indexedDB.open('keyval-store'));
      const store = database
        .transaction('keyval', 'readwrite')
        .objectStore('keyval');
      const bytes = await awaitRequest(store.get('database'));
      const content = Array.from(bytes, byte => String.fromCharCode(byte)).join(
        '',
      );
      const editedBytes = Uint8Array.from(
        content.replaceAll(from, to),
        character => character.charCodeAt(0),
      );
      await awaitRequest(store.put(editedBytes, 'database'));
      database.close();
    },
    [text, replacement],
  );
}

const tourStartup: Tour = async context => {
  const { page, openApp, press, typeText, capture } = context;
  await openApp();
  await capture('empty-fleet', 'No drones yet');
  await press('Report');
  await capture('empty-report', 'Nothing to report');

  await press('Back');
  await press('Add drone');
  await typeText('Name', 'Fiver');
  await page.waitForFunction(() => localStorage.getItem('droneDraft'));
  await page.reload();
  await capture('draft-recovery', 'Continue where you left off?');
  await press('Discard');

  await openApp({ loadsSample: true });
  await page.getByText('ready to fly').waitFor();
  await replaceInDatabase(page, '"Actual"', '"Broken"');
  await page.reload();
  await openSampleDrone(context, 'Fiver');
  await press('Software', 'tab');
  await capture('render-error', 'Something went wrong');

  await page.evaluate(() => {
    localStorage.clear();
    indexedDB.deleteDatabase('keyval-store');
  });
  await openApp({ isDiskFull: true });
  await capture('migration-failure', 'Could not open your fleet');
};

const tourFleet: Tour = async ({ page, openApp, press, capture }) => {
  await openApp({ loadsSample: true });
  await capture('list', 'ready to fly');
  await press(/^Sort:/);
  await capture('sort', 'Sort by');
  await press('Done');
  await press('Filter');
  await press('Ready', 'checkbox');
  await press('Maintenance', 'checkbox');
  await capture('filter', 'Show 6 drones');
  await press('Show 6 drones');
  await press('Group by status', 'switch');
  await capture('grouped-and-filtered', 'By status');
  await page.getByRole('searchbox').fill('hexacopter');
  await capture('no-match', 'No drones match');
  await page.getByRole('searchbox').fill('Fiver');
  await page.getByRole('button', { name: /^Fiver/ }).click({ delay: 800 });
  await capture('menu', 'One pack, today');
  await press('Delete');
  await capture('delete-confirmation', 'Delete Fiver?');

  await page.evaluate(() =>
    localStorage.setItem(
      'preferences',
      '{"firstUnsavedChangeAt":"2020-01-01T00:00:00Z"}',
    ),
  );
  await page.reload();
  await capture('backup-reminder', 'Time for a backup');
};

const tourDetail: Tour = async context => {
  const { openApp, press, capture } = context;
  await openApp({ loadsSample: true });
  await openSampleDrone(context, 'Fiver');
  await capture('general', 'Packs flown');
  for (const [tab, text] of [
    ['Components', 'Receiver'],
    ['Power', 'Packs that fit'],
    ['Software', 'Throttle expo'],
    ['Notes', 'Camera angle'],
  ]) {
    await press(tab, 'tab');
    await capture(tab.toLowerCase(), text);
  }
  await press('Status: Ready');
  await capture('status', 'Grounded');
  await press('Grounded', 'radio');
  await capture('status-changed', 'Add reason');
};

const tourSparseDetail: Tour = async context => {
  const { openApp, press, capture } = context;
  await openApp({ loadsSample: true });
  await openSampleDrone(context, 'The spare');
  await capture('long-name', 'Packs flown');
  await press('Back');
  await openSampleDrone(context, 'Toothpick');
  for (const [tab, text] of [
    ['Components', 'No components yet'],
    ['Power', 'No battery set yet'],
    ['Software', 'Not set'],
    ['Notes', 'No notes yet'],
  ]) {
    await press(tab, 'tab');
    await capture(tab.toLowerCase(), text);
  }
};

export const FLEET_TOURS = {
  startup: tourStartup,
  fleet: tourFleet,
  detail: tourDetail,
  'sparse-detail': tourSparseDetail,
};
