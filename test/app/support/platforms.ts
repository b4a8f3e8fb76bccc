import {Platform} from 'react-native';

/** Registers `defineTests` only in the Jest project of `platform`. */
export function describeOn(platform, defineTests) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}
