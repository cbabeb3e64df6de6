import { buildFullDrone } from '../builders';
import { listCardNames, openDroneMenu, openEditDrone } from './fleetSteps';
import { press, startApp, typeText } from './renderApp';

function startFleet(droneCount: number) {
  return startApp({
    drones: Array.from({ length: droneCount }, (_, index) =>
      buildFullDrone({
        name: `Quad ${index + 1}`,
        photoUri: `${index + 1}.jpg`,
      }),
    ),
    preferences: { sortKey: 'name', sortDir: 'asc' },
  });
}

/** Each render of a card resolves its photo's URI, so this lists the photos of rendered cards. */
function recordCardRenders({ fileSystem }) {
  const getUri = jest.spyOn(fileSystem, 'getUri');
  return () => getUri.mock.calls.map(([path]) => path.split('/').pop());
}

test('the list renders as many cards for 1,000 drones as for 100', async () => {
  await startFleet(100);
  const expectedCount = listCardNames().length;

  await startFleet(1000);

  expect(expectedCount).toBeLessThan(30);
  expect(listCardNames()).toHaveLength(expectedCount);
});

test('a keystroke in search re-renders no unchanged card', async () => {
  const platform = await startFleet(5);
  const listRenders = recordCardRenders(platform);

  await typeText('Search', 'quad');

  expect(listCardNames()).toHaveLength(5);
  expect(listRenders()).toEqual([]);
});

test('a keystroke that narrows the search does not re-render the remaining card', async () => {
  const platform = await startApp({
    drones: ['Ant', 'Bee', 'Wasp'].map(name =>
      buildFullDrone({ name, photoUri: `${name}.jpg` }),
    ),
  });
  const listRenders = recordCardRenders(platform);

  await typeText('Search', 'wasp');

  expect(listCardNames()).toEqual(['Wasp']);
  expect(listRenders()).toEqual([]);
});

test('a status change re-renders only its own card', async () => {
  const platform = await startFleet(5);
  const listRenders = recordCardRenders(platform);

  await openDroneMenu('Quad 3');
  await press('Retired', 'radio');

  expect([...new Set(listRenders())]).toEqual(['3.jpg']);
});

test('Save writes one row and reloads no drone', async () => {
  const { faults, sqlDatabase } = await startFleet(5);
  const countChanges = () =>
    sqlDatabase.exec('SELECT total_changes()')[0].values[0][0];
  await openEditDrone('Quad 3');
  await typeText('Frame', 'Source One');
  const previousChangeCount = countChanges();
  faults.operations.length = 0;

  await press('Save');

  expect(countChanges() - previousChangeCount).toBe(1);
  expect(faults.operations.join('\n')).not.toContain('FROM drones');
});
