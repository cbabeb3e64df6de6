import { screen } from '@testing-library/react-native';
import { MIGRATIONS } from '../../src/services/database/migrations';
import { buildDrone, buildFullDrone } from '../builders';
import { createTestPlatform } from '../fakes/testPlatform';
import { listCardNames, openDrone } from './fleetSteps';
import { press, renderApp, restartApp, startApp } from './renderApp';
import { readDrones, readPhotoFiles, seedStorage } from './storage';

/** A device whose database has had only the first migration. */
async function createOutdatedPlatform() {
  const platform = await createTestPlatform();
  const { sqlDatabase } = platform;
  const drone = buildDrone();
  sqlDatabase.exec(`${MIGRATIONS[0]} PRAGMA user_version = 1`);
  const [{ values }] = sqlDatabase.exec(
    "SELECT name FROM pragma_table_info('drones')",
  );
  const row = values
    .map(([column]) => drone[column])
    .map(value => (value instanceof Object ? JSON.stringify(value) : value));
  sqlDatabase.run(`INSERT INTO drones VALUES (${row.map(() => '?')})`, row);
  return platform;
}

function dumpDatabase({ sqlDatabase }) {
  return sqlDatabase.exec(
    'PRAGMA user_version; SELECT sql FROM sqlite_master; SELECT * FROM drones',
  );
}

async function createSeededPlatform(seed) {
  const platform = await createTestPlatform();
  await seedStorage(platform, seed);
  return platform;
}

describe('migrations', () => {
  test('a failure shows the error screen and leaves the database untouched', async () => {
    const platform = await createOutdatedPlatform();
    const expectedDump = dumpDatabase(platform);
    platform.faults.failWhen(operation => operation === 'sql COMMIT');

    await renderApp(platform);

    expect(screen.getByText('Could not open your fleet')).toBeOnTheScreen();
    expect(dumpDatabase(platform)).toEqual(expectedDump);
  });

  test('Retry opens the fleet once the cause is gone', async () => {
    const platform = await createOutdatedPlatform();
    platform.faults.failWhen(operation => operation === 'sql COMMIT');
    await renderApp(platform);
    platform.faults.clearFaults();

    await press('Retry');

    expect(listCardNames()).toEqual(['Fiver']);
  });

  test('a database from a newer version is refused', async () => {
    const platform = await createSeededPlatform({ drones: [buildDrone()] });
    platform.sqlDatabase.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

    await renderApp(platform);

    expect(screen.getByText(/saved by a newer Quadbay/)).toBeOnTheScreen();
    expect(await readDrones(platform)).toHaveLength(1);
  });
});

describe('preferences', () => {
  const seed = { drones: [buildFullDrone()] };

  test('an unreadable preference falls back, and the others still apply', async () => {
    await startApp({
      ...seed,
      preferences: { sortKey: 'colour', statusFilter: 7, weightUnit: 'oz' },
    });

    expect(screen.getByLabelText(/^Sort: Date updated/)).toBeOnTheScreen();
    expect(screen.getByText('22.86 oz')).toBeOnTheScreen();
  });

  test('truncated JSON gives the defaults', async () => {
    const platform = await createSeededPlatform(seed);
    platform.storedItems.set('preferences', '{"weightUnit":"oz"');

    await renderApp(platform);

    expect(screen.getByText('648 g')).toBeOnTheScreen();
  });

  test('a key-value store that fails does not stop the app', async () => {
    const platform = await createSeededPlatform(seed);
    platform.faults.failWhen(operation => operation.startsWith('item'));

    await renderApp(platform);
    await press('Group by status', 'switch');

    expect(screen.getByLabelText('Ready, 1 drone')).toBeOnTheScreen();
  });

  test('sort, filter and grouping survive a restart', async () => {
    const platform = await startApp(seed);
    await press('Group by status', 'switch');
    await press('1 Ready', 'checkbox');
    await press(/^Sort/);
    await press('Name', 'radio');

    await restartApp(platform);

    expect(screen.getByLabelText('Group by status')).toBeChecked();
    expect(screen.getByLabelText('Remove filter Ready')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sort: Name, ascending')).toBeOnTheScreen();
  });
});

describe('unreferenced photo files', () => {
  const seed = {
    drones: [buildDrone({ photoUri: 'fiver.jpg' })],
    photoFiles: { 'fiver.jpg': 'fiver photo', 'orphan.jpg': 'orphan photo' },
  };

  test('are removed at start', async () => {
    const platform = await startApp(seed);

    expect(readPhotoFiles(platform)).toEqual({ 'fiver.jpg': 'fiver photo' });
  });

  test.each([
    ['the fleet', /^sql SELECT[^]*FROM drones/],
    ['the draft', /^item get droneDraft/],
  ])('stay when %s cannot be read', async (_, operationPattern) => {
    const platform = await createSeededPlatform(seed);
    platform.faults.failWhen(operation => operationPattern.test(operation));

    await renderApp(platform);

    expect(readPhotoFiles(platform)).toEqual(seed.photoFiles);
  });
});

test('a render error shows the recovery screen, which leads back to the fleet', async () => {
  const platform = await startApp({
    drones: [buildDrone({ photoUri: 'fiver.jpg' })],
  });
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getUri = jest
    .spyOn(platform.fileSystem, 'getUri')
    .mockImplementation(() => {
      throw new Error('injected render error');
    });

  await openDrone('Fiver');
  logError.mockRestore();
  getUri.mockRestore();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Back to my fleet');
  expect(listCardNames()).toEqual(['Fiver']);
});
