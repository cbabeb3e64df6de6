import { screen } from '@testing-library/react-native';
import { buildDrone, buildFullDrone } from '../builders';
import { readSharedFile } from './backupSteps';
import { openDrone, openDroneMenu } from './fleetSteps';
import { press, restartApp, setCurrentTime, startApp } from './renderApp';

const FLEET = { drones: [buildFullDrone()] };
const REMINDER_TITLE = 'Time for a backup';

/** Local noon, dayCount days after 1 June 2026. */
function setDay(dayCount: number) {
  setCurrentTime(new Date(2026, 5, 1 + dayCount, 12));
}

async function openSettings(seed = FLEET) {
  const platform = await startApp(seed);
  await press('Settings');
  return platform;
}

beforeEach(() => setDay(0));

describe('Settings', () => {
  test('shows the version and the privacy statement', async () => {
    await openSettings();

    expect(screen.getByText('1.0.0 (1)')).toBeOnTheScreen();
    expect(screen.getByText(/collects and sends nothing/)).toBeOnTheScreen();
    expect(screen.getByText(/stored on this phone only/)).toBeOnTheScreen();
  });

  test('ounces apply to the list and to Drone detail', async () => {
    await openSettings();

    await press('Ounces', 'radio');
    await press('Back');

    expect(screen.getByText('22.86 oz')).toBeOnTheScreen();
    await openDrone('Fiver');
    expect(screen.getByText('14.53 oz')).toBeOnTheScreen();
  });

  test('the theme reaches the system and survives a restart', async () => {
    const platform = await openSettings();
    await press('Dark', 'radio');
    platform.device.systemTheme = 'system';

    await restartApp(platform);

    expect(platform.device.systemTheme).toBe('dark');
  });
});

describe('Export backup', () => {
  test('is disabled for an empty fleet, and says why', async () => {
    await openSettings({ drones: [] });

    expect(screen.getByLabelText('Export backup')).toBeDisabled();
    expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
  });

  test('shares a dated file, and records the date of a confirmed share', async () => {
    const platform = await openSettings();

    await press('Export backup');

    expect(await screen.findByText('Last saved 1 Jun 2026')).toBeOnTheScreen();
    expect(platform.device.sharedPaths[0]).toMatch(/2026-06-01.*\.json$/);
    expect(JSON.parse(readSharedFile(platform))).toMatchObject(FLEET);
  });

  test('records no date for an unconfirmed share', async () => {
    const { device } = await openSettings();
    device.isShareConfirmed = false;

    await press('Export backup');

    expect(await screen.findByText(/did not confirm/)).toBeOnTheScreen();
    expect(screen.getByText('No backup saved yet')).toBeOnTheScreen();
  });

  test('can save to a chosen location', async () => {
    const { device } = await openSettings();

    await press('Save backup to…');

    expect(await screen.findByText('Last saved 1 Jun 2026')).toBeOnTheScreen();
    expect(device).toMatchObject({
      savedPaths: [expect.stringMatching(/\.json$/)],
      sharedPaths: [],
    });
  });

  test('says that a missing photo was left out', async () => {
    await openSettings({ drones: [buildDrone({ photoUri: 'missing.jpg' })] });

    await press('Export backup');

    expect(
      await screen.findByText(/1 photo could not be found/),
    ).toBeOnTheScreen();
  });

  test('reports a full disk and shares nothing', async () => {
    const { device, faults } = await openSettings();
    faults.failWhen(operation => operation.startsWith('file append'));

    await press('Export backup');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(device.sharedPaths).toEqual([]);
  });
});

describe('the backup reminder', () => {
  async function changeFleet() {
    const platform = await startApp(FLEET);
    await openDroneMenu('Fiver');
    await press('Retired', 'radio');
    return platform;
  }

  async function isReminderShownOnDay(platform, dayCount: number) {
    setDay(dayCount);
    await restartApp(platform);
    return screen.queryByText(REMINDER_TITLE) !== null;
  }

  test('appears 30 days after a change without a backup', async () => {
    const platform = await changeFleet();

    expect(await isReminderShownOnDay(platform, 29)).toBe(false);
    expect(await isReminderShownOnDay(platform, 30)).toBe(true);
  });

  test('stays away for 30 days after Dismiss', async () => {
    const platform = await changeFleet();
    await isReminderShownOnDay(platform, 30);

    await press('Dismiss');

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
    expect(await isReminderShownOnDay(platform, 59)).toBe(false);
    expect(await isReminderShownOnDay(platform, 60)).toBe(true);
  });

  test('leads to a backup, and does not return while the fleet is unchanged', async () => {
    const platform = await changeFleet();
    await isReminderShownOnDay(platform, 30);

    await press('Back up');
    await press('Export backup');
    await screen.findByText('Backup saved');

    expect(await isReminderShownOnDay(platform, 400)).toBe(false);
  });
});
