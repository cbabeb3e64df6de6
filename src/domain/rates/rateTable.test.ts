import { buildFullDrone } from '../../../test/builders';
import { createDefaultRates } from './rates';
import { buildRateTable, describeRates } from './rateTable';

test.each([
  ['Actual', 'Centre sensitivity|Max rate|Expo', '70|670|0|670'],
  ['Betaflight', 'RC rate|Super rate|Expo', '1.0|0.7|0|667'],
  ['KISS', 'RC rate|Rate|RC curve', '1.0|0.7|0|667'],
  ['Raceflight', 'Rate|Acro+|Expo', '370|80|50|666'],
  ['Quick', 'RC rate|Max rate|Expo', '1.0|670|0|670'],
])('%s has the columns %s and the defaults %s', (rateType, labels, cells) => {
  const table = buildRateTable(createDefaultRates(rateType));

  expect(table.columnLabels.join('|')).toBe(`${labels}|Full stick °/s`);
  expect(table.rows[0].cells.join('|')).toBe(cells);
});

test('each row holds the values of its own axis', () => {
  const { rows } = buildRateTable(buildFullDrone().rates);

  expect(rows.map(({ label, cells }) => [label, ...cells].join(' '))).toEqual([
    'Roll 160 850 0.54 850',
    'Pitch 150 760 0.5 760',
    'Yaw 180 600 0.3 600',
  ]);
});

test('rates are described by their full-stick speeds, or as Default', () => {
  expect(describeRates(buildFullDrone().rates)).toBe(
    'Actual · 850 / 760 / 600 °/s',
  );
  expect(describeRates(createDefaultRates('KISS'))).toBe('KISS · Default');
});
