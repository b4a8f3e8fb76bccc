import {NativeModules, Platform} from 'react-native';
import {androidApplicationId} from '../../app.json';
import type {Wallet} from '../context/deviceTypes';

type PassKitModule = {
  canAddPasses(): Promise<boolean>;
  /** The argument count is checked: Android takes `fileProviderAuthority` and iOS does not. */
  addPass(base64: string, fileProviderAuthority?: string): Promise<void>;
};

/** Declared in AndroidManifest.xml. */
const FILE_PROVIDER_AUTHORITY = `${androidApplicationId}.passes`;

export const wallet: Wallet = {
  async addPass(base64) {
    // The JavaScript of react-native-passkit-wallet imports APIs that React Native has removed.
    const passKit: PassKitModule = NativeModules.RNPassKit;
    if (!(await passKit.canAddPasses())) {
      return 'unavailable';
    }
    if (Platform.OS === 'android') {
      await passKit.addPass(base64, FILE_PROVIDER_AUTHORITY);
    } else {
      await passKit.addPass(base64);
    }
    return 'presented';
  },
};
