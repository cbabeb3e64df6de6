import { buildDrone } from '../../../test/builders';
import {
  addFlightTotals,
  EMPTY_LOG_SUMMARY,
  getServiceStatus,
  getStatusReason,
  listFlightTotalRows,
} from './logSummary';

const TODAY = '2026-06-15';

const buildSummary = fields => ({ ...EMPTY_LOG_SUMMARY, ...fields });

describe('flight totals', () => {
  const summary = buildSummary({
    packCount: 12,
    durationSeconds: 3900,
    lastFlownOn: '2026-06-14',
  });
  const listValues = (...args) =>
    listFlightTotalRows(...args).map(row => row.value);

  test('the starting count is added to the packs flown', () => {
    expect(
      listValues(buildDrone({ startingPackCount: 1000 }), summary, TODAY),
    ).toEqual(['1,012', '1 h 5 min', 'Yesterday']);
  });

  test('without today, the last flight is an absolute date', () => {
    expect(listValues(buildDrone(), summary)).toContain('14 Jun 2026');
  });

  test('a drone that never flew has no time and no date', () => {
    expect(listValues(buildDrone(), EMPTY_LOG_SUMMARY)).toEqual(['0', '', '']);
  });

  test('an older flight adds to the totals and keeps the last date', () => {
    const flight = buildSummary({ packCount: 2, lastFlownOn: '2026-01-01' });
    expect(addFlightTotals(summary, flight)).toMatchObject({
      packCount: 14,
      lastFlownOn: '2026-06-14',
    });
  });
});

describe('the status reason', () => {
  const crash = { kind: 'crash', date: '2026-06-10', status: null, note: '' };
  const grounding = {
    ...crash,
    kind: 'statusChange',
    status: 'grounded',
    note: 'No props',
  };
  const getReason = (status, statusCause, lastFlownOn = null) =>
    getStatusReason(
      buildDrone({ status }),
      buildSummary({ statusCause, lastFlownOn }),
    );

  test('is the note of the crash', () => {
    expect(getReason('maintenance', { ...crash, note: 'Arm' })).toBe(
      'Crash: Arm',
    );
  });

  test('is the date of a crash without a note', () => {
    expect(getReason('maintenance', crash)).toBe('Crashed on 10 Jun 2026');
  });

  test('is the crash after a flight on the same day', () => {
    expect(getReason('maintenance', crash, crash.date)).not.toBeNull();
  });

  test('is not a crash that the drone has flown since', () => {
    expect(getReason('maintenance', crash, '2026-06-11')).toBeNull();
  });

  test('is the note of the change to the current status', () => {
    expect(getReason('grounded', grounding)).toBe('No props');
  });

  test('is not the note of a change to another status', () => {
    expect(getReason('retired', grounding)).toBeNull();
  });

  test('is absent for a Ready drone', () => {
    expect(getReason('ready', crash)).toBeNull();
  });
});

describe('the service status', () => {
  const getLabel = (droneFields, summaryFields) =>
    getServiceStatus(
      buildDrone(droneFields),
      buildSummary(summaryFields),
      TODAY,
    )?.label;

  test.each([
    [19, 'Service in 1 pack'],
    [20, 'Service due'],
    [21, 'Service due'],
  ])('after %i of 20 packs is %j', (packCountSinceService, expectedLabel) => {
    expect(
      getLabel({ serviceIntervalPacks: 20 }, { packCountSinceService }),
    ).toBe(expectedLabel);
  });

  test.each([
    ['2026-05-17', 'Service in 1 day'],
    ['2026-05-16', 'Service due'],
  ])('30 days from %s is %j', (lastServicedOn, expectedLabel) => {
    expect(getLabel({ serviceIntervalDays: 30 }, { lastServicedOn })).toBe(
      expectedLabel,
    );
  });

  test('counts days from the creation of a drone that had no service', () => {
    const createdAt = new Date('2026-06-05T12:00').toISOString();
    expect(getLabel({ serviceIntervalDays: 30, createdAt })).toBe(
      'Service in 20 days',
    );
  });

  test('names both intervals, and is due when either is reached', () => {
    const drone = { serviceIntervalPacks: 20, serviceIntervalDays: 30 };
    expect(getLabel(drone, { lastServicedOn: TODAY })).toBe(
      'Service in 20 packs or 30 days',
    );
    expect(getLabel(drone, { lastServicedOn: '2026-01-01' })).toBe(
      'Service due',
    );
  });

  test.each([
    ['without an interval', {}],
    ['for a retired drone', { status: 'retired', serviceIntervalPacks: 1 }],
  ])('is absent %s', (_, drone) => {
    expect(getLabel(drone, { packCountSinceService: 50 })).toBeUndefined();
  });
});
