import { writeFile } from '@dr.pogodin/react-native-fs';
import { TurboModuleRegistry } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));

// Only the native module is replaced, so the library's Android code path runs.
const nativeModule = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
};
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockReturnValueOnce(nativeModule);
const { documentPicker } = require('./documentPicker');

const CONTENT_URI = 'content://com.android.providers.downloads.documents/7';

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

describe('pickFile', () => {
  beforeEach(() => {
    nativeModule.pick.mockResolvedValue([
      { uri: CONTENT_URI, name: '50% fleet.json', type: 'text/plain' },
    ]);
  });

  test('returns the path of a copy in the cache directory', async () => {
    nativeModule.keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/1/picked-file' },
    ]);
    expect(await documentPicker.pickFile()).toBe('/cache/1/picked-file');
    expect(nativeModule.keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri: CONTENT_URI, fileName: 'picked-file' }],
      destination: 'cachesDirectory',
    });
  });

  test('rejects when the copy resolves with an error', async () => {
    nativeModule.keepLocalCopy.mockResolvedValue([
      {
        status: 'error',
        copyError: 'No data was copied to the destination file',
      },
    ]);
    await expect(documentPicker.pickFile()).rejects.toThrow(
      'No data was copied',
    );
  });

  test('returns an empty file for an empty document', async () => {
    nativeModule.pick.mockResolvedValue([{ uri: CONTENT_URI, size: 0 }]);
    nativeModule.keepLocalCopy.mockResolvedValue([
      {
        status: 'error',
        copyError: 'No data was copied to the destination file',
      },
    ]);
    const path = await documentPicker.pickFile();
    expect(writeFile).toHaveBeenCalledWith(path, '');
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'returns null on %s',
    async code => {
      nativeModule.pick.mockRejectedValue(createCodedError(code));
      expect(await documentPicker.pickFile()).toBeNull();
    },
  );

  test('rejects on any other error', async () => {
    nativeModule.pick.mockRejectedValue(createCodedError('NULL_PRESENTER'));
    await expect(documentPicker.pickFile()).rejects.toThrow('NULL_PRESENTER');
  });
});

describe('saveFile', () => {
  const saveBackup = () =>
    documentPicker.saveFile('/cache/1/fleet.json', 'application/json');

  beforeEach(() => {
    nativeModule.saveDocument.mockResolvedValue({ uri: CONTENT_URI });
    nativeModule.writeDocuments.mockResolvedValue([
      { uri: CONTENT_URI, name: 'fleet.json', error: null },
    ]);
  });

  test('suggests the name and type of the file', async () => {
    await saveBackup();
    expect(nativeModule.saveDocument).toHaveBeenCalledWith(
      expect.objectContaining({
        sourceUris: ['file:///cache/1/fleet.json'],
        fileName: 'fleet.json',
        mimeType: 'application/json',
      }),
    );
  });

  test('returns true once the file is written', async () => {
    expect(await saveBackup()).toBe(true);
  });

  test('returns false on cancel', async () => {
    nativeModule.saveDocument.mockRejectedValue(
      createCodedError('OPERATION_CANCELED'),
    );
    expect(await saveBackup()).toBe(false);
  });

  test('rejects when the write resolves with an error', async () => {
    nativeModule.writeDocuments.mockResolvedValue([
      {
        uri: CONTENT_URI,
        error: 'No output stream found for destination file',
      },
    ]);
    await expect(saveBackup()).rejects.toThrow('No output stream');
  });
});
