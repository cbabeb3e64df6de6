import { launchImageLibrary } from 'react-native-image-picker';
import { createImagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

test('asks iOS for the most compatible format', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  await createImagePicker().pickImage('library');
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
  });
});

test('rejects an error that has no message', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
  await expect(createImagePicker().pickImage('library')).rejects.toThrow(
    'no asset URI',
  );
});
