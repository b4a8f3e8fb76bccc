import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNotifeeNotifier} from './dev/notifeeNotifier';
import {BarcodeCamera} from './src/device/BarcodeCamera';
import {createBrightness} from './src/device/brightness';
import {calendar} from './src/device/calendar';
import {imageLoader} from './src/device/imageLoader';
import {location} from './src/device/location';
import {network} from './src/device/network';
import {createPermissions} from './src/device/permissions';
import {photoPicker} from './src/device/photoPicker';
import {sharing} from './src/device/sharing';
import {openSocket} from './src/device/socket';
import {storage} from './src/device/storage';
import {TimeWheel} from './src/device/TimeWheel';
import {tokenStore} from './src/device/tokenStore';
import {wallet} from './src/device/wallet';

// Babel inlines the variable. metro.config.js refuses a release bundle without it.
const serverUrl = process.env.FOYER_SERVER_URL || 'http://127.0.0.1:3000';

/** @type {import('./src/context/services').Services} */
const services = {
  serverUrl: serverUrl.replace(/\/+$/, ''),
  clock: {getTime: Date.now},
  storage,
  tokenStore,
  network,
  openSocket,
  permissions: createPermissions(),
  notifier: createNotifeeNotifier(),
  photoPicker,
  imageLoader,
  location,
  calendar,
  sharing,
  wallet,
  brightness: createBrightness(),
  BarcodeCamera,
  TimeWheel,
};

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
