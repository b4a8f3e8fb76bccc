import {compact} from 'es-toolkit';
import {useEffect} from 'react';
import {accountApi} from '../api/account';
import {agendaApi} from '../api/agenda';
import {leadsApi} from '../api/leads';
import {meetingsApi, useMeetingsState} from '../api/meetings';
import {messagesApi} from '../api/messages';
import {peopleApi} from '../api/people';
import {pollsApi} from '../api/polls';
import {ticketsApi} from '../api/tickets';
import {useMediaSourceResolver} from '../context/mediaSource';
import {useServices} from '../context/services';
import {useAppStore} from '../store/hooks';
import {startLiveSync} from './liveSync';
import {startOutboxSender} from './outboxSender';
import {useAccountSync} from './useAccountSync';
import {useAgendaSync} from './useAgendaSync';
import {useChangeNotices} from './useChangeNotices';
import {useDoorSync} from './useDoorSync';
import {useNetworkingSync} from './useNetworkingSync';
import {useNotificationSync} from './useNotificationSync';
import {usePollSync} from './usePollSync';
import {useQuestionSync} from './useQuestionSync';

/** Subscribes to the data that every `use…State` hook reads, which also keeps it cached for offline use. */
function useCoreSubscriptions(): void {
  accountApi.endpoints.getMe.useQuerySubscription();
  ticketsApi.endpoints.getMyTicket.useQuerySubscription();
  agendaApi.endpoints.getAgenda.useQuerySubscription();
  agendaApi.endpoints.listReminders.useQuerySubscription();
  agendaApi.endpoints.listAnnouncements.useQuerySubscription();
  pollsApi.endpoints.listPolls.useQuerySubscription();
  meetingsApi.endpoints.listMeetings.useQuerySubscription();
  messagesApi.endpoints.listConversations.useQuerySubscription();
  peopleApi.endpoints.listConnections.useQuerySubscription();
  leadsApi.endpoints.listDisclosures.useQuerySubscription();
}

function useMeetingPhotoPreload(): void {
  const {imageLoader} = useServices();
  const resolveMediaSource = useMediaSourceResolver();
  const meetings = useMeetingsState().data?.items;
  useEffect(() => {
    const photoKeys = compact(
      meetings?.map(meeting => meeting.counterpart.photoKey) ?? [],
    );
    imageLoader.preloadImages(
      photoKeys.map(key => resolveMediaSource(key, 'thumbnail')),
    );
  }, [imageLoader, resolveMediaSource, meetings]);
}

/** Runs everything that keeps the phone and the server in step, while a user is signed in. */
export function BackgroundSync({token}: {token: string}): null {
  const store = useAppStore();
  const services = useServices();
  useCoreSubscriptions();
  useAccountSync();
  useAgendaSync();
  usePollSync();
  useQuestionSync();
  useNotificationSync();
  useMeetingPhotoPreload();
  useNetworkingSync();
  useDoorSync();
  useChangeNotices();
  useEffect(
    () => startLiveSync(store, services, token),
    [store, services, token],
  );
  useEffect(() => startOutboxSender(store), [store]);
  return null;
}
