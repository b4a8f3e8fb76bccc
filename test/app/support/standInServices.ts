import {noop} from 'es-toolkit';
import {View} from 'react-native';
import {WebSocket} from 'ws';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

function createMemoryTokenStore() {
  const storage = createMemoryStorage();
  return {
    readToken: () => storage.getItem('token'),
    writeToken: token => storage.setItem('token', token),
    clearToken: () => storage.removeItem('token'),
  };
}

function createMemoryNotifier() {
  const notifications = new Map();
  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    schedule: async (id, at, title, body) =>
      notifications.set(id, {id, at, title, body}),
    cancel: async id => notifications.delete(id),
    listScheduled: async () => [...notifications.values()],
    subscribeToPress: () => noop,
    canScheduleExactly: async () => true,
    openExactAlarmSettings: jest.fn(async () => {}),
  };
}

function openSocket(url, token, {onMessage, onClose}) {
  return new WebSocket(url, {headers: {authorization: `Bearer ${token}`}})
    .on('message', data => onMessage(String(data)))
    .on('error', noop)
    .on('close', onClose);
}

/** Services of a connected device that grants every permission. */
export function createStandInServices(serverUrl) {
  return {
    serverUrl,
    clock: {getTime: Date.now},
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    network: {
      subscribe(listener) {
        listener(true);
        return noop;
      },
    },
    openSocket,
    permissions: {
      getStatus: async () => 'granted',
      requestPermission: async () => 'granted',
      openSettings: jest.fn(async () => {}),
    },
    notifier: createMemoryNotifier(),
    photoPicker: {
      pickPhoto: jest.fn(async () => null),
      appendPhoto: jest.fn(async () => {}),
      deletePhoto: jest.fn(async () => {}),
    },
    imageLoader: {
      AuthorisedImage: View,
      preloadImages: noop,
      clearCache: jest.fn(async () => {}),
    },
    location: {watchPosition: jest.fn(() => noop)},
    calendar: {addEntry: jest.fn(async () => 'saved')},
    sharing: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    wallet: {addPass: jest.fn(async () => 'presented')},
    brightness: {
      maximiseBrightness: jest.fn(async () => {}),
      restoreBrightness: jest.fn(async () => {}),
    },
    BarcodeCamera: View,
    TimeWheel: View,
  };
}
