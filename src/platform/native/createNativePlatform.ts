import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform as ReactNativePlatform } from 'react-native';
import type { Platform } from '../types';
import { clipboard } from './clipboard';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { getAppVersion, getRegionCode, useFontScale } from './deviceInfo';
import { dialogs } from './dialogs';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { createImagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { createPdfRenderer } from './pdfRenderer';
import { PdfViewer } from './PdfViewer';
import { permissions } from './permissions';
import { shareSheet } from './shareSheet';
import { openDatabase } from './sqlConnection';
import { setSystemTheme } from './systemTheme';

export function createNativePlatform(): Platform {
  return {
    openDatabase,
    keyValueStore: AsyncStorage,
    fileSystem,
    imagePicker: createImagePicker(),
    imageResizer,
    permissions,
    documentPicker,
    shareSheet,
    pdfRenderer: createPdfRenderer(),
    dialogs,
    haptics,
    clipboard,
    PdfViewer,
    DatePicker:
      ReactNativePlatform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    useFontScale,
    setSystemTheme,
    appVersion: getAppVersion(),
    regionCode: getRegionCode(Intl.DateTimeFormat().resolvedOptions().locale),
  };
}
