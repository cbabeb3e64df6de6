import { screen } from '@testing-library/react-native';
import { buildDrone, buildFullDrone } from '../builders';
import { openDrone } from './fleetSteps';
import {
  doubleTap,
  press,
  startApp,
  toggleSwitch,
  typeText,
} from './renderApp';

const FLEET = {
  drones: [
    buildFullDrone({ notes: 'Binding phrase hunter2' }),
    buildDrone({ name: 'Gate One', droneClass: 'racing' }),
    buildDrone({ name: 'Spare Racer', droneClass: 'racing' }),
  ],
};

async function openReport(seed = FLEET) {
  const platform = await startApp(seed);
  await press('Report');
  return platform;
}

async function generateHtml({ device }): Promise<string> {
  await press('Generate');
  await screen.findByLabelText('PDF preview');
  return device.renderedHtml.at(-1);
}

async function listReportedNames(platform): Promise<string[]> {
  const html = await generateHtml(platform);
  return FLEET.drones
    .map(({ name }) => name)
    .filter(name => html.includes(name));
}

describe('the scope', () => {
  async function openFilteredReport() {
    const platform = await startApp({
      ...FLEET,
      preferences: { classFilter: ['racing'] },
    });
    await typeText('Search', 'gate');
    await press('Report');
    return platform;
  }

  test('Whole fleet ignores the filter', async () => {
    const platform = await openFilteredReport();

    expect(await listReportedNames(platform)).toHaveLength(3);
  });

  test('Current filter includes the search text', async () => {
    const platform = await openFilteredReport();

    await press('Current filter', 'radio');

    expect(await listReportedNames(platform)).toEqual(['Gate One']);
  });

  test('One drone asks which', async () => {
    const platform = await openReport();

    await press('One drone', 'radio');
    await press('Spare Racer');

    expect(await listReportedNames(platform)).toEqual(['Spare Racer']);
  });

  test('is the open drone after Share PDF', async () => {
    const platform = await startApp(FLEET);
    await openDrone('Fiver');

    await press('Share PDF');

    expect(await listReportedNames(platform)).toEqual(['Fiver']);
  });
});

describe('the content', () => {
  test('has Software and no Notes by default', async () => {
    const html = await generateHtml(await openReport());

    expect(html).toContain('SPEEDYBEEF405V4');
    expect(html).not.toContain('hunter2');
  });

  test('follows the two toggles', async () => {
    const platform = await openReport();

    await toggleSwitch('Software');
    await toggleSwitch('Notes');

    const html = await generateHtml(platform);
    expect(html).not.toContain('SPEEDYBEEF405V4');
    expect(html).toContain('hunter2');
  });

  test('follows the weight unit', async () => {
    const preferences = { weightUnit: 'oz' };

    const html = await generateHtml(
      await openReport({ ...FLEET, preferences }),
    );

    expect(html).toContain('22.86');
  });
});

describe('Generate', () => {
  test('is disabled for an empty fleet, and says why', async () => {
    await openReport({ drones: [] });

    expect(screen.getByLabelText('Generate')).toBeDisabled();
    expect(screen.getByText('Add a drone first.')).toBeOnTheScreen();
  });

  test('is disabled for a filter without matches, and says why', async () => {
    await openReport({ ...FLEET, preferences: { statusFilter: ['retired'] } });

    await press('Current filter', 'radio');

    expect(screen.getByLabelText('Generate')).toBeDisabled();
    expect(screen.getByText(/match the current filter/)).toBeOnTheScreen();
  });

  test('shows progress until the PDF is ready', async () => {
    const { pdfRenderer } = await openReport();
    pdfRenderer.renderPdf = () => new Promise(() => {});

    await press('Generate');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('offers Retry after a failure', async () => {
    const { device, faults } = await openReport();
    faults.failWhen(operation => operation === 'pdf render', 'timeout');
    await press('Generate');
    await screen.findByText('Could not make the PDF');
    faults.clearFaults();

    await press('Retry');

    expect(await screen.findByLabelText('PDF preview')).toBeOnTheScreen();
    expect(device.sharedPaths).toHaveLength(1);
  });

  test('makes one PDF after a double tap', async () => {
    const { device } = await openReport();

    await doubleTap('Generate');
    await screen.findByLabelText('PDF preview');

    expect(device.renderedHtml).toHaveLength(1);
  });
});

test('Share in the preview opens the share sheet again with the same file', async () => {
  const platform = await openReport();
  await generateHtml(platform);

  await press('Share');

  const [path] = platform.device.sharedPaths;
  expect(platform.device.sharedPaths).toEqual([path, path]);
});
