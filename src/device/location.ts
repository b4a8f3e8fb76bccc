import Geolocation, {
  type GeolocationOptions,
} from '@react-native-community/geolocation';
import {noop} from 'es-toolkit';
import type {LocationWatcher} from '../context/deviceTypes';

const watchOptions: GeolocationOptions = {
  enableHighAccuracy: true,
  // With a distance filter, a stationary device reports nothing after its first, inaccurate fix.
  distanceFilter: 0,
  interval: 5_000,
  maximumAge: 30_000,
};

export const location: LocationWatcher = {
  watchPosition(listener) {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      // The default provider is GPS alone, which has no fix indoors. It remains the fallback.
      locationProvider: 'playServices',
    });
    const watchId = Geolocation.watchPosition(
      ({coords: {latitude, longitude, accuracy}, timestamp}) => {
        // iOS marks an invalid coordinate with a negative `accuracy`.
        if (accuracy >= 0) {
          listener({latitude, longitude, accuracyMetres: accuracy, timestamp});
        }
      },
      // An error means that no fix is available now; the watch continues.
      noop,
      watchOptions,
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
