import { screen, within } from '@testing-library/react-native';
import { buildDrone, buildFullDrone } from '../builders';
import {
  beginDrone,
  getCard,
  listCardNames,
  listRowLabels,
  openDroneMenu,
} from './fleetSteps';
import { answerDialog, press, startApp, typeText } from './renderApp';
import { readDrones, readPhotoFiles } from './storage';

const FLEET = {
  drones: [
    buildFullDrone({ photoUri: 'fiver.jpg' }),
    buildDrone({ name: 'Quad 10', frame: 'Éclair', status: 'retired' }),
    buildDrone({
      name: 'Quad 2',
      droneClass: 'racing',
      status: 'maintenance',
      dryWeightG: 280,
      notes: 'Bent motor bell',
    }),
  ],
  photoFiles: { 'fiver.jpg': 'fiver photo' },
  preferences: { sortKey: 'name', sortDir: 'asc' },
};
const ALL_NAMES = ['Fiver', 'Quad 2', 'Quad 10'];

describe('cards', () => {
  test('show the all-up weight, or else the dry weight marked as dry', async () => {
    await startApp(FLEET);

    expect(within(getCard('Fiver')).getByText('648 g')).toBeOnTheScreen();
    expect(within(getCard('Quad 2')).getByText('280 g dry')).toBeOnTheScreen();
  });

  test('are counted by status in the summary, whatever the filter', async () => {
    await startApp(FLEET);

    await press('1 Retired', 'checkbox');

    expect(screen.getByText('1 of 3 ready to fly')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 Maintenance')).toBeOnTheScreen();
  });

  test('are grouped in status order, without empty groups', async () => {
    await startApp(FLEET);

    await press('Group by status', 'switch');

    expect(listRowLabels(/^\w+, \d drones?$/)).toEqual([
      'Ready, 1 drone',
      'Maintenance, 1 drone',
      'Retired, 1 drone',
    ]);
  });
});

describe('search and filters', () => {
  test('search covers name, frame, notes, components and firmware', async () => {
    await startApp(FLEET);
    const expectedMatches = {
      QUAD: ['Quad 2', 'Quad 10'],
      eclair: ['Quad 10'],
      'bell quad': ['Quad 2'],
      elrs: ['Fiver'],
      '4.5': ['Fiver'],
    };

    for (const [query, names] of Object.entries(expectedMatches)) {
      await typeText('Search', query);
      expect([query, listCardNames()]).toEqual([query, names]);
    }
  });

  test('no match offers Clear filters, which also clears the search', async () => {
    await startApp(FLEET);
    await press('1 Retired', 'checkbox');
    await typeText('Search', 'fiver');
    expect(screen.getByText('No drones match')).toBeOnTheScreen();

    await press('Clear filters');

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
    expect(listCardNames()).toEqual(ALL_NAMES);
  });

  test('an active filter is visible, and its chip removes it', async () => {
    await startApp(FLEET);
    await press('Filter');
    await press('Racing', 'checkbox');
    await press('Show 1 drone');

    await press('Remove filter Racing');

    expect(listCardNames()).toEqual(ALL_NAMES);
  });

  test('a drone that was just added is not hidden by a filter or a search', async () => {
    await startApp(FLEET);
    await press('1 Ready', 'checkbox');
    await typeText('Search', 'fiver');

    await beginDrone('New build');
    await press('Save');
    await press('Back');

    expect(listCardNames()).toContain('New build');
  });

  test('adding a drone that matches the filter keeps the filter', async () => {
    await startApp(FLEET);
    await press('0 Building', 'checkbox');

    await beginDrone('New build');
    await press('Save');
    await press('Back');

    expect(listCardNames()).toEqual(['New build']);
  });
});

describe('the long-press menu', () => {
  test('opens with haptic feedback', async () => {
    const { device } = await startApp(FLEET);

    await openDroneMenu('Fiver');

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
    expect(device.hapticEffects).toEqual(['longPress']);
  });

  test('changes the status', async () => {
    const platform = await startApp(FLEET);
    await openDroneMenu('Fiver');

    await press('Grounded', 'radio');

    expect(within(getCard('Fiver')).getByText('Grounded')).toBeOnTheScreen();
    expect((await readDrones(platform))[0].status).toBe('grounded');
  });

  test('Duplicate keeps the copy after Cancel, and numbers the next one', async () => {
    await startApp({ drones: [buildDrone()] });

    for (let count = 0; count < 2; count += 1) {
      await openDroneMenu('Fiver');
      await press('Duplicate');
      await press('Cancel');
    }

    expect(listCardNames().sort()).toEqual([
      'Fiver',
      'Fiver (copy 2)',
      'Fiver (copy)',
    ]);
  });

  test('Delete changes nothing when its question is cancelled', async () => {
    const platform = await startApp(FLEET);
    await openDroneMenu('Fiver');

    await press('Delete');
    await answerDialog(platform, 'Cancel');

    expect(await readDrones(platform)).toEqual(FLEET.drones);
    expect(platform.device.hapticEffects).toEqual(['longPress']);
  });

  test('a confirmed Delete removes the drone and its photo, with haptic feedback', async () => {
    const platform = await startApp(FLEET);
    await openDroneMenu('Fiver');

    await press('Delete');
    await answerDialog(platform, 'Delete');

    expect(listCardNames()).toEqual(['Quad 2', 'Quad 10']);
    expect(readPhotoFiles(platform)).toEqual({});
    expect(platform.device.hapticEffects).toEqual(['longPress', 'warning']);
  });
});
