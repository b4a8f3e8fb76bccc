import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export type Unsubscribe = () => void;

/** `requestable`: the system prompt can be shown. `blocked`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export type PermissionName = 'camera' | 'location' | 'calendar';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface DeviceClock {
  /** Epoch milliseconds, not corrected against the server. */
  getTime(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Keep `value` under 1 MB: Android cannot read back a row of about 2 MB. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current link state and again on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** A JPEG within the photo limits, without metadata. `uri` survives an app restart. */
export type LocalPhoto = {uri: string; width: number; height: number};

export interface PhotoPicker {
  /** Resolves to null when the user cancels. `camera` needs the camera permission. */
  pickPhoto(source: 'library' | 'camera'): Promise<LocalPhoto | null>;
  /** Adds the photo to a multipart form. Rejects when the file no longer exists. */
  appendPhoto(
    form: FormData,
    fieldName: string,
    photo: LocalPhoto,
  ): Promise<void>;
  deletePhoto(photo: LocalPhoto): Promise<void>;
}

/** `token` is sent as a bearer header. It is absent for a `LocalPhoto` URI. */
export type ImageSource = {uri: string; token?: string};

export type AuthorisedImageProps = {
  source: ImageSource;
  resizeMode: 'cover' | 'contain';
};

export interface ImageLoader {
  /** Fills its parent, is hidden from screen readers and caches on disk for offline use. */
  AuthorisedImage: ComponentType<AuthorisedImageProps>;
  preloadImages(sources: ImageSource[]): void;
  clearCache(): Promise<void>;
}

export type BarcodeCameraProps = {
  isTorchOn: boolean;
  /** Called repeatedly while a code stays in view. */
  onRead: (value: string) => void;
  style?: StyleProp<ViewStyle>;
};

/** An inline time-of-day picker that displays UK time. */
export type TimeWheelProps = {
  label: string;
  value: Date;
  minuteInterval: 1 | 5 | 15;

  onChange: (value: Date) => void;
};

export type Position = {
  latitude: number;
  longitude: number;
  accuracyMetres: number;
  /** Epoch milliseconds on the device's own clock. */
  timestamp: number;
};

export interface LocationWatcher {
  /** Needs the location permission and never prompts for it. */
  watchPosition(listener: (position: Position) => void): Unsubscribe;
}

export type CalendarEntry = {
  title: string;
  startsAt: Date;
  endsAt: Date;
  location: string;
  notes: string;
};

export interface Calendar {
  /** Opens the system's event editor. `unknown`: the system does not report the outcome. */
  addEntry(entry: CalendarEntry): Promise<'saved' | 'cancelled' | 'unknown'>;
}

export type SharedFile = {
  fileName: string;
  contentType: string;
  base64: string;
};

/** Both methods resolve normally when the user dismisses the share sheet. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Wallet {
  /** `unavailable`: the device has no app that opens a .pkpass file. */
  addPass(base64: string): Promise<'presented' | 'unavailable'>;
}

export interface Brightness {
  maximiseBrightness(): Promise<void>;
  restoreBrightness(): Promise<void>;
}
