import { request } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['library', 'ios.permission.PHOTO_LIBRARY'],
  ['camera', 'ios.permission.CAMERA'],
])('requests the %s as %s', async (source, permission) => {
  await permissions.requestAccess(source);
  expect(request).toHaveBeenLastCalledWith(permission);
});

// The library reports a Screen Time restriction as "unavailable".
test.each([
  ['granted', true],
  ['limited', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('maps the status %s to %s', async (status, isAllowed) => {
  request.mockResolvedValueOnce(status);
  expect(await permissions.requestAccess('library')).toBe(isAllowed);
});
