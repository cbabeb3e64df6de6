import { buildHeader, buildOutput, joinLines } from '../../../test/cliTexts';
import { parseCliOutput } from './parseCliOutput';

const BETAFLIGHT = 'Betaflight 4.5.1';
const parseLines = (firmware, ...lines) =>
  parseCliOutput(buildOutput(firmware, ...lines));
const parseProfile = (firmware, ...lines) =>
  parseLines(firmware, 'rateprofile 0', ...lines);

describe('defaults', () => {
  test.each([
    ['Betaflight 3.5.7', 'Betaflight', 1, 0.7],
    ['Betaflight 4.2.11', 'Betaflight', 1, 0.7],
    ['Betaflight 4.3.0', 'Actual', 70, 670],
    ['Betaflight 2026.6.2', 'Actual', 70, 670],
    ['EmuFlight 0.4.3', 'Betaflight', 1, 0.7],
    ['ButterFlight 3.5.0', 'Betaflight', 1, 0.7],
  ])('of %s are %s %d / %d', (firmware, rateType, rcRate, superRate) => {
    expect(parseProfile(firmware).rates).toMatchObject({
      rateType,
      yaw: { rcRate, superRate, expo: 0 },
    });
  });

  test('follow the version and not the rate type', () => {
    const { rates } = parseProfile(BETAFLIGHT, 'set rates_type = BETAFLIGHT');
    expect(rates.roll).toEqual({ rcRate: 0.07, superRate: 0.67, expo: 0 });
  });

  test('of an early 4.3.0 build are the old ones', () => {
    const text = joinLines(
      buildHeader('Betaflight 4.3.0', 'May  2 2021'),
      'rateprofile 0',
      'batch end',
    );
    expect(parseCliOutput(text).rates.rateType).toBe('Betaflight');
  });
});

describe('setting names', () => {
  test.each([
    ['Betaflight 3.1.7', 'rc_yaw_expo'],
    ['Betaflight 3.2.5', 'rc_expo_yaw'],
  ])('%s shares values between roll and pitch', (firmware, yawExpoName) => {
    const { rates } = parseProfile(
      firmware,
      'set rc_rate = 120',
      'set rc_rate_yaw = 90',
      'set rc_expo = 30',
      `set ${yawExpoName} = 10`,
    );
    expect(rates).toMatchObject({
      roll: { rcRate: 1.2, expo: 0.3 },
      pitch: { rcRate: 1.2, expo: 0.3 },
      yaw: { rcRate: 0.9, expo: 0.1 },
    });
  });

  test('INAV gives its Raceflight equivalent', () => {
    const { rates } = parseLines(
      'INAV 8.0.1',
      'control_profile 1',
      'set roll_rate = 70',
    );
    expect(rates).toMatchObject({
      rateType: 'Raceflight',
      roll: { rcRate: 700, superRate: 0, expo: 0.7 },
      yaw: { rcRate: 200, superRate: 0, expo: 0.2 },
    });
  });
});

test.each([
  ['EZ Tune', ['INAV 8.0.1', 'control_profile 1', 'set ez_enabled = ON']],
  ['this firmware', ['Rotorflight 4.3.0', 'rateprofile 0']],
  ['this firmware', ['Betaflight 3.0.1', 'rateprofile 0']],
  ['a rate type', [BETAFLIGHT, 'rateprofile 0', 'set rates_type = FUTURE']],
  [
    'not a whole number',
    [BETAFLIGHT, 'rateprofile 0', 'set roll_srate = 0.70'],
  ],
  ['before any rate profile', [BETAFLIGHT, 'profile 0']],
])('rates are unknown with the reason "%s"', (reason, lines) => {
  expect(parseLines(...lines).activeRates).toMatchObject({
    rates: null,
    missingReason: expect.stringContaining(reason),
  });
});

describe('profiles', () => {
  const profiles = [
    'rateprofile 0',
    'set rateprofile_name = Race',
    'set roll_srate = 43',
    'rateprofile 1',
    'rateprofile 2',
  ];

  test('are numbered from 1 and named', () => {
    const { rateProfiles } = parseLines(BETAFLIGHT, ...profiles);
    expect(rateProfiles.map(({ label }) => label)).toEqual([
      'Rate profile 1 · Race',
      'Rate profile 2',
      'Rate profile 3',
    ]);
  });

  test('the closing selector names the active one', () => {
    expect(parseLines(BETAFLIGHT, ...profiles, 'rateprofile 0')).toMatchObject({
      activeRateProfileIndex: 0,
      rates: { roll: { superRate: 430 } },
    });
  });

  test('none is active without the closing selector', () => {
    expect(parseLines(BETAFLIGHT, ...profiles)).toMatchObject({
      activeRateProfileIndex: null,
      rates: null,
    });
  });

  test('INAV counts from 1', () => {
    expect(parseLines('INAV 7.1.2', 'profile 2')).toMatchObject({
      activeRateProfileIndex: 1,
      rateProfiles: [{ index: 1, label: 'Control profile 2' }],
    });
  });

  test('in 3.1 the active one belongs to the active PID profile', () => {
    const output = parseLines(
      'Betaflight 3.1.7',
      ...[
        'profile 0',
        'rateprofile 1',
        'rateprofile 0',
        'rateprofile 1',
        'set roll_srate = 80',
        'rateprofile 1',
      ],
      ...[
        'profile 1',
        'rateprofile 0',
        'rateprofile 0',
        'rateprofile 1',
        'set roll_srate = 50',
        'rateprofile 0',
      ],
      'profile 0',
    );
    expect(output.activeRates).toMatchObject({
      label: 'PID profile 1, rate profile 2',
      rates: { roll: { superRate: 0.8 } },
    });
  });

  test('a later diff replaces an earlier one', () => {
    const text =
      buildOutput(BETAFLIGHT, 'rateprofile 0', 'set roll_srate = 90') +
      buildOutput(BETAFLIGHT, 'rateprofile 0');
    expect(parseCliOutput(text).rates.roll.superRate).toBe(670);
  });

  test('a line typed after a diff amends the active one', () => {
    const text =
      buildOutput(BETAFLIGHT, 'rateprofile 0', 'set roll_srate = 90') +
      joinLines('set roll_expo = 20');
    expect(parseCliOutput(text).rates.roll).toEqual({
      rcRate: 70,
      superRate: 900,
      expo: 0.2,
    });
  });

  test('one that precedes the header takes its defaults', () => {
    const text = joinLines(
      'rateprofile 0',
      'set roll_srate = 63',
      buildHeader('EmuFlight 0.3.1'),
    );
    expect(parseCliOutput(text).rates.roll).toEqual({
      rcRate: 1,
      superRate: 0.63,
      expo: 0,
    });
  });

  test('the prompt ends one in firmware that has no batch', () => {
    const text = `${joinLines(buildHeader('Betaflight 3.5.7'), 'rateprofile 0', '')}# `;
    expect(parseCliOutput(text).rates.roll.superRate).toBe(0.7);
  });
});

describe('a fragment without a header', () => {
  const lines = [
    'set rates_type = KISS',
    ...['rc_rate = 145', 'srate = 75'].flatMap(setting =>
      ['roll', 'pitch', 'yaw'].map(axis => `set ${axis}_${setting}`),
    ),
  ];

  test('gives rates when no default depends on the version', () => {
    expect(parseCliOutput(lines.join('\n')).rates.yaw).toEqual({
      rcRate: 1.45,
      superRate: 0.75,
      expo: 0,
    });
  });

  test.each(lines)('gives none without "%s"', omittedLine => {
    const text = joinLines(...lines.filter(line => line !== omittedLine));
    expect(parseCliOutput(text).rates).toBeNull();
  });

  test('gives none when its last number may lack a digit', () => {
    expect(parseCliOutput(lines.join('\n').slice(0, -1)).rates).toBeNull();
  });
});
