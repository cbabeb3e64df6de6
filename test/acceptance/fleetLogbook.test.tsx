import { fireEvent, screen } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import { buildEntry, buildFullDrone } from '../builders';
import { openDrone } from './fleetSteps';
import { addEntry, CURRENT_TIME, listEntryTitles } from './logbookSteps';
import {
  flushPromises,
  press,
  selectOption,
  setCurrentTime,
  startApp,
  toggleSwitch,
} from './renderApp';

const DRONES = ['Fiver', 'Whoop'].map(name =>
  buildFullDrone({ id: name, name }),
);
const SEED = {
  drones: DRONES,
  logEntries: [
    buildEntry('Fiver', { date: '2026-04-30', packCount: 4 }),
    buildEntry('Whoop', { date: '2026-06-01', packCount: 9 }),
    buildEntry('Fiver', { date: '2026-06-02', kind: 'crash', note: 'Tree' }),
  ],
};

const getChart = () => screen.getByLabelText(/^Packs flown per month/);

beforeEach(() => setCurrentTime(CURRENT_TIME));

test('the fleet logbook lists every drone’s entries under a monthly chart', async () => {
  await startApp(SEED);
  await press('Logbook');
  expect(listEntryTitles()).toEqual([
    'Crash',
    'Flight · 9 packs',
    'Flight · 4 packs',
  ]);
  expect(screen.getByText('Whoop · 1 Jun 2026')).toBeOnTheScreen();
  expect(screen.getByText('13 packs flown')).toBeOnTheScreen();
  expect(getChart()).toHaveAccessibleName(/: Jul 0, .* Apr 4, May 0, Jun 9$/);
});

test('a drone’s timeline and chart hold only its own entries', async () => {
  await startApp(SEED);
  await openDrone('Fiver');
  await press('Timeline');
  expect(listEntryTitles()).toEqual(['Crash', 'Flight · 4 packs']);
  expect(getChart()).toHaveAccessibleName(/Apr 4, May 0, Jun 0$/);
});

test('an entry from the fleet logbook needs a drone, and updates the chart', async () => {
  await startApp(SEED);
  await press('Logbook');
  await addEntry('Flight');
  expect(screen.getByText('Choose a drone')).toBeOnTheScreen();
  await selectOption('Drone', 'Whoop');
  await press('Save');
  expect(screen.getByText('Whoop · Today')).toBeOnTheScreen();
  expect(getChart()).toHaveAccessibleName(/Jun 10$/);
});

test('a logbook that cannot be read offers Retry', async () => {
  const { faults } = await startApp(SEED);
  faults.failWhen(operation => operation.includes('logEntries'));
  await press('Logbook');
  faults.clearFaults();
  await press('Retry');
  expect(listEntryTitles()).toHaveLength(3);
});

describe('a long logbook', () => {
  const getList = () => screen.UNSAFE_getAllByType(FlashList).at(-1);
  const countLoadedEntries = () =>
    new Set(getList().props.data.map(entry => entry.id)).size;

  async function openLongLogbook() {
    const logEntries = Array.from({ length: 90 }, () => buildEntry('Fiver'));
    await startApp({ drones: DRONES, logEntries });
    await press('Logbook');
  }

  async function scrollToEnd() {
    fireEvent(getList(), 'endReached');
    await flushPromises();
  }

  test('loads a page each time that its end is reached', async () => {
    await openLongLogbook();
    const loadedCounts = [countLoadedEntries()];
    while (loadedCounts.length < 4) {
      await scrollToEnd();
      loadedCounts.push(countLoadedEntries());
    }
    expect(loadedCounts).toEqual([40, 80, 90, 90]);
  });

  test('keeps its loaded pages after an edit', async () => {
    await openLongLogbook();
    await scrollToEnd();
    fireEvent.press(screen.getAllByLabelText('Flight · 1 pack')[0]);
    await press('Save');
    expect(countLoadedEntries()).toBe(80);
  });
});

describe('the report’s Logbook section', () => {
  async function generateReportHtml({ device }) {
    await press('Generate');
    await screen.findByLabelText('PDF preview');
    return device.renderedHtml.join();
  }

  test('is off by default', async () => {
    const platform = await startApp(SEED);
    await press('Report');
    expect(await generateReportHtml(platform)).not.toContain('Tree');
  });

  test('lists the entries when it is switched on', async () => {
    const platform = await startApp(SEED);
    await press('Report');
    await toggleSwitch('Logbook');
    expect(await generateReportHtml(platform)).toContain('Tree');
  });
});
