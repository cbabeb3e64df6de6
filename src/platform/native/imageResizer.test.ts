import { ImageManipulator } from 'expo-image-manipulator';
import { imageResizer } from './imageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockManipulator(width, height) {
  const sourceImage = { width, height, release: jest.fn() };
  const resizedImage = {
    saveAsync: jest.fn(async () => ({
      uri: 'file:///cache/ImageManipulator/1.jpg',
    })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest
      .fn()
      .mockResolvedValueOnce(sourceImage)
      .mockResolvedValueOnce(resizedImage),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, sourceImage, resizedImage };
}

function resizePhoto() {
  return imageResizer.resizeToJpeg('/cache/my quad.heic', {
    maxLongEdge: 1600,
    quality: 0.8,
  });
}

test.each([
  ['a landscape photo', 4032, 3024, 1600, 1200],
  ['a portrait photo', 3024, 4032, 1200, 1600],
  ['a photo with a fractional short edge', 3000, 2000, 1600, 1067],
  ['a small photo', 800, 600, 800, 600],
  ['a one-pixel strip', 9000, 1, 1600, 1],
])(
  'sizes %s of %d × %d as %d × %d',
  async (_name, sourceWidth, sourceHeight, width, height) => {
    const { context } = mockManipulator(sourceWidth, sourceHeight);
    await resizePhoto();
    expect(context.resize).toHaveBeenCalledWith({ width, height });
  },
);

test('takes a path and returns a path', async () => {
  mockManipulator(800, 600);
  expect(await resizePhoto()).toBe('/cache/ImageManipulator/1.jpg');
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(
    'file:///cache/my%20quad.heic',
  );
});

test('saves a JPEG at the given quality', async () => {
  const { resizedImage } = mockManipulator(800, 600);
  await resizePhoto();
  expect(resizedImage.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.8,
  });
});

test('releases every native object when saving fails', async () => {
  const { context, sourceImage, resizedImage } = mockManipulator(800, 600);
  resizedImage.saveAsync.mockRejectedValue(new Error('Writing failed'));
  await expect(resizePhoto()).rejects.toThrow('Writing failed');
  for (const nativeObject of [context, sourceImage, resizedImage]) {
    expect(nativeObject.release).toHaveBeenCalledTimes(1);
  }
});
