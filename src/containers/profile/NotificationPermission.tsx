import {noop} from 'es-toolkit';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import {type ReactElement, useEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {Notice} from '../../components/Notice';
import {useServices} from '../../context/services';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {requestNotificationPermission} from '../../sync/useNotificationSync';
import {useIsForeground} from '../../utils/appState';
import {useSettingsGuidance} from '../deviceActions';

/** Returns a function that asks for notification permission, and explains a refusal. */
export function useNotificationRequest(): () => Promise<boolean> {
  const dispatch = useAppDispatch();
  const offerSettings = useSettingsGuidance();
  return async () => {
    const isGranted = await dispatch(requestNotificationPermission());
    if (!isGranted) {
      await offerSettings(
        'Notifications are off for Foyer',
        'Reminders arrive as notifications. Allow them in your phone’s settings, then try again.',
      );
    }
    return isGranted;
  };
}

export function NotificationPermission(): ReactElement {
  const {notifier} = useServices();
  const canNotify = useAppSelector(state => state.device.canNotify);
  const requestNotifications = useNotificationRequest();
  const isForeground = useIsForeground();
  const [isExact, setIsExact] = useState(true);

  useEffect(() => {
    notifier.canScheduleExactly().then(setIsExact, noop);
  }, [notifier, isForeground]);

  return (
    <>
      <DetailRow
        icon={canNotify ? BellRingIcon : BellOffIcon}
        title={canNotify ? 'Notifications are on' : 'Notifications are off'}
        detail="For the sessions you choose, your meetings and doors opening."
      />
      {!canNotify && (
        <Button
          variant="outlined"
          label="Allow notifications"
          onPress={requestNotifications}
        />
      )}
      {canNotify && !isExact && (
        <Notice text="Android may deliver reminders late unless you allow Foyer to set alarms.">
          <Button
            variant="outlined"
            label="Allow alarms"
            onPress={() => notifier.openExactAlarmSettings()}
          />
        </Notice>
      )}
    </>
  );
}
