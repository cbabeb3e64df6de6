import { TurboModuleRegistry } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));

// Only the native module is replaced, so the library's iOS code path runs.
const nativeModule = { pick: jest.fn(), writeDocuments: jest.fn() };
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockReturnValueOnce(nativeModule);
const { documentPicker } = require('./documentPicker');

test('returns null on a cancellation that is not an Error instance', async () => {
  nativeModule.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documentPicker.pickFile()).toBeNull();
});

test('saves a copy, so that the source file stays in the cache', async () => {
  nativeModule.writeDocuments.mockResolvedValue([
    {
      uri: 'file:///private/var/mobile/fleet.json',
      name: 'fleet.json',
      error: null,
    },
  ]);
  expect(
    await documentPicker.saveFile('/cache/fleet.json', 'application/json'),
  ).toBe(true);
  expect(nativeModule.writeDocuments).toHaveBeenCalledWith(
    expect.objectContaining({ copy: true }),
  );
});
