import fc from 'fast-check';
import { buildRates, createRatesArbitrary } from '../../../test/rateBuilders';
import { areDefaultRates, createDefaultRates } from '../rates/rates';
import { RATE_TYPES } from '../rates/rateTypes';
import { parseCliOutput } from './parseCliOutput';
import {
  buildRateCommands,
  getRateCommandsUnavailableReason,
} from './rateCommands';

const SOFTWARE = { fcFirmware: 'Betaflight', fcVersion: '4.5.1' };
const ACTUAL_RATES = buildRates('Actual', 160, 850, 0.29);

test('the lines are the type, all ten values and save', () => {
  expect(buildRateCommands(SOFTWARE, ACTUAL_RATES)).toEqual({
    lines: [
      'set rates_type = ACTUAL',
      'set roll_rc_rate = 16',
      'set pitch_rc_rate = 16',
      'set yaw_rc_rate = 16',
      'set roll_srate = 85',
      'set pitch_srate = 85',
      'set yaw_srate = 85',
      'set roll_expo = 29',
      'set pitch_expo = 29',
      'set yaw_expo = 29',
      'set thr_expo = 0',
      'save',
    ],
    notices: [],
  });
});

test.each(RATE_TYPES)('%s lines parse back to the same rates', rateType => {
  fc.assert(
    fc.property(createRatesArbitrary(rateType), rates => {
      fc.pre(!areDefaultRates(rates));
      const { lines } = buildRateCommands(SOFTWARE, rates);
      expect(parseCliOutput(lines.join('\n')).rates).toEqual(rates);
    }),
  );
});

test.each([
  ['4.2.11', false],
  ['4.3.0', true],
])('Quick on %s sets the RC expo mode: %s', (fcVersion, isExpected) => {
  const { lines } = buildRateCommands(
    { ...SOFTWARE, fcVersion },
    buildRates('Quick', 1.2, 800, 0),
  );
  expect(lines.includes('set quickrates_rc_expo = OFF')).toBe(isExpected);
});

test('a value between steps is rounded and named', () => {
  const rates = {
    ...ACTUAL_RATES,
    yaw: { rcRate: 160, superRate: 675, expo: 0 },
  };
  expect(buildRateCommands(SOFTWARE, rates)).toEqual({
    lines: expect.arrayContaining(['set yaw_srate = 68']),
    notices: ['Yaw max rate is rounded from 675 to 680.'],
  });
});

test('a value that the firmware cannot hold is refused', () => {
  const rates = {
    ...buildRates('KISS', 1.2, 0.7, 0),
    roll: { rcRate: 1.2, superRate: 1, expo: 0 },
  };
  expect(buildRateCommands(SOFTWARE, rates)).toEqual({
    problems: ['Roll rate is 1, but the firmware holds 0 to 0.99.'],
  });
});

test.each([
  ['Betaflight', '3.2.5', 'Betaflight', false],
  ['Betaflight', '3.3.0', 'Raceflight', true],
  ['Betaflight', '4.0.6', 'KISS', false],
  ['Betaflight', '4.1', 'KISS', true],
  ['Betaflight', '4.1.7', 'Actual', false],
  ['Betaflight', 'v4.2', 'Actual', true],
  ['Betaflight', '2025.12.1-alpha', 'Quick', true],
  ['Betaflight', '', 'Actual', false],
  ['Betaflight', 'latest', 'Betaflight', false],
  ['Betaflight', '10.10.0', 'Actual', false],
  ['EmuFlight', '0.3.4', 'Actual', false],
  ['EmuFlight', '0.3.6', 'Actual', true],
  ['EmuFlight', '0.4.3', 'Quick', false],
  ['INAV', '4.1.0', 'Raceflight', false],
  ['KISS', '1.3', 'KISS', false],
  ['other', '4.5.1', 'Actual', false],
])(
  '%s %j can take %s rates: %s',
  (fcFirmware, fcVersion, rateType, isExpected) => {
    const rates = {
      ...createDefaultRates(rateType),
      yaw: { ...createDefaultRates(rateType).yaw, expo: 0.1 },
    };
    const reason = getRateCommandsUnavailableReason(
      { fcFirmware, fcVersion },
      rates,
    );
    expect(reason === null).toBe(isExpected);
  },
);

test('default rates give no lines', () => {
  expect(buildRateCommands(SOFTWARE, createDefaultRates('Actual'))).toEqual({
    problems: [expect.stringContaining('defaults')],
  });
});
