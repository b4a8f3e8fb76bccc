import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../context/deviceTypes';

export const storage: KeyValueStorage = createAsyncStorage('foyer');

/** A separate database, so that clearing `storage` at sign-out does not affect it. */
export const installationStorage: KeyValueStorage =
  createAsyncStorage('installation');
