import {
  appendFile,
  read,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { fileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  read: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('expo-file-system/legacy', () => ({
  readAsStringAsync: jest.fn(),
  writeAsStringAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('takes the byte count from stat', async () => {
  stat.mockResolvedValue({ path: '/cache/a', size: 4096 });
  expect(await fileSystem.getByteCount('/cache/a')).toBe(4096);
});

test('passes the length before the position when reading a range', async () => {
  await fileSystem.readBase64('/cache/a', 300, 12);
  expect(read).toHaveBeenCalledWith('/cache/a', 12, 300, 'base64');
});

test('appends base64 as bytes', async () => {
  await fileSystem.appendBase64('/cache/a', 'w7w=');
  expect(appendFile).toHaveBeenCalledWith('/cache/a', 'w7w=', 'base64');
});

test('reads text through expo-file-system, by URI', async () => {
  readAsStringAsync.mockResolvedValue('ü');
  expect(await fileSystem.readText('/cache/a b')).toBe('ü');
  expect(readAsStringAsync).toHaveBeenCalledWith('file:///cache/a%20b');
});

describe('appendText', () => {
  test('appends the bytes that expo-file-system encoded', async () => {
    readFile.mockResolvedValue('w7w=');
    await fileSystem.appendText('/cache/a', 'ü');
    const [encodedPath] = readFile.mock.lastCall;
    expect(writeAsStringAsync).toHaveBeenCalledWith(
      `file://${encodedPath}`,
      'ü',
    );
    expect(appendFile).toHaveBeenCalledWith('/cache/a', 'w7w=', 'base64');
  });

  test('uses a separate temporary file for each concurrent call', async () => {
    await Promise.all([
      fileSystem.appendText('/cache/a', '1'),
      fileSystem.appendText('/cache/b', '2'),
    ]);
    const [[firstUri], [secondUri]] = writeAsStringAsync.mock.calls;
    expect(firstUri).not.toBe(secondUri);
  });

  test('rejects and removes its temporary file when the disk is full', async () => {
    appendFile.mockRejectedValue(new Error('write failed: ENOSPC'));
    await expect(fileSystem.appendText('/cache/a', 'ü')).rejects.toThrow(
      'ENOSPC',
    );
    expect(unlink).toHaveBeenCalledWith(readFile.mock.lastCall[0]);
  });
});
