import { buildPack } from '../../../test/builders';
import { MILLISECONDS_PER_DAY } from '../dates';
import {
  countPacksInState,
  getStorageWarning,
  withChargeState,
  withFlight,
} from './chargeState';

const toTimestamp = localTime => new Date(localTime).toISOString();
const NOW = toTimestamp('2026-06-15T18:00');

function buildPackInState(chargeState, localTime) {
  return buildPack({
    chargeState,
    chargeStateChangedAt: toTimestamp(localTime),
  });
}

test('a new state is dated', () => {
  expect(withChargeState(buildPack(), 'charged', NOW)).toMatchObject({
    chargeState: 'charged',
    chargeStateChangedAt: NOW,
  });
});

test('setting the current state again keeps its date', () => {
  const pack = buildPack({ chargeState: 'charged' });
  expect(withChargeState(pack, 'charged', NOW)).toEqual(pack);
});

describe('a flight', () => {
  test.each(['charged', 'storage', 'used'])(
    'today makes a %s pack Used from now on',
    chargeState => {
      const pack = buildPackInState(chargeState, '2026-06-08T09:00');
      expect(withFlight(pack, '2026-06-15', NOW)).toMatchObject({
        chargeState: 'used',
        chargeStateChangedAt: NOW,
      });
    },
  );

  test('on an earlier day makes the pack Used from that day on', () => {
    const pack = buildPackInState('charged', '2026-06-08T09:00');
    expect(
      getStorageWarning(withFlight(pack, '2026-06-10', NOW), Date.parse(NOW)),
    ).toBe('Left used for 4 days');
  });

  test('before the day of the last charge leaves the pack Charged', () => {
    const pack = buildPackInState('charged', '2026-06-15T09:00');
    expect(withFlight(pack, '2026-06-14', NOW)).toEqual(pack);
  });
});

describe('the storage warning', () => {
  const THREE_DAYS = 3 * MILLISECONDS_PER_DAY;

  function getWarningAfter(milliseconds, fields) {
    const pack = buildPack({ ...fields, chargeStateChangedAt: NOW });
    return getStorageWarning(pack, Date.parse(NOW) + milliseconds);
  }

  test.each(['charged', 'used'])(
    'of a %s pack starts after more than three days',
    chargeState => {
      expect(getWarningAfter(THREE_DAYS, { chargeState })).toBeNull();
      expect(getWarningAfter(THREE_DAYS + 1, { chargeState })).toBe(
        `Left ${chargeState} for 3 days`,
      );
    },
  );

  test.each([
    { chargeState: 'storage' },
    { chargeState: 'charged', isRetired: true },
  ])('is absent for a pack with %j', fields => {
    expect(getWarningAfter(10 * THREE_DAYS, fields)).toBeNull();
  });
});

test('retired packs are not counted in a state', () => {
  const packs = [
    buildPack({ chargeState: 'charged' }),
    buildPack({ chargeState: 'charged', isRetired: true }),
    buildPack({ chargeState: 'used' }),
  ];
  expect(countPacksInState(packs, 'charged')).toBe(1);
});
