import { buildHeader, buildOutput, joinLines } from '../../../test/cliTexts';
import { parseCliOutput } from './parseCliOutput';

const BETAFLIGHT = 'Betaflight 4.5.1';
const parseLines = (firmware, ...lines) =>
  parseCliOutput(buildOutput(firmware, ...lines));

describe('firmware', () => {
  test.each([
    ['Betaflight 4.5.1', 'Betaflight', '4.5.1'],
    [
      'Betaflight 2025.12.3-alpha.FORK_V1',
      'Betaflight',
      '2025.12.3-alpha.FORK_V1',
    ],
    ['EmuFlight 0.4.1', 'EmuFlight', '0.4.1'],
    ['INAV 8.0.1', 'INAV', '8.0.1'],
    ['Rotorflight 4.3.0', 'other', '4.3.0'],
  ])('%s is %s %s', (firmware, fcFirmware, fcVersion) => {
    expect(parseLines(firmware)).toMatchObject({ fcFirmware, fcVersion });
  });

  test('a comment with a slash and a number is no header', () => {
    expect(parseCliOutput('# Tune / race 1.2.3\n').fcFirmware).toBeNull();
  });

  test('the last of two different builds is used alone', () => {
    const text =
      buildOutput('Betaflight 4.2.0', 'set name = Old') +
      buildOutput(BETAFLIGHT);
    expect(parseCliOutput(text)).toMatchObject({
      fcVersion: '4.5.1',
      craftName: null,
      hasOtherBuild: true,
    });
  });
});

describe('target', () => {
  test('is the board name', () => {
    expect(parseLines(BETAFLIGHT, 'board_name TESTF4').fcTarget).toBe('TESTF4');
  });

  test('is the header’s when the board name is empty', () => {
    expect(parseLines(BETAFLIGHT, 'board_name ').fcTarget).toBe('STM32F405');
  });
});

describe('craft name', () => {
  test.each([
    ['name Blue Falcon', 'Blue Falcon'],
    ['# name: Blue Falcon', 'Blue Falcon'],
    ['set name = Blue Falcon', 'Blue Falcon'],
    ['set craft_name = Spec 7"', 'Spec 7"'],
    ['set craft_name = Quad #2', 'Quad #2'],
    ['set craft_name = Quad # my first', 'Quad'],
    ['set craft_name = -', null],
    ['set name = ', null],
    ['# name', null],
    ['set pilot_name = Sam', null],
    ['#set craft_name = Vendor', null],
  ])('%j gives %j', (line, expectedName) => {
    expect(parseLines(BETAFLIGHT, line).craftName).toBe(expectedName);
  });

  test('survives a later output that has no profiles', () => {
    const text =
      buildOutput(BETAFLIGHT, 'set craft_name = Fiver', 'profile 0') +
      buildOutput(BETAFLIGHT, 'feature OSD');
    expect(parseCliOutput(text).craftName).toBe('Fiver');
  });
});

describe('cells, capacity and KV', () => {
  test('are read where they are set', () => {
    expect(
      parseLines(
        BETAFLIGHT,
        'set motor_kv = 1750',
        'set bat_capacity = 1300',
        'set force_battery_cell_count = 6',
      ),
    ).toMatchObject({ motorKv: 1750, capacityMah: 1300, cells: 6 });
  });

  test('are unknown at the values that mean unset', () => {
    expect(
      parseLines(
        BETAFLIGHT,
        'set motor_kv = 1960',
        'set bat_capacity = 0',
        'set force_battery_cell_count = 0',
      ),
    ).toMatchObject({ motorKv: null, capacityMah: null, cells: null });
  });

  const batteryProfiles = [
    'battery_profile 0',
    'set bat_capacity = 850',
    'battery_profile 1',
    'set bat_capacity = 1300',
  ];

  test('come from the active battery profile', () => {
    const output = parseLines(
      'Betaflight 2026.6.2',
      ...batteryProfiles,
      'battery_profile 0',
    );
    expect(output.capacityMah).toBe(850);
  });

  test('are unknown when no battery profile is known to be active', () => {
    expect(
      parseLines('Betaflight 2026.6.2', ...batteryProfiles).capacityMah,
    ).toBeNull();
  });

  const inavBattery = [
    'profile 1',
    'battery_profile 1',
    'set bat_cells = 4',
    'set battery_capacity = 3000',
  ];

  test('have names of their own in INAV', () => {
    expect(parseLines('INAV 7.1.2', ...inavBattery)).toMatchObject({
      cells: 4,
      capacityMah: 3000,
    });
  });

  test('leave out an INAV capacity in mWh', () => {
    const output = parseLines(
      'INAV 7.1.2',
      ...inavBattery,
      'set battery_capacity_unit = MWH',
    );
    expect(output.capacityMah).toBeNull();
  });

  test('leave out an INAV capacity whose unit may be truncated', () => {
    const text = joinLines(buildHeader('INAV 7.1.2'), ...inavBattery);
    expect(parseCliOutput(text).capacityMah).toBeNull();
  });
});

describe('noise', () => {
  const text = buildOutput(
    BETAFLIGHT,
    'set craft_name = Fiver',
    'profile 0',
    'rateprofile 1',
    'set roll_srate = 80',
    'set roll_expo = 20',
  );

  test.each([
    ['CRLF', text.replace(/\n/g, '\r\n')],
    ['CR', text.replace(/\n/g, '\r')],
    ['a byte order mark', `\ufeff${text}`],
    ['indentation and trailing spaces', text.replace(/\n/g, '  \n  ')],
    ['Markdown fences', `### My quad\n\`\`\`\n${text}\`\`\``],
    ['Markdown escapes', text.replace(/[#_=]/g, '\\$&')],
    ['a comment after a value', text.replace('80', '80 # faster')],
    ['an error line', text.replace('80', '80\n###ERROR: CORRUPTED CONFIG###')],
    ['a default in a comment', text.replace('80', '80\n#set roll_srate = 67')],
    ['upper-case names', text.replace('set roll_srate', 'SET ROLL_SRATE')],
    [
      'a reply to get',
      `${text}# get roll_srate\nroll_srate = 80\nrateprofile 1\nDefault value: 67\n`,
    ],
  ])('%s changes nothing', (_, noisyText) => {
    expect(parseCliOutput(noisyText)).toEqual(parseCliOutput(text));
  });
});
