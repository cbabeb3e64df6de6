import { buildOutput } from '../../../test/cliTexts';
import { getMissingRatesReason, listCliProposals } from './cliProposals';
import { parseCliOutput } from './parseCliOutput';

const BETAFLIGHT = 'Betaflight 4.5.1';

function findProposal(field, text, rateProfileIndex = 0) {
  return listCliProposals(parseCliOutput(text), rateProfileIndex).find(
    proposal => proposal.field === field,
  );
}

test('only the fields that the text gives are proposed', () => {
  const output = parseCliOutput(
    buildOutput(BETAFLIGHT, 'set bat_capacity = 850'),
  );
  expect(listCliProposals(output, null).map(({ field }) => field)).toEqual([
    'fcFirmware',
    'fcVersion',
    'fcTarget',
    'capacityMah',
  ]);
});

describe('without an active profile', () => {
  const text = buildOutput(
    BETAFLIGHT,
    'rateprofile 0',
    'rateprofile 1',
    'set roll_srate = 90',
  );

  test('the pilot is asked to choose', () => {
    expect(getMissingRatesReason(parseCliOutput(text), null)).toContain(
      'Choose',
    );
  });

  test('the chosen profile is proposed', () => {
    expect(findProposal('rates', text, 1).value.roll.superRate).toBe(900);
  });
});

test.each([
  ['cells', 'set force_battery_cell_count = 14', 'Quadbay takes 1 to 12S.'],
  ['capacityMah', 'set bat_capacity = 20', 'Quadbay takes 50 to 30,000 mAh.'],
  ['motorKv', 'set motor_kv = 50', 'Quadbay takes 100 to 60,000 KV.'],
  ['throttleExpo', 'set thr_expo = 120', 'Quadbay takes 0 to 1.'],
  [
    'rates',
    'set yaw_srate = 255',
    'Yaw max rate is 2550, and Quadbay takes 0 to 2,000 °/s.',
  ],
  [
    'name',
    `set craft_name = ${'x'.repeat(61)}`,
    'Longer than the 60 characters that Quadbay keeps.',
  ],
])('%s outside the limits has a problem', (field, line, expectedProblem) => {
  const text = buildOutput(BETAFLIGHT, 'rateprofile 0', line);
  expect(findProposal(field, text).problem).toBe(expectedProblem);
});

test('a bad throttle expo does not block the rates', () => {
  const text = buildOutput(BETAFLIGHT, 'rateprofile 0', 'set thr_expo = 120');
  expect(findProposal('rates', text).problem).toBeNull();
});

test.each([
  [
    'rates',
    'roll at 600 °/s',
    [BETAFLIGHT, 'rateprofile 0', 'set roll_rate_limit = 600'],
  ],
  [
    'rates',
    'RC expo mode',
    [
      BETAFLIGHT,
      'rateprofile 0',
      'set rates_type = QUICK',
      'set quickrates_rc_expo = ON',
    ],
  ],
  ['rates', 'Raceflight equivalent', ['INAV 7.1.2', 'profile 1']],
  [
    'rates',
    'rate dynamics',
    ['EmuFlight 0.3.2', 'rateprofile 0', 'set rate_center_weight = 35'],
  ],
  [
    'throttleExpo',
    'Throttle mid is 0.30',
    [BETAFLIGHT, 'rateprofile 0', 'set thr_mid = 30'],
  ],
  ['fcFirmware', 'Rotorflight', ['Rotorflight 4.3.0']],
  ['fcTarget', 'only the processor', [BETAFLIGHT]],
])('%s points out "%s"', (field, notice, lines) => {
  expect(findProposal(field, buildOutput(...lines)).notices).toEqual([
    expect.stringContaining(notice),
  ]);
});

test('a diff from a board with default rates of its own is pointed out', () => {
  const text = buildOutput('Betaflight 3.5.7', 'rateprofile 0').replace(
    'STM32F405',
    'ALIENWHOOPF4',
  );
  expect(findProposal('rates', text).notices).toEqual([
    expect.stringContaining('dump all'),
  ]);
});

test('settings that leave the curve alone have no notice', () => {
  const text = buildOutput(
    BETAFLIGHT,
    'rateprofile 0',
    'set roll_rate_limit = 1998',
    'set quickrates_rc_expo = ON',
  );
  expect(findProposal('rates', text).notices).toEqual([]);
});
