import { buildDrone, buildEntry, buildFullDrone } from '../../../test/builders';
import { AIRFRAMES } from '../drone/airframes';
import { COMPONENT_TEXT_KEYS } from '../drone/fieldRows';
import { EMPTY_LOG_SUMMARY } from '../logbook/logSummary';
import { createDefaultRates } from '../rates/rates';
import { A4 } from './paper';
import { buildReportHtml } from './reportHtml';

const OPTIONS = {
  includesSoftware: true,
  includesNotes: true,
  includesLogbook: false,
  weightUnit: 'g',
};

function buildHtml(drones, options = {}, sheetFields = {}) {
  const sheets = drones.map(drone => ({
    drone,
    photo: null,
    logbook: null,
    ...sheetFields,
  }));
  return buildReportHtml(
    { sheets, options: { ...OPTIONS, ...options }, date: '2027-01-10' },
    A4,
  );
}

function buildText(drones, options = {}, sheetFields = {}) {
  return buildHtml(drones, options, sheetFields)
    .replace(/<head>.*<\/head>|<[^>]*>/gs, ' ')
    .replace(/\s+/g, ' ');
}

function buildLogbook(overrides = {}) {
  return {
    summary: EMPTY_LOG_SUMMARY,
    entries: [],
    isTruncated: false,
    ...overrides,
  };
}

describe('overview', () => {
  test('counts the drones of every status', () => {
    const drones = ['ready', 'retired', 'ready'].map(status =>
      buildDrone({ status }),
    );
    expect(buildText(drones)).toContain(
      '2 of 3 ready to fly 2 Ready 0 Maintenance 0 Building 0 Grounded 1 Retired',
    );
  });

  test('has one numbered row per drone', () => {
    const drones = [
      buildFullDrone(),
      buildDrone({ name: 'Whoop', dryWeightG: 21 }),
    ];
    expect(buildText(drones)).toContain(
      '1 Fiver Freestyle · Apex 5 Ready 648 g 6S · 1,300 mAh Betaflight 4.5.1 2 Whoop Freestyle Building 21 g dry — Not set',
    );
  });

  test('is omitted for one drone', () => {
    expect(buildText([buildDrone()])).not.toContain('Fleet overview');
  });
});

describe('build sheet', () => {
  test.each([
    'Fiver Ready Freestyle 648 g All-up weight 412 g Dry weight 5.1 in Prop size',
    'Specification Frame Apex 5 Wheelbase 225 mm',
    'Power Cell count 6S Chemistry LiPo Capacity 1,300 mAh Connector XT60',
    'Components Motors 2207 Motor KV 1,950 KV FC SpeedyBee F405 V4',
    'FC firmware Betaflight 4.5.1 Target SPEEDYBEEF405V4 ESC firmware Bluejay 0.21 PWM frequency 48 kHz',
    'Roll 160 850 0.54 850 Pitch 150 760 0.5 760 Yaw 180 600 0.3 600 Throttle expo 0.2',
    'Notes Camera angle 25°.',
  ])('shows "%s"', expectedText => {
    expect(buildText([buildFullDrone()])).toContain(expectedText);
  });

  test('shows a dash for a value that is not recorded', () => {
    expect(buildText([buildDrone()])).toContain('Frame — Wheelbase —');
  });

  test('marks default rates', () => {
    const drone = buildDrone({ rates: createDefaultRates('KISS') });
    expect(buildText([drone])).toContain('Rates KISS Default');
  });

  test('does not mark tuned rates', () => {
    expect(buildText([buildFullDrone()])).not.toContain('Default');
  });

  test('draws the airframe of the class without a photo', () => {
    expect(buildHtml([buildDrone({ droneClass: 'cinewhoop' })])).toContain(
      AIRFRAMES.cinewhoop[0].path,
    );
  });

  test('omits the heading of blank notes', () => {
    expect(buildText([buildDrone({ notes: ' \n' })])).not.toContain('Notes');
  });
});

describe('options', () => {
  const drones = [buildFullDrone(), buildFullDrone()];

  test('Software off omits firmware and rates everywhere', () => {
    expect(buildText(drones, { includesSoftware: false })).not.toMatch(
      /firmware|Betaflight|Bluejay|Rates|Roll/,
    );
  });

  test('Notes off keeps the notes out of the markup', () => {
    expect(buildHtml(drones, { includesNotes: false })).not.toContain(
      'Camera angle',
    );
  });

  test('ounces replace grams everywhere', () => {
    const text = buildText(drones, { weightUnit: 'oz' });
    expect(text).toContain('22.86 oz');
    expect(text).not.toMatch(/\d g\b/);
  });
});

describe('logbook', () => {
  test('adds the starting count to the packs flown', () => {
    const drone = buildDrone({ startingPackCount: 100 });
    const logbook = buildLogbook({
      summary: { ...EMPTY_LOG_SUMMARY, packCount: 1 },
      entries: [buildEntry(drone.id)],
    });
    expect(buildText([drone], {}, { logbook })).toContain('101 Packs flown');
  });

  test('shows a recent flight as a date, not as Yesterday', () => {
    const logbook = buildLogbook({
      summary: { ...EMPTY_LOG_SUMMARY, lastFlownOn: '2027-01-09' },
      entries: [buildEntry('id')],
    });
    expect(buildText([buildDrone()], {}, { logbook })).toContain(
      '9 Jan 2027 Last flown',
    );
  });

  test('lists the date, title and note of an entry', () => {
    const entry = buildEntry('id', { kind: 'crash', note: 'Broken arm' });
    const logbook = buildLogbook({ entries: [entry] });
    expect(buildText([buildDrone()], {}, { logbook })).toContain(
      '1 Jun 2026 Crash Broken arm',
    );
  });

  test('shows the starting count of a drone without entries', () => {
    const drone = buildDrone({ startingPackCount: 40 });
    expect(buildText([drone], {}, { logbook: buildLogbook() })).toContain(
      'No entries yet · Packs flown before: 40',
    );
  });
});

describe('safety', () => {
  test('markup in any text field stays text', () => {
    const text = '"><script>x</script>';
    const fillFields = keys => Object.fromEntries(keys.map(key => [key, text]));
    const drone = buildDrone({
      ...fillFields(['name', 'frame', 'notes']),
      components: fillFields(['motor', ...COMPONENT_TEXT_KEYS]),
      software: fillFields(['fcVersion', 'fcTarget', 'escVersion']),
    });
    const logbook = buildLogbook({
      entries: [buildEntry(drone.id, { note: text })],
    });
    const markup = buildHtml([drone, drone], {}, { logbook });
    expect(markup).toContain('&#60;script&#62;');
    expect(markup).not.toContain('<script');
  });

  test('the content security policy allows only inline styles and images', () => {
    expect(buildHtml([buildDrone()])).toContain(
      "default-src 'none'; img-src data:; style-src 'unsafe-inline'",
    );
  });
});
