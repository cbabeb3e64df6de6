import { expect, test, type Browser } from '@playwright/test';
import { createPilotSteps } from './pilotSteps';

/** Opens the app on a phone of its own, whose clock runs from the given instant. */
async function openPhone(browser: Browser, timezoneId: string, time: string) {
  const page = await browser.newPage({ timezoneId });
  await page.clock.setSystemTime(time);
  const steps = createPilotSteps(page);
  await steps.openApp();
  return { page, ...steps };
}

test('a field day: charge, fly, crash, repair, export and restore', async ({
  browser,
}) => {
  const phone = await openPhone(browser, 'UTC', '2026-06-15T09:00Z');
  const { page, press, typeText, expectText } = phone;

  await test.step('add a drone and charge four packs', async () => {
    await phone.addDrone('Fiver');
    await press('Power', 'tab');
    await press('Add pack');
    await typeText('Label', 'CNHL');
    await typeText('How many', '4');
    await press('Add 4 like this');
    await expectText('0 of 4 charged');
    await press('Back');
    await press('Batteries');
    await press('Change many');
    await press('Select all');
    await press('Set to Charged');
    await expectText('4 of 4 packs charged');
    await press('Back');
  });

  await test.step('log two packs, and undo a third', async () => {
    await press(/^Fiver/);
    await press('Log flight');
    await press(/^CNHL #1/, 'checkbox');
    await press(/^CNHL #2/, 'checkbox');
    await press('Log 2 packs');
    await expectText('Logged 2 packs');
    await press('Log flight');
    await press(/^CNHL #3/, 'checkbox');
    await press('Log 1 pack');
    await expectText('Flight · 1 pack');
    await press('Undo');
    await expect(page.getByText('Flight · 1 pack')).toHaveCount(0);
  });

  await test.step('crash', async () => {
    await press('Add entry');
    await press('Crash', 'radio');
    await typeText('Notes', 'Broke an arm');
    await press('Save');
    await press('Set Maintenance');
    await expectText('Crash: Broke an arm');
  });

  await test.step('repair', async () => {
    await press('Add entry');
    await press('Repair', 'radio');
    await typeText('Notes', 'New arm');
    await press('Save');
    await press('Set Ready');
    await expectText('Set to Ready');
    await press('Back');
    await expectText('1 of 1 ready to fly');
  });

  const backup = await phone.exportBackup();
  await page.close();

  await test.step('restore on a new phone, twice', async () => {
    const newPhone = await openPhone(browser, 'UTC', '2026-06-15T20:00Z');
    await newPhone.mergeBackup(backup);
    await newPhone.page.reload();
    await newPhone.mergeBackup(backup);
    await newPhone.press('Logbook');
    await expect(
      newPhone.page.getByRole('button').filter({ hasText: 'Fiver · Today' }),
    ).toContainText([
      'Set to Ready',
      'New arm',
      'Set to Maintenance',
      'Broke an arm',
      'CNHL #1, CNHL #2',
    ]);
    await newPhone.expectText('2 packs flown');
    await newPhone.press('Back');
    await newPhone.press('Batteries');
    await newPhone.expectText('2 of 4 packs charged');
    await expect(newPhone.page.getByText(/ 1 cycle$/)).toHaveCount(2);
    await newPhone.page.close();
  });
});

test('a flight keeps its day in another time zone', async ({ browser }) => {
  // This instant is 1 July in Auckland, and 30 June in UTC and in Honolulu.
  const east = await openPhone(
    browser,
    'Pacific/Auckland',
    '2026-06-30T20:00Z',
  );
  await east.addDrone('Fiver');
  await east.press('Log flight');
  await east.press('Log 1 pack');
  await east.expectText('Logged 1 pack');
  await east.press('Back');
  const backup = await east.exportBackup();
  await east.page.close();

  const west = await openPhone(
    browser,
    'Pacific/Honolulu',
    '2026-07-10T20:00Z',
  );
  await west.mergeBackup(backup);
  await west.press('Logbook');
  await west.expectText('Fiver · 1 Jul 2026');
  await expect(west.page.getByLabel(/Jun 0, Jul 1$/)).toBeVisible();
  await west.page.close();
});
