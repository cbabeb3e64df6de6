import type { ComponentType } from 'react';

// Every path in this file is absolute, with no URI scheme and no percent-encoding.

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  query<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** No method except makeDirectory creates parent directories. */
export interface FileSystem {
  /** Persistent storage. No trailing slash. */
  documentsDirectory: string;
  /** Storage that the system may clear, and the only one that can be shared. No trailing slash. */
  cacheDirectory: string;
  /** Returns the URI under which an image component loads the file. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  getByteCount(path: string): Promise<number>;
  /** Recursive and idempotent. */
  makeDirectory(path: string): Promise<void>;
  /** Returns the names of the direct children. Rejects a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  /** destinationPath must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** destinationPath must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. Rejects a missing path. */
  remove(path: string): Promise<void>;
  /** Reads byteCount bytes from position. The range must be non-empty and inside the file. */
  readBase64(
    path: string,
    position: number,
    byteCount: number,
  ): Promise<string>;
  /** Appends the decoded bytes, and creates a missing file. */
  appendBase64(path: string, base64: string): Promise<void>;
  /** Decodes the whole file as UTF-8 in native code. */
  readText(path: string): Promise<string>;
  /** Appends the text as UTF-8, encoded in native code, and creates a missing file. */
  appendText(path: string, text: string): Promise<void>;
}

export type PhotoSource = 'library' | 'camera';

export type ImagePickResult =
  /** path is a temporary file that the caller removes. */
  | { status: 'picked'; path: string }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface ImagePicker {
  pickImage(source: PhotoSource): Promise<ImagePickResult>;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without metadata to the cache directory and returns its path.
   * Never upscales. quality ranges from 0 to 1.
   */
  resizeToJpeg(
    sourcePath: string,
    options: { maxLongEdge: number; quality: number },
  ): Promise<string>;
}

export interface Permissions {
  /** Resolves to whether the source may be opened. */
  requestAccess(source: PhotoSource): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to a copy in the cache directory, which the caller removes, or to null on cancel. */
  pickFile(): Promise<string | null>;
  /** Opens the system's save dialog. Resolves to false on cancel. */
  saveFile(path: string, mimeType: string): Promise<boolean>;
}

export interface ShareSheet {
  /**
   * path must be inside the cache directory, and must outlive the call.
   * Resolves to true only when the system confirms the share.
   */
  shareFile(path: string, mimeType: string): Promise<boolean>;
}

/** Dimensions in points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfRenderer {
  /** Resolves to a temporary file that the caller moves. Rejects on timeout. */
  renderPdf(html: string, page: PageLayout): Promise<string>;
}

export interface PdfViewerProps {
  path: string;
  onLoad(pageCount: number): void;
  onError(): void;
}

export interface DatePickerProps {
  label: string;
  /** Calendar dates, as YYYY-MM-DD. */
  value: string;
  maximumDate: string;
  isDark: boolean;
  onChange(date: string): void;
}

export interface DialogAction<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message: string;
  /** At most two, because an Android alert has three buttons. */
  actions: DialogAction<Value>[];
  cancelLabel: string;
}

export interface Dialogs {
  /** Resolves to the chosen action's value, or to null on cancel. */
  showDialog<Value>(request: DialogRequest<Value>): Promise<Value | null>;
}

export type HapticEffect = 'longPress' | 'success' | 'warning';

export interface Haptics {
  triggerEffect(effect: HapticEffect): void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

/** The device capabilities. The phone, the preview and the tests each hand one to App. */
export interface Platform {
  openDatabase(): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  permissions: Permissions;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  pdfRenderer: PdfRenderer;
  dialogs: Dialogs;
  haptics: Haptics;
  clipboard: Clipboard;
  /** Fills its parent and scrolls through the pages. */
  PdfViewer: ComponentType<PdfViewerProps>;
  /**
   * An invisible control that fills its parent, which draws the field.
   * A press opens the system's date picker.
   */
  DatePicker: ComponentType<DatePickerProps>;
  /** A hook that returns the system's text size factor; 1 is the default size. */
  useFontScale(): number;
  /** Makes the system's alerts, keyboard and pickers follow the app's theme. */
  setSystemTheme(theme: 'system' | 'light' | 'dark'): void;
  appVersion: string;
  /** ISO 3166 code of the device's region, such as "US", or null when it has none. */
  regionCode: string | null;
}
