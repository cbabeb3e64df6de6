import { getAppVersion, getRegionCode } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.0',
  getBuildNumber: () => '7',
}));

test('joins the version and the build number', () => {
  expect(getAppVersion()).toBe('1.2.0 (7)');
});

test.each([
  ['en-US', 'US'],
  ['zh-Hant-TW', 'TW'],
  ['en-CA-u-ca-gregory', 'CA'],
  ['es-419', null],
  ['de', null],
])('finds the region of %s to be %s', (locale, regionCode) => {
  expect(getRegionCode(locale)).toBe(regionCode);
});
