import { openSettings, request } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each(['library', 'camera'])(
  'allows the %s without a request',
  async source => {
    expect(await permissions.requestAccess(source)).toBe(true);
    expect(request).not.toHaveBeenCalled();
  },
);

test("opens the app's page in the system settings", async () => {
  await permissions.openSystemSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});
