import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../context/deviceTypes';

const {ANDROID, IOS} = PERMISSIONS;

const systemPermissions: Record<PermissionName, Permission[]> =
  Platform.OS === 'ios'
    ? {
        camera: [IOS.CAMERA],
        location: [IOS.LOCATION_WHEN_IN_USE],
        calendar: [IOS.CALENDARS_WRITE_ONLY],
      }
    : {
        camera: [ANDROID.CAMERA],
        // Android 12 ignores a request for fine location without coarse location.
        location: [
          ANDROID.ACCESS_FINE_LOCATION,
          ANDROID.ACCESS_COARSE_LOCATION,
        ],
        // The calendar app writes the event. The library only queries event ids.
        calendar: [ANDROID.READ_CALENDAR],
      };

function combineStatuses(
  statusByPermission: Record<string, SystemStatus>,
): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.every(status => status === RESULTS.GRANTED)) {
    return 'granted';
  }
  return statuses.includes(RESULTS.DENIED) ? 'requestable' : 'blocked';
}

export function createPermissions(): Permissions {
  // On Android only a request reports `blocked`; a check reports `denied` instead.
  const lastRequestResults = new Map<PermissionName, PermissionStatus>();

  return {
    async getStatus(name) {
      const status = combineStatuses(
        await checkMultiple(systemPermissions[name]),
      );
      const wasBlocked =
        Platform.OS === 'android' && lastRequestResults.get(name) === 'blocked';
      return status === 'requestable' && wasBlocked ? 'blocked' : status;
    },

    async requestPermission(name) {
      const status = combineStatuses(
        await requestMultiple(systemPermissions[name]),
      );
      lastRequestResults.set(name, status);
      return status;
    },

    openSettings: () => openSettings('application'),
  };
}
