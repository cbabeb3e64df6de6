import { Buffer } from 'buffer';
import { buildDrone, buildEntry, buildSnapshot } from '../../../test/builders';
import { createTestPlatform } from '../../../test/fakes/testPlatform';
import { getToday } from '../../domain/dates';
import { AIRFRAMES } from '../../domain/drone/airframes';
import {
  calculateEntryLimit,
  calculatePhotoLimits,
  MAX_REPORT_DRONE_COUNT,
} from '../../domain/report/reportLimits';
import {
  dronesTable,
  logEntriesTable,
  snapshotsTable,
} from '../database/tables';
import { createStorage } from '../storage';
import { createReportService } from './reportService';

const OPTIONS = {
  includesSoftware: true,
  includesNotes: true,
  includesLogbook: false,
  weightUnit: 'g',
};
const PHOTO_BYTES = Buffer.from('photo');
const PLACEHOLDER_PATH = AIRFRAMES.freestyle[0].path;

let platform;
let storage;

beforeEach(async () => {
  platform = await createTestPlatform();
  storage = createStorage(platform);
});

function buildReport(drones, options = {}, onProgress = () => {}) {
  return createReportService(platform, storage).buildReport(
    drones,
    { ...OPTIONS, ...options },
    onProgress,
  );
}

async function buildHtml(drones, options = {}) {
  await buildReport(drones, options);
  return platform.device.renderedHtml[0];
}

async function buildDroneWithPhoto(bytes = PHOTO_BYTES) {
  platform.fileSystem.writeBytes('/cache/photo', bytes);
  return buildDrone({
    photoUri: await storage.photoStore.moveIntoStore('/cache/photo'),
  });
}

function insertRows(table, items) {
  return storage.database.write(sql => table.insertAll(sql, items));
}

describe('file', () => {
  test('is the rendered PDF, in the shareable directory', async () => {
    const path = await buildReport([buildDrone()]);
    expect(path).toMatch(/^\/cache\/temporary\//);
    expect(await platform.fileSystem.readText(path)).toBe('%PDF-1.4');
  });

  test('of one drone is named after it, without unsafe characters', async () => {
    const path = await buildReport([buildDrone({ name: '../Café 100%' })]);
    expect(path.split('/').pop()).toBe(
      `Cafe-100-build-sheet-${getToday()}.pdf`,
    );
  });

  test('of several drones is named as a fleet report', async () => {
    const path = await buildReport([buildDrone(), buildDrone()]);
    expect(path.split('/').pop()).toBe(
      `Quadbay-fleet-report-${getToday()}.pdf`,
    );
  });

  test('of an earlier report is not replaced', async () => {
    const firstPath = await buildReport([buildDrone()]);
    expect(await buildReport([buildDrone()])).not.toBe(firstPath);
    expect(await platform.fileSystem.exists(firstPath)).toBe(true);
  });
});

test.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['GB', 595, 842],
  [null, 595, 842],
])('region %s prints on %i × %i points', async (regionCode, width, height) => {
  platform.regionCode = regionCode;
  const renderPdf = jest.spyOn(platform.pdfRenderer, 'renderPdf');
  await buildReport([buildDrone()]);
  expect(renderPdf).toHaveBeenCalledWith(
    expect.stringMatching(`size: ${width}pt ${height}pt;\\s+margin: 36pt;`),
    { width, height, margin: 36 },
  );
});

test('progress advances with each drone and ends at 1', async () => {
  const fractions = [];
  await buildReport([buildDrone(), buildDrone()], {}, fraction =>
    fractions.push(fraction),
  );
  expect(fractions).toEqual([0.4, 0.8, 1]);
});

describe('photo', () => {
  test('is embedded as data', async () => {
    const html = await buildHtml([await buildDroneWithPhoto()]);
    expect(html).toContain(
      `data:image/jpeg;base64,${PHOTO_BYTES.toString('base64')}`,
    );
  });

  test('over its byte limit is scaled down further', async () => {
    const { maxByteCount, maxLongEdge } = calculatePhotoLimits(1);
    const drone = await buildDroneWithPhoto(Buffer.alloc(4 * maxByteCount));
    await buildReport([drone]);
    expect(platform.faults.operations).toContain(
      `image resize ${maxLongEdge / 2} ${storage.photoStore.getPath(drone.photoUri)}`,
    );
  });

  test('leaves no copy behind', async () => {
    await buildReport([await buildDroneWithPhoto()]);
    expect(await platform.fileSystem.listDirectory('/cache')).toEqual([
      'temporary',
    ]);
  });

  test('that is missing gives the placeholder', async () => {
    const html = await buildHtml([buildDrone({ photoUri: 'missing.jpg' })]);
    expect(html).toContain(PLACEHOLDER_PATH);
  });

  test('that cannot be decoded gives the placeholder', async () => {
    const drone = await buildDroneWithPhoto();
    platform.faults.failWhen(operation => operation.startsWith('image resize'));
    expect(await buildHtml([drone])).toContain(PLACEHOLDER_PATH);
  });
});

describe('stored records', () => {
  const drone = buildDrone();
  const entryLimit = calculateEntryLimit(1);

  beforeEach(() => insertRows(dronesTable, [drone]));

  function insertFlights(count) {
    return insertRows(
      logEntriesTable,
      Array.from({ length: count }, () => buildEntry(drone.id)),
    );
  }

  test('entries are listed newest first', async () => {
    await insertRows(logEntriesTable, [
      buildEntry(drone.id, { date: '2026-06-01', note: 'Maiden' }),
      buildEntry(drone.id, { date: '2026-06-02', note: 'Bando' }),
    ]);
    expect(await buildHtml([drone], { includesLogbook: true })).toMatch(
      /Bando.*Maiden/s,
    );
  });

  test('entries are omitted with Logbook off', async () => {
    await insertFlights(1);
    expect(await buildHtml([drone])).not.toContain('Logbook');
  });

  test('entries up to the limit are all listed', async () => {
    await insertFlights(entryLimit);
    expect(await buildHtml([drone], { includesLogbook: true })).toContain(
      '>2,000 entries<',
    );
  });

  test('entries past the limit are declared missing and still counted', async () => {
    await insertFlights(entryLimit + 1);
    const html = await buildHtml([drone], { includesLogbook: true });
    expect(html).toContain(
      'The latest 2,000 entries. Older ones are not listed',
    );
    expect(html).toContain('>2,001<');
  });

  test('snapshots never appear', async () => {
    await insertRows(snapshotsTable, [buildSnapshot(drone.id)]);
    expect(await buildHtml([drone], { includesLogbook: true })).not.toMatch(
      /First tune|roll_srate/,
    );
  });
});

describe('failure', () => {
  test('of the renderer rejects the report', async () => {
    platform.faults.failWhen(
      operation => operation === 'pdf render',
      'Timeout',
    );
    await expect(buildReport([buildDrone()])).rejects.toThrow('Timeout');
  });

  test('an empty scope is rejected', async () => {
    await expect(buildReport([])).rejects.toThrow('drones must not be empty');
  });

  test('a scope past the drone limit is refused with the limit named', async () => {
    const drones = Array(MAX_REPORT_DRONE_COUNT + 1).fill(buildDrone());
    await expect(buildReport(drones)).rejects.toMatchObject({
      message: 'This report is too large',
      detail: expect.stringContaining('1,000 drones'),
    });
  });
});
