import {useCallback, useEffect, useState} from 'react';
import {useIsForeground} from '../utils/appState';
import type {PermissionName, PermissionStatus} from './deviceTypes';
import {useServices} from './services';

type Permission = {
  /** Undefined until the system has answered. */
  isGranted: boolean | undefined;
  requestPermission: () => Promise<boolean>;
};

const requestListeners = new Set<() => void>();

/** Reads the status again after any request, and when the user returns from system settings. */
export function usePermission(name: PermissionName): Permission {
  const {permissions} = useServices();
  const isForeground = useIsForeground();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    function readStatus(): void {
      checkGranted(permissions.getStatus(name)).then(setIsGranted);
    }
    readStatus();
    requestListeners.add(readStatus);
    return () => {
      requestListeners.delete(readStatus);
    };
  }, [permissions, name, isForeground]);

  const requestPermission = useCallback(async () => {
    const isNowGranted = await checkGranted(
      permissions.requestPermission(name),
    );
    requestListeners.forEach(listener => listener());
    return isNowGranted;
  }, [permissions, name]);

  return {isGranted, requestPermission};
}

function checkGranted(status: Promise<PermissionStatus>): Promise<boolean> {
  return status.then(
    value => value === 'granted',
    () => false,
  );
}
