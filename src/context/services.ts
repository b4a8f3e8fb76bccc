import {createContext, useContext, type ComponentType} from 'react';
import type {
  BarcodeCameraProps,
  Brightness,
  Calendar,
  DeviceClock,
  ImageLoader,
  KeyValueStorage,
  LocationWatcher,
  NetworkMonitor,
  Permissions,
  PhotoPicker,
  Sharing,
  TimeWheelProps,
  TokenStore,
  Wallet,
} from './deviceTypes';
import type {Notifier} from './notifier';
import type {SocketOpener} from './socket';

/** Everything the app needs from its host. An entry point builds it and passes it to `App`. */
export type Services = {
  /** Base URL of the Foyer server, without a trailing slash. */
  serverUrl: string;
  clock: DeviceClock;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  openSocket: SocketOpener;
  permissions: Permissions;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  imageLoader: ImageLoader;
  location: LocationWatcher;
  calendar: Calendar;
  sharing: Sharing;
  wallet: Wallet;
  brightness: Brightness;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  TimeWheel: ComponentType<TimeWheelProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
