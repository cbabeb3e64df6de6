import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { Permissions } from '../types';

export const permissions: Permissions = {
  async requestAccess(source) {
    // Android's photo picker and camera intent need no permission.
    if (Platform.OS === 'android') {
      return true;
    }
    const status = await request(
      source === 'camera'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.IOS.PHOTO_LIBRARY,
    );
    return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
  },
  openSystemSettings: () => openSettings('application'),
};
