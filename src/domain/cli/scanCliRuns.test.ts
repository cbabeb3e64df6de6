import fc from 'fast-check';
import { buildHeader, buildOutput, joinLines } from '../../../test/cliTexts';
import { compareCliTexts } from './compareCliTexts';
import { parseCliOutput } from './parseCliOutput';

const RATE_LINES = [
  'set thr_expo = 15',
  'set roll_expo = 20',
  'set roll_srate = 85',
  'set yaw_srate = 55',
  '',
];
const TEXTS = {
  diff: buildOutput(
    'Betaflight 4.5.11',
    'set motor_kv = 1750',
    'set craft_name = Fiver',
    'profile 0',
    'rateprofile 1',
    '',
    '# rateprofile 1',
    ...RATE_LINES,
  ),
  'diff all': buildOutput(
    'Betaflight 4.5.11',
    ...['set bat_capacity = 1300', 'profile 0', 'profile 1', 'profile 0'],
    ...[
      'rateprofile 0',
      'set yaw_srate = 40',
      'rateprofile 1',
      ...RATE_LINES,
      'rateprofile 2',
    ],
    ...['# restore original rateprofile selection', 'rateprofile 1'],
  ),
  'diff without a batch': joinLines(
    buildHeader('Betaflight 3.5.7'),
    'name Fiver',
    'profile 0',
    'rateprofile 0',
    '',
    ...RATE_LINES,
    '# ',
  ),
  'INAV diff': buildOutput(
    'INAV 7.1.2',
    'profile 1',
    'set rc_expo = 35',
    'set yaw_rate = 45',
    'battery_profile 1',
    'set battery_capacity = 3000',
  ),
};

test.each(Object.entries(TEXTS))(
  'a truncated %s gives each value right or not at all',
  (_, text) => {
    const whole = parseCliOutput(text);
    expect(whole.rates).not.toBeNull();
    for (let length = 0; length < text.length; length += 1) {
      const output = parseCliOutput(text.slice(0, length));
      for (const field of [
        'fcVersion',
        'craftName',
        'rates',
        'capacityMah',
        'motorKv',
      ]) {
        expect([null, whole[field]]).toContainEqual(output[field]);
      }
    }
  },
);

test('a text that stops inside a rate profile says so', () => {
  const text = TEXTS.diff.slice(0, TEXTS.diff.indexOf('set yaw_srate'));
  expect(parseCliOutput(text).activeRates.missingReason).toContain(
    'stops inside',
  );
});

const sampleLines = Object.values(TEXTS).flatMap(text => text.split('\n'));
const textArbitrary = fc
  .tuple(
    fc.array(
      fc.oneof(
        fc.constantFrom(
          ...sampleLines,
          'diff all',
          'save',
          '```',
          buildHeader('Betaflight 3.1.7'),
        ),
        fc.string({ unit: 'binary' }),
      ),
      { maxLength: 40, size: 'max' },
    ),
    fc.nat(2000),
  )
  .map(([lines, length]) => lines.join('\n').slice(0, length));

test('arbitrary text never throws and gives only finite rates', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      const { rates } = parseCliOutput(text);
      expect(JSON.parse(JSON.stringify(rates))).toEqual(rates);
    }),
    { numRuns: 1000 },
  );
});

test('arbitrary text has no changes against itself', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(compareCliTexts(text, text)).toEqual([]);
    }),
  );
});
