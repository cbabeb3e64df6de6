import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createImagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PATH =
  '/data/user/0/com.quadbay.app/cache/rn_image_picker_lib_temp_1.jpg';
const PICKED_RESPONSE = {
  assets: [{ uri: `file://${PATH}`, type: 'image/jpeg' }],
};

beforeEach(() => jest.resetAllMocks());

test('returns the path of the picked copy', async () => {
  launchImageLibrary.mockResolvedValue(PICKED_RESPONSE);
  expect(await createImagePicker().pickImage('library')).toEqual({
    status: 'picked',
    path: PATH,
  });
});

test('asks Android for the unconverted file', async () => {
  launchImageLibrary.mockResolvedValue(PICKED_RESPONSE);
  await createImagePicker().pickImage('library');
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    assetRepresentationMode: 'current',
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
])('maps %j to %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);
  expect(await createImagePicker().pickImage('camera')).toEqual({ status });
});

test('rejects with the message of any other error', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });
  await expect(createImagePicker().pickImage('library')).rejects.toThrow(
    'Unsupported file type',
  );
});

test('cancels a second call while the picker is open', async () => {
  launchImageLibrary.mockResolvedValue(PICKED_RESPONSE);
  const picker = createImagePicker();
  const results = await Promise.all([
    picker.pickImage('library'),
    picker.pickImage('library'),
  ]);
  expect(results.map(result => result.status)).toEqual(['picked', 'cancelled']);
});

test('opens again after an error', async () => {
  launchCamera
    .mockResolvedValueOnce({ errorCode: 'others' })
    .mockResolvedValueOnce(PICKED_RESPONSE);
  const picker = createImagePicker();
  await picker.pickImage('camera').catch(() => {});
  expect((await picker.pickImage('camera')).status).toBe('picked');
});
