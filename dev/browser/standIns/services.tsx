import {formatUkRange} from '@foyer/contract';
import type {
  KeyValueStorage,
  SharedFile,
} from '../../../src/context/deviceTypes';
import type {Services} from '../../../src/context/services';
import type {SimulatedPhone} from '../simulatedPhone';
import {BrowserCamera} from './BrowserCamera';
import {BrowserTimeWheel} from './BrowserTimeWheel';
import {createBrowserImageLoader} from './imageLoader';
import {createNetworkMonitor, createSocketOpener} from './network';
import {createBrowserNotifier} from './notifier';
import {browserPhotoPicker} from './photoPicker';

function downloadFile({fileName, contentType, base64}: SharedFile): void {
  Object.assign(document.createElement('a'), {
    href: `data:${contentType};base64,${base64}`,
    download: fileName,
  }).click();
}

function createBrowserStorage({
  storagePrefix,
}: SimulatedPhone): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(storagePrefix + key),
    setItem: async (key, value) =>
      localStorage.setItem(storagePrefix + key, value),
    removeItem: async key => localStorage.removeItem(storagePrefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(storagePrefix))
        .map(key => key.slice(storagePrefix.length)),
  };
}

export function createBrowserServices(phone: SimulatedPhone): Services {
  return {
    serverUrl: `${window.location.origin}/api`,
    clock: phone,
    storage: createBrowserStorage(phone),
    tokenStore: {
      readToken: async () => phone.getState().token,
      writeToken: async token => phone.updateState({token}),
      clearToken: async () => phone.updateState({token: null}),
    },
    network: createNetworkMonitor(phone),
    openSocket: createSocketOpener(phone),
    permissions: {
      getStatus: async name => phone.getState().permissions[name],
      requestPermission: async name => phone.requestPermission(name),
      openSettings: async () =>
        phone.recordHandOff('Opened the phone’s settings'),
    },
    notifier: createBrowserNotifier(phone),
    photoPicker: browserPhotoPicker,
    imageLoader: createBrowserImageLoader(phone),
    location: {
      watchPosition(listener) {
        const unsubscribe = phone.subscribeToSignal('position', listener);
        phone.updateState({isLocating: true});
        return () => {
          unsubscribe();
          phone.updateState({isLocating: false});
        };
      },
    },
    calendar: {
      async addEntry({title, startsAt, endsAt, location}) {
        phone.recordHandOff(
          `Calendar: ${title}, ${formatUkRange(startsAt, endsAt)}, ${location}`,
        );
        return 'saved';
      },
    },
    sharing: {
      shareFile: async file => downloadFile(file),
      shareText: async text => phone.recordHandOff(`Shared: ${text}`),
    },
    wallet: {
      async addPass(base64) {
        downloadFile({
          fileName: 'ticket.pkpass',
          contentType: 'application/vnd.apple.pkpass',
          base64,
        });
        return 'presented';
      },
    },
    brightness: {
      maximiseBrightness: async () => phone.updateState({isBright: true}),
      restoreBrightness: async () => phone.updateState({isBright: false}),
    },
    BarcodeCamera: BrowserCamera,
    TimeWheel: BrowserTimeWheel,
  };
}
