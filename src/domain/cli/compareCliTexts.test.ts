import { buildHeader, buildOutput, joinLines } from '../../../test/cliTexts';
import { compareCliTexts, listComparisonNotices } from './compareCliTexts';

const BETAFLIGHT = 'Betaflight 4.5.1';
const PROFILES = ['profile 0', 'rateprofile 0'];

const buildDiff = (...lines) => buildOutput(BETAFLIGHT, ...lines);
const buildDump = (...lines) => `# dump\n${buildDiff(...lines)}`;

function listRows(beforeText, afterText) {
  return compareCliTexts(beforeText, afterText).flatMap(({ title, changes }) =>
    changes.map(
      ({ name, before, after }) => `${title} | ${name} | ${before} | ${after}`,
    ),
  );
}

test('changes are listed under their profile', () => {
  const buildText = value =>
    buildDiff(
      `set small_angle = ${value}`,
      'profile 1',
      `set p_roll = ${value}`,
      'rateprofile 0',
      `set roll_srate = ${value}`,
      'battery_profile 2',
      `set bat_capacity = ${value}`,
    );
  expect(listRows(buildText(50), buildText(60))).toEqual([
    'PID profile 2 | p_roll | 50 | 60',
    'Rate profile 1 | roll_srate | 50 | 60',
    'Battery profile 3 | bat_capacity | 50 | 60',
    'Global settings | small_angle | 50 | 60',
  ]);
});

test.each([
  ['set small_angle = 180', 'Global settings | small_angle | 180 | default'],
  ['feature -GPS', 'Features | feature GPS | OFF | default'],
  ['serial 0 64 115200', 'Ports | serial UART1 | 64 115200 | default'],
  ['aux 1 0 0 1700 2100', 'Modes | aux 1 | 0 0 1700 2100 | default'],
  ['resource MOTOR 1 B07', 'Other commands | resource MOTOR 1 | B07 | default'],
  [
    'set expresslrs_uid = 1,2,3',
    'Global settings | expresslrs_uid | hidden | default',
  ],
  ['safehome 0 1 515 -10', 'Other commands | safehome 0 | hidden | default'],
])('%j that a diff omits reads default', (line, expectedRow) => {
  expect(
    listRows(buildDiff(line, ...PROFILES), buildDiff(...PROFILES)),
  ).toEqual([expectedRow]);
});

test('a changed secret is listed without its values', () => {
  expect(listRows(buildDiff('mcu_id 01'), buildDiff('mcu_id 02'))).toEqual([
    'Flight controller | mcu_id | hidden | hidden',
  ]);
});

test('a change of firmware is listed', () => {
  expect(listRows(buildOutput('Betaflight 4.4.3'), buildDiff())).toEqual([
    'Flight controller | Firmware | Betaflight 4.4.3 | Betaflight 4.5.1',
  ]);
});

test('a change of the active profile is listed', () => {
  expect(
    listRows(buildDiff('rateprofile 0'), buildDiff('rateprofile 1')),
  ).toEqual([
    'Flight controller | Rate profile in use | Rate profile 1 | Rate profile 2',
  ]);
});

test.each([
  ['set name = Fiver', 'set craft_name = Fiver'],
  ['serial 1 64 115200', 'serial UART2 64 115200'],
  ['mmix 0  1.000 -1.000', 'mmix 0 1.000 -1.000 # front'],
  ['mcu_id 01', ''],
])('%j and %j are no change', (beforeLine, afterLine) => {
  expect(
    listRows(
      buildDiff(beforeLine, ...PROFILES),
      buildDiff(afterLine, ...PROFILES),
    ),
  ).toEqual([]);
});

test('INAV’s mixer lines belong to their mixer profile', () => {
  const buildText = rate =>
    buildOutput(
      'INAV 8.0.1',
      'control_profile 1',
      'mixer_profile 1',
      `smix 0 1 0 ${rate}`,
    );
  expect(listRows(buildText(50), buildText(80))).toEqual([
    'Mixer profile 1 | smix 0 | 1 0 50 | 1 0 80',
  ]);
});

describe('what a text does not cover is not called default', () => {
  test('a profile that is not printed', () => {
    const after = buildDiff(
      'profile 0',
      'profile 1',
      'set p_roll = 50',
      'set p_yaw = 50',
      'profile 0',
    );
    expect(listRows(buildDiff('profile 0'), after)).toEqual([
      'PID profile 2 | 2 settings not compared | not in this text | listed',
    ]);
  });

  test('a truncated section', () => {
    const before = buildDiff('set small_angle = 180', ...PROFILES);
    const after = `${joinLines(buildHeader(BETAFLIGHT))}set small_angle = 18`;
    expect(listRows(before, after)).toEqual([
      'Global settings | 1 setting not compared | listed | not in this text',
    ]);
  });
});

describe('a diff against a dump', () => {
  test('leaves out values that may be the default', () => {
    const dump = buildDump(
      'feature -GPS',
      'set small_angle = 25',
      'profile 0',
      'set p_roll = 45',
      'rateprofile 0',
      'set roll_srate = 67',
    );
    expect(listRows(buildDiff(...PROFILES), dump)).toEqual([]);
  });

  test('lists rates and PIDs that differ from their default', () => {
    const dump = buildDump(
      'profile 0',
      'set p_roll = 52',
      'rateprofile 0',
      'set roll_srate = 80',
    );
    expect(listRows(buildDiff(...PROFILES), dump)).toEqual([
      'PID profile 1 | p_roll | default | 52',
      'Rate profile 1 | roll_srate | default | 80',
    ]);
  });

  test('recognizes a dump without its echo', () => {
    expect(
      listComparisonNotices(
        buildDiff(...PROFILES),
        buildDiff('rxfail 0 a', ...PROFILES),
      ),
    ).toEqual([expect.stringContaining('only the dump lists')]);
  });
});

test('a setting that a dump lacks reads not listed', () => {
  expect(
    listRows(
      buildDump('set old_filter = 1', ...PROFILES),
      buildDump(...PROFILES),
    ),
  ).toEqual(['Global settings | old_filter | 1 | not listed']);
});

test('diffs of two versions warn that their defaults can differ', () => {
  expect(
    listComparisonNotices(buildOutput('Betaflight 4.2.0'), buildDiff()),
  ).toEqual([expect.stringContaining('may not be the same value')]);
});
