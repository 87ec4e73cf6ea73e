import type {AxiosAdapter} from 'axios';
import type {ComponentType, Ref} from 'react';
import type {BluetoothClient, TcpClient} from './printerTransports';
import type {SqliteDriver} from './sqlite';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface WebSocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, also when the connection could not be opened. */
  onClose(): void;
}

export interface WebSocketConnection {
  send(text: string): void;
  close(): void;
}

export interface Network {
  httpAdapter: AxiosAdapter;
  openWebSocket(url: string, handlers: WebSocketHandlers): WebSocketConnection;
  /** Reports the current state, then each change. */
  subscribeToConnectivity(
    listener: (isConnected: boolean) => void,
  ): Unsubscribe;
}

export interface Device {
  getDeviceId(): Promise<string>;
  getAppVersion(): string;
  triggerHapticFeedback(): void;
  /** Reports each move between the foreground and the background. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  openAppSettings(): Promise<void>;
}

/** Hands work to other apps. Each call rejects if no app can take it; a cancel is not an error. */
export interface ExternalApps {
  openDialer(phone: string): Promise<void>;
  composeSms(phone: string, text: string): Promise<void>;
  composeWhatsAppMessage(phone: string, text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Shares `text` as a UTF-8 file. */
  shareCsvFile(fileName: string, text: string): Promise<void>;
  /** Lets the user choose a file and reads it as UTF-8. */
  pickTextFile(maxByteCount: number): Promise<PickedTextFile>;
}

export type PickedTextFile =
  | {status: 'picked'; fileName: string; text: string}
  | {status: 'cancelled' | 'tooLarge' | 'notUtf8'};

export interface StoredFile {
  fileName: string;
  byteCount: number;
  modifiedAt: number;
}

/** The app's photo directory. Only file names are stored, because its path changes on iOS. */
export interface PhotoFiles {
  /** Moves the temporary file at `sourceUri` into the directory, unless `fileName` exists. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  /** Stores the response whole or not at all, and rejects unless it is a 200 with an image. */
  downloadFile(
    url: string,
    headers: Record<string, string>,
    fileName: string,
  ): Promise<void>;
  /** Returns a URI for `Image`, or null if the file does not exist. */
  getFileUri(fileName: string): Promise<string | null>;
  appendFileToForm(
    form: FormData,
    fieldName: string,
    fileName: string,
  ): Promise<void>;
  listFiles(): Promise<StoredFile[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface CameraHandle {
  /** Returns the URI of a temporary JPEG of about 2 megapixels. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isFlashOn: boolean;
  onError(error: Error): void;
}

export interface Camera {
  /** The live viewfinder. It fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface Gallery {
  /** Returns the URIs of temporary images of about 2 megapixels; none if the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The translated name of the Android notification channel. */
  channelName: string;
  lotId: string;
}

export interface Notifications {
  /** `granted` only if the system would show a notification now. It never prompts. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to false if the system would not show it. */
  displayNotification(notification: LocalNotification): Promise<boolean>;
  /** Removes the app's notifications from the system's list. */
  clearNotifications(): Promise<void>;
  /** Reports each tap, including the one that launched the app. */
  subscribeToTaps(listener: (lotId: string) => void): Unsubscribe;
}

export interface BackgroundTasks {
  /** Runs `task` on each background wake. Resolves to false if the system forbids wakes. */
  schedulePeriodicTask(task: () => Promise<void>): Promise<boolean>;
}

/** The native capabilities that `App` receives from its entry point. */
export interface Platform {
  /** The server address that sign-in starts with; empty if the user must enter one. */
  defaultServerUrl: string;
  /** False in release builds, where the system refuses plain HTTP. */
  allowsPlainHttp: boolean;
  sqlite: SqliteDriver;
  secureStorage: KeyValueStorage;
  preferences: KeyValueStorage;
  network: Network;
  device: Device;
  externalApps: ExternalApps;
  photoFiles: PhotoFiles;
  camera: Camera;
  gallery: Gallery;
  notifications: Notifications;
  backgroundTasks: BackgroundTasks;
  tcp: TcpClient;
  bluetooth: BluetoothClient;
}
