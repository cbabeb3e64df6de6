import { readdir, unlink } from '@dr.pogodin/react-native-fs';
import { removeStaleCacheFiles } from './staleCacheFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test.each([
  'rn_image_picker_lib_temp_0b9c2f6e-51d4-4c0a-9d53-7e1f2a3b4c5d.jpg',
  'ImageManipulator',
  '0b9c2f6e-51d4-4c0a-9d53-7e1f2a3b4c5d',
  '0B9C2F6E-51D4-4C0A-9D53-7E1F2A3B4C5D',
  'quadbay-temporary-0b9c2f6e4821.pdf',
])('removes %s', async name => {
  readdir.mockResolvedValue([name]);
  await removeStaleCacheFiles();
  expect(unlink).toHaveBeenCalledWith(`/cache/${name}`);
});

test('keeps the directories of the services and the system', async () => {
  readdir.mockResolvedValue(['temporary', 'WebView', 'com.quadbay.app']);
  await removeStaleCacheFiles();
  expect(unlink).not.toHaveBeenCalled();
});

test('resolves when a removal fails', async () => {
  readdir.mockResolvedValue(['ImageManipulator']);
  unlink.mockRejectedValue(new Error('File does not exist'));
  await expect(removeStaleCacheFiles()).resolves.toBeUndefined();
});

test('resolves when the system has removed the cache directory', async () => {
  readdir.mockRejectedValue(new Error('Folder does not exist'));
  await expect(removeStaleCacheFiles()).resolves.toBeUndefined();
});
