import { redactCliText } from './redactCliText';

const SECRET_SETTINGS = `expresslrs_uid frsky_spi_tx_id frsky_spi_bind_hop_data
  frsky_d_tx_id frsky_d_bind_hop_data flysky_spi_tx_id flysky_spi_rf_channels
  spektrum_spi_mfg_id pilot_name display_name craft_name name
  gps_lap_timer_gate_lat gps_lap_timer_gate_lon frsky_default_lat
  frsky_default_long frsky_default_latitude timezone_offset_minutes tz_offset
  stats_total_flights`.split(/\s+/);

test.each(SECRET_SETTINGS)('%s is removed in every form', name => {
  const lines = [
    `set ${name} = 12`,
    `#set ${name} = 12`,
    `${name} = 12`,
    `  SET ${name.toUpperCase()}=12`,
    `set ${name.replace(/_/g, '\\_')} \\= 12`,
    `###ERROR: CORRUPTED CONFIG: set ${name} = 12###`,
  ];
  expect(redactCliText(lines.join('\n'))).toEqual({
    text: '',
    removedLineCount: lines.length,
  });
});

test.each([
  'mcu_id 0123456789abcdef01234567',
  '# mcu_id 0123456789abcdef01234567',
  'signature 0123',
  'name Blue Falcon',
  '# name: Blue Falcon',
  '# Binding phrase: secret',
  'waypoint insert 0 51.5 -0.1',
  'wp 0 1 515000000 -1000000 5000 0 0 0 0',
  'safehome 0 1 515000000 -1000000',
  'geozone vertex 0 0 515000000 -1000000',
])('%j is removed', line => {
  expect(redactCliText(line).text).toBe('');
});

test.each([
  'set osd_pilot_name_pos = 341',
  'set rateprofile_name = Race',
  'set nav_wp_radius = 100',
  'board_name TESTF4',
  '# name',
  '# safehome',
])('%j is kept', line => {
  expect(redactCliText(line)).toEqual({ text: line, removedLineCount: 0 });
});

test('the wrapped rest of a secret list is removed', () => {
  const text = 'set frsky_spi_bind_hop_data = 1,2,\n3,4,5\nsave\n';
  expect(redactCliText(text).text).toBe('save\n');
});

test('the default in a reply to get is removed', () => {
  const text =
    'expresslrs_uid = 1,2\nArray length: 6\nDefault value: 3,4\n\nsave';
  expect(redactCliText(text).text).toBe('\nsave');
});

test.each(['\r\n', '\r'])('the line ending %j is kept', ending => {
  const text = ['feature GPS', 'mcu_id 01', 'save', ''].join(ending);
  expect(redactCliText(text).text).toBe(
    ['feature GPS', 'save', ''].join(ending),
  );
});
