import {Mutex} from 'es-toolkit';
import {Platform} from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import type {Brightness} from '../context/deviceTypes';

const MAXIMUM_LEVEL = 1;
const NO_OVERRIDE_LEVEL = -1;

function createAndroidBrightness(): Brightness {
  return {
    async maximiseBrightness() {
      await ScreenBrightness.setAppBrightness(MAXIMUM_LEVEL);
    },

    async restoreBrightness() {
      await ScreenBrightness.setAppBrightness(NO_OVERRIDE_LEVEL);
    },
  };
}

/** iOS has only a system-wide level, so the user's level is saved and written back. */
function createIosBrightness(): Brightness {
  const mutex = new Mutex();
  let savedLevel: number | null = null;

  // Overlapping calls could save MAXIMUM_LEVEL as the user's level.
  async function runExclusively(operation: () => Promise<void>): Promise<void> {
    await mutex.acquire();
    await operation().finally(() => mutex.release());
  }

  return {
    maximiseBrightness: () =>
      runExclusively(async () => {
        savedLevel ??= await ScreenBrightness.getBrightness();
        await ScreenBrightness.setBrightness(MAXIMUM_LEVEL);
      }),

    restoreBrightness: () =>
      runExclusively(async () => {
        if (savedLevel !== null) {
          await ScreenBrightness.setBrightness(savedLevel);
          savedLevel = null;
        }
      }),
  };
}

export function createBrightness(): Brightness {
  return Platform.OS === 'android'
    ? createAndroidBrightness()
    : createIosBrightness();
}
