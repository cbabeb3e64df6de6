import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { ImagePicker, ImagePickResult } from '../types';
import { toFilePath } from './fileUri';

const LAUNCH_FUNCTIONS = { library: launchImageLibrary, camera: launchCamera };

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // iOS then delivers RAW photos as JPEG. On Android, any mode but 'current'
  // re-encodes HEIC at full resolution, which the resizer does not need.
  assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
};

function toPickResult(response: ImagePickerResponse): ImagePickResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  const uri = response.assets?.[0]?.uri;
  if (uri === undefined) {
    throw new Error(
      response.errorMessage ?? 'The image picker returned no asset URI',
    );
  }
  return { status: 'picked', path: toFilePath(uri) };
}

export function createImagePicker(): ImagePicker {
  let isOpen = false;
  return {
    async pickImage(source) {
      // The library stores one callback, so a second launch would leave the first pending.
      if (isOpen) {
        return { status: 'cancelled' };
      }
      isOpen = true;
      try {
        return toPickResult(await LAUNCH_FUNCTIONS[source](PICKER_OPTIONS));
      } finally {
        isOpen = false;
      }
    },
  };
}
