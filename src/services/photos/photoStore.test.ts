import { createTestPlatform } from '../../../test/fakes/testPlatform';
import { MAX_PHOTO_BYTES } from '../../domain/limits';
import { createPhotoStore } from './photoStore';

const SOURCE_PATH = '/cache/source';

async function createStore(sourceByteCount: number) {
  const { fileSystem, imageResizer } = await createTestPlatform();
  fileSystem.writeBytes(SOURCE_PATH, new Uint8Array(sourceByteCount));
  return createPhotoStore(fileSystem, imageResizer);
}

test('the same image gets a new file name each time', async () => {
  const store = await createStore(1);

  await store.importPhoto(SOURCE_PATH);
  await store.importPhoto(SOURCE_PATH);

  expect(await store.listFileNames()).toHaveLength(2);
});

test('a photo that a backup could not import is not stored', async () => {
  const store = await createStore(MAX_PHOTO_BYTES + 1);

  await expect(store.importPhoto(SOURCE_PATH)).rejects.toThrow('too large');

  expect(await store.listFileNames()).toEqual([]);
});
