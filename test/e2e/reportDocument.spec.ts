import { expect, test, type Page } from '@playwright/test';
import { printPdf } from '../../dev/pdf/printPdf';
import { A4, LETTER } from '../../src/domain/report/paper';
import { buildReportHtml } from '../../src/domain/report/reportHtml';
import { createReportService } from '../../src/services/report/reportService';
import { createStorage } from '../../src/services/storage';
import { buildDrone, buildFullDrone } from '../builders';
import { createMemoryFileSystem } from '../fakes/memoryFileSystem';
import { readPdfPages, readPdfPageSizes } from './readPdf';

const OPTIONS = {
  includesSoftware: true,
  includesNotes: true,
  includesLogbook: false,
  weightUnit: 'g',
} as const;
const LONGEST_NAME =
  'The extraordinarily long-named mountain surfing cruiser MkIV';

function printReport(drones, paper = A4) {
  const sheets = drones.map(drone => ({ drone, photo: null, logbook: null }));
  const html = buildReportHtml(
    { sheets, options: OPTIONS, date: '2027-01-10' },
    paper,
  );
  return printPdf({ html, page: paper });
}

function buildFleet(droneCount, overrides = {}) {
  return Array.from({ length: droneCount }, (_, index) =>
    buildFullDrone({ name: `Quad ${index + 1}`, ...overrides }),
  );
}

/** Encodes a square of random pixels, the worst case for JPEG. Each call gives a new image. */
async function encodeNoise(page: Page, options) {
  const dataUri = await page.evaluate(({ maxLongEdge, quality }) => {
    const canvas = document.createElement('canvas');
    canvas.width = maxLongEdge;
    canvas.height = maxLongEdge;
    const image = new ImageData(maxLongEdge, maxLongEdge);
    for (let index = 0; index < image.data.length; index += 1) {
      image.data[index] = index % 4 === 3 ? 255 : Math.random() * 256;
    }
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', quality);
  }, options);
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

for (const [paperName, paper] of Object.entries({ A4, Letter: LETTER })) {
  test(`a full drone prints as one ${paperName} page`, async () => {
    const pdf = await printReport(
      [buildFullDrone({ name: LONGEST_NAME })],
      paper,
    );
    expect(await readPdfPageSizes(pdf)).toEqual([
      {
        width: expect.closeTo(paper.width, 0),
        height: expect.closeTo(paper.height, 0),
      },
    ]);
  });

  test(`a full drone fits ${paperName} with a tenth to spare in both directions`, async () => {
    const margin = paper.margin + 0.05 * (paper.height - 2 * paper.margin);
    const pdf = await printReport([buildFullDrone({ name: LONGEST_NAME })], {
      ...paper,
      margin,
    });
    expect(await readPdfPages(pdf)).toHaveLength(1);
  });
}

test('nine drones print as an overview and one sheet each', async () => {
  const drones = buildFleet(9);
  const [overview, ...sheets] = await readPdfPages(await printReport(drones));
  expect(sheets).toHaveLength(9);
  drones.forEach(({ name }, index) => {
    expect(overview).toContain(name);
    expect(sheets[index]).toContain(name);
    expect(sheets[index]).toContain('Betaflight 4.5.1');
    expect(sheets[index]).toContain('Roll 160 850 0.54 850');
  });
});

test('the longest notes start on the sheet and flow on without loss', async () => {
  const words = Array.from(
    { length: 2500 },
    (_, index) => `w${100_000 + index}`,
  );
  const pages = await readPdfPages(
    await printReport([buildFullDrone({ notes: words.join(' ') })]),
  );
  expect(pages[0]).toContain(words[0]);
  expect(pages.join(' ').match(/w\d{6}/g)).toEqual(words);
});

test('unbroken text wraps inside the page', async () => {
  const text = 'Z'.repeat(200);
  const drone = buildDrone({
    name: text.slice(0, 60),
    frame: text,
    notes: text,
    components: { fc: text },
    software: { fcTarget: text },
  });
  const pages = await readPdfPages(await printReport([drone]));
  // pdf.js omits text that lies outside the page.
  expect(pages.join('').match(/Z/g)).toHaveLength(60 + 4 * text.length);
});

test("markup in the pilot's text prints as text", async () => {
  const notes = '<img src="a.png"> &amp; </style><script>x</script>';
  const [sheet] = await readPdfPages(
    await printReport([buildDrone({ name: '<b>Fiver</b>', notes })]),
  );
  expect(sheet).toContain('<b>Fiver</b>');
  expect(sheet).toContain(notes);
});

test('50 drones with incompressible photos stay under 5 MB', async ({
  page,
}) => {
  test.slow();
  const fileSystem = createMemoryFileSystem();
  function writeCacheFile(name, bytes) {
    fileSystem.writeBytes(`/cache/${name}`, bytes);
    return `/cache/${name}`;
  }
  const platform = {
    fileSystem,
    regionCode: 'GB',
    openDatabase: () => Promise.reject(new Error('Unexpected database access')),
    imageResizer: {
      resizeToJpeg: async (_, options) =>
        writeCacheFile(
          `${options.maxLongEdge}.jpg`,
          await encodeNoise(page, options),
        ),
    },
    pdfRenderer: {
      renderPdf: async (html, paper) =>
        writeCacheFile('report.pdf', await printPdf({ html, page: paper })),
    },
  };
  const service = createReportService(platform, createStorage(platform));

  const path = await service.buildReport(
    buildFleet(50, { photoUri: 'photo.jpg' }),
    OPTIONS,
    () => {},
  );

  const pdf = fileSystem.readBytes(path);
  // Each photo is embedded as a thumbnail and as a sheet image.
  expect(pdf.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(100);
  expect(pdf.length).toBeLessThan(5_000_000);
});
