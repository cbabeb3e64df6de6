import { Buffer } from 'buffer';
import { useEffect } from 'react';
import { TextInput, View } from 'react-native';
import initSqlJs, { type Database } from 'sql.js';
import type {
  DatePickerProps,
  DialogRequest,
  HapticEffect,
  ImagePickResult,
  PdfViewerProps,
  Platform,
} from '../../src/platform/types';
import { createFaultInjector, type FaultInjector } from './faultInjector';
import {
  createMemoryFileSystem,
  type MemoryFileSystem,
} from './memoryFileSystem';
import { createSqlJsConnection } from './sqlJsConnection';

export interface OpenDialog extends DialogRequest<unknown> {
  chooseAction(label: string): void;
}

/** What a test sets for the device to answer, and what the device has received. */
export interface DeviceState {
  isPhotoAccessGranted: boolean;
  /** The image that the picker returns, or its result without an image. */
  pickedImage: Uint8Array | Exclude<ImagePickResult, { status: 'picked' }>;
  /** The file that the document picker returns. null cancels. */
  pickedFile: Uint8Array | null;
  /** Whether the system confirms a share or a save. */
  isShareConfirmed: boolean;
  clipboardText: string;
  dialog: OpenDialog | null;
  sharedPaths: string[];
  savedPaths: string[];
  renderedHtml: string[];
  hapticEffects: HapticEffect[];
  systemSettingsOpenCount: number;
  systemTheme: string;
}

export interface TestPlatform extends Platform {
  fileSystem: MemoryFileSystem;
  sqlDatabase: Database;
  storedItems: Map<string, string>;
  faults: FaultInjector;
  device: DeviceState;
}

function TestPdfViewer({ path, onLoad }: PdfViewerProps) {
  useEffect(() => onLoad(1), [onLoad]);
  return <View accessible accessibilityLabel="PDF preview" testID={path} />;
}

function TestDatePicker({ label, value, onChange }: DatePickerProps) {
  return (
    <TextInput
      accessibilityLabel={label}
      value={value}
      onChangeText={onChange}
    />
  );
}

/** Creates a device with empty storage. Handing it to a second App simulates a restart. */
export async function createTestPlatform(): Promise<TestPlatform> {
  const sqlDatabase = new (await initSqlJs()).Database();
  const faults = createFaultInjector();
  const fileSystem = createMemoryFileSystem(faults);
  const storedItems = new Map<string, string>();
  const device: DeviceState = {
    isPhotoAccessGranted: true,
    pickedImage: Buffer.from('picked image'),
    pickedFile: null,
    isShareConfirmed: true,
    clipboardText: '',
    dialog: null,
    sharedPaths: [],
    savedPaths: [],
    renderedHtml: [],
    hapticEffects: [],
    systemSettingsOpenCount: 0,
    systemTheme: 'system',
  };
  let cacheFileCount = 0;

  function writeCacheFile(bytes: Uint8Array): string {
    cacheFileCount += 1;
    const path = `${fileSystem.cacheDirectory}/file-${cacheFileCount}`;
    fileSystem.writeBytes(path, bytes);
    return path;
  }

  return {
    sqlDatabase,
    storedItems,
    faults,
    device,
    fileSystem,
    async openDatabase() {
      // A killed process loses its open transaction. The savepoint makes sure that there is one.
      sqlDatabase.exec('SAVEPOINT restart; ROLLBACK');
      return createSqlJsConnection(sqlDatabase, faults);
    },
    keyValueStore: {
      async getItem(key) {
        faults.checkOperation(`item get ${key}`);
        return storedItems.get(key) ?? null;
      },
      async setItem(key, value) {
        faults.checkOperation(`item set ${key}`);
        storedItems.set(key, value);
      },
      async removeItem(key) {
        faults.checkOperation(`item remove ${key}`);
        storedItems.delete(key);
      },
    },
    imagePicker: {
      pickImage: async () =>
        'status' in device.pickedImage
          ? device.pickedImage
          : { status: 'picked', path: writeCacheFile(device.pickedImage) },
    },
    imageResizer: {
      async resizeToJpeg(sourcePath, { maxLongEdge }) {
        faults.checkOperation(`image resize ${maxLongEdge} ${sourcePath}`);
        return writeCacheFile(fileSystem.readBytes(sourcePath));
      },
    },
    permissions: {
      requestAccess: async () => device.isPhotoAccessGranted,
      async openSystemSettings() {
        device.systemSettingsOpenCount += 1;
      },
    },
    documentPicker: {
      pickFile: async () =>
        device.pickedFile && writeCacheFile(device.pickedFile),
      async saveFile(path) {
        device.savedPaths.push(path);
        return device.isShareConfirmed;
      },
    },
    shareSheet: {
      async shareFile(path) {
        if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
          throw new Error(`path ${path} is outside the cache directory`);
        }
        device.sharedPaths.push(path);
        return device.isShareConfirmed;
      },
    },
    pdfRenderer: {
      async renderPdf(html) {
        faults.checkOperation('pdf render');
        device.renderedHtml.push(html);
        return writeCacheFile(Buffer.from('%PDF-1.4'));
      },
    },
    dialogs: {
      showDialog: request =>
        new Promise(resolve => {
          device.dialog = {
            ...request,
            chooseAction(label) {
              const action = request.actions.find(item => item.label === label);
              if (!action && label !== request.cancelLabel) {
                throw new Error(
                  `Dialog "${request.title}" has no action "${label}"`,
                );
              }
              device.dialog = null;
              resolve(action ? action.value : null);
            },
          };
        }),
    },
    haptics: { triggerEffect: effect => device.hapticEffects.push(effect) },
    clipboard: {
      getText: async () => device.clipboardText,
      async setText(text) {
        device.clipboardText = text;
      },
    },
    PdfViewer: TestPdfViewer,
    DatePicker: TestDatePicker,
    useFontScale: () => 1,
    setSystemTheme(theme) {
      device.systemTheme = theme;
    },
    appVersion: '1.0.0 (1)',
    regionCode: 'GB',
  };
}
