import { screen } from '@testing-library/react-native';
import { buildFullDrone, buildSnapshot } from '../builders';
import { buildDiff } from '../sampleDiff';
import { readSharedFile } from './backupSteps';
import { pasteCliText } from './cliSteps';
import { listCardNames, openDrone } from './fleetSteps';
import { CURRENT_TIME } from './logbookSteps';
import {
  answerDialog,
  press,
  setCurrentTime,
  startApp,
  toggleSwitch,
  typeText,
} from './renderApp';

const SECRET_LINE = 'set expresslrs_uid = 11,22,33,44,55,66';
const TEXT = buildDiff(SECRET_LINE, 'set small_angle = 180');
const SEED = {
  drones: ['Fiver', 'Spare'].map(name => buildFullDrone({ id: name, name })),
  snapshots: [
    buildSnapshot('Fiver', { text: TEXT }),
    buildSnapshot('Spare', {
      label: 'Spare tune',
      createdAt: '2026-05-01T12:00:00.000Z',
      text: buildDiff(SECRET_LINE).replace('srate = 90', 'srate = 95'),
    }),
  ],
};

async function openSnapshots(seed = SEED) {
  const platform = await startApp(seed);
  await openDrone('Fiver', 'Software');
  await press('Snapshots');
  return platform;
}

async function openSnapshot() {
  const platform = await openSnapshots();
  await press('First tune');
  return platform;
}

beforeEach(() => setCurrentTime(CURRENT_TIME));

describe('an import', () => {
  async function openReview() {
    const platform = await openSnapshots({ drones: SEED.drones });
    await pasteCliText(platform, TEXT);
    return platform;
  }

  async function saveAndOpenSnapshots() {
    await press('Save');
    await press('Snapshots');
  }

  test('is kept whole, with its label, date and firmware', async () => {
    const { device } = await openReview();
    await typeText('Snapshot label', 'Before flashing');
    await press(/^Apply/);
    await saveAndOpenSnapshots();
    expect(
      screen.getByText('15 Jun 2026, 15:00 · Betaflight 4.5.2'),
    ).toBeOnTheScreen();
    device.clipboardText = '';
    await press('Before flashing');
    await press('Copy to restore');
    expect(device.clipboardText).toBe(TEXT);
  });

  test('is not kept when the pilot switches that off', async () => {
    await openReview();
    await toggleSwitch('Keep as a snapshot');
    await press(/^Apply/);
    await saveAndOpenSnapshots();
    expect(screen.getByText('No snapshots yet')).toBeOnTheScreen();
  });

  test('is not kept when the pilot removes it from the form', async () => {
    await openReview();
    await press(/^Apply/);
    await press('Remove snapshot Tune of 15 Jun 2026');
    await saveAndOpenSnapshots();
    expect(screen.getByText('No snapshots yet')).toBeOnTheScreen();
  });

  test('needs a label to be kept', async () => {
    await openReview();
    await typeText('Snapshot label', ' ');
    await press(/^Apply/);
    expect(screen.getByText('Give this snapshot a label')).toBeOnTheScreen();
  });
});

test('a snapshot shows its text', async () => {
  await openSnapshot();
  expect(screen.getByText(/set small_angle = 180/)).toBeOnTheScreen();
});

test('a new label shows on the snapshot and in the list', async () => {
  await openSnapshot();
  await press('Rename');
  await typeText('Snapshot label', 'Winter tune');
  await press('Save');
  expect(screen.getByText('Winter tune')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByRole('button', { name: 'Winter tune' })).toBeOnTheScreen();
});

test('deleting a snapshot asks first, and returns to the list', async () => {
  const platform = await openSnapshot();
  await press('Delete');
  await answerDialog(platform, 'Delete');
  expect(screen.getByText('No snapshots yet')).toBeOnTheScreen();
});

test.each([
  ['Share', readSharedFile],
  ['Copy', ({ device }) => device.clipboardText],
])('%s leaves out the private lines', async (action, readOutput) => {
  const platform = await openSnapshot();
  await press(action);
  expect(readOutput(platform)).toBe(
    TEXT.replace(`set craft_name = Bando\n${SECRET_LINE}\n`, ''),
  );
});

test('two drones’ snapshots are compared per profile, with “default” for an omitted setting', async () => {
  await openSnapshot();
  await press('Compare');
  await press('Spare tune');
  expect(screen.getByText('2 changes')).toBeOnTheScreen();
  expect(screen.getByText(/^Rate profile 2/)).toBeOnTheScreen();
  expect(screen.getByLabelText('roll_srate: from 90 to 95')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('small_angle: from 180 to default'),
  ).toBeOnTheScreen();
});

test('a comparison runs from the older snapshot to the newer', async () => {
  const snapshots = SEED.snapshots.map(item => ({ ...item, droneId: 'Fiver' }));
  await openSnapshots({ ...SEED, snapshots });
  await press('Spare tune');
  await press('Compare');
  await press('First tune');
  expect(screen.getByLabelText('roll_srate: from 90 to 95')).toBeOnTheScreen();
});

test('deleting a drone deletes its snapshots', async () => {
  const platform = await startApp(SEED);
  await openDrone('Spare');
  await press('Delete');
  await answerDialog(platform, 'Delete');
  await openDrone('Fiver', 'Software');
  await press('Snapshots');
  await press('First tune');
  await press('Compare');
  expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
});

describe('snapshot text', () => {
  test('is not read at start', async () => {
    const { faults } = await startApp(SEED);
    expect(faults.operations.join()).toContain('FROM drones');
    expect(faults.operations.join()).not.toContain('FROM snapshots');
  });

  test('is not searched', async () => {
    await startApp(SEED);
    await typeText('Search', 'small_angle');
    expect(listCardNames()).toEqual([]);
  });

  test('is not in a report with every section', async () => {
    const { device } = await startApp(SEED);
    await press('Report');
    await toggleSwitch('Notes');
    await toggleSwitch('Logbook');
    await press('Generate');
    await screen.findByLabelText('PDF preview');
    expect(device.renderedHtml.join()).not.toMatch(
      /expresslrs_uid|small_angle/,
    );
  });

  test('is whole in a backup, and Export says so', async () => {
    const platform = await startApp(SEED);
    await press('Settings');
    expect(screen.getByText(/holds CLI snapshots whole/)).toBeOnTheScreen();
    await press('Export backup');
    await screen.findByText('Backup saved');
    expect(readSharedFile(platform)).toContain(JSON.stringify(TEXT));
  });
});
