import {baseApi, defineMutation, defineQuery, shortLived} from './baseApi';

export const meetingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listMeetings: build.query(defineQuery('listMeetings', 'Meetings')),
    listBusySlots: build.query({
      ...defineQuery('listBusySlots', 'Meetings'),
      ...shortLived,
    }),
    requestMeeting: build.mutation(
      defineMutation('requestMeeting', 'Meetings'),
    ),
    acceptMeeting: build.mutation(defineMutation('acceptMeeting', 'Meetings')),
    declineMeeting: build.mutation(
      defineMutation('declineMeeting', 'Meetings'),
    ),
    cancelMeeting: build.mutation(defineMutation('cancelMeeting', 'Meetings')),
    exportMeeting: build.mutation(defineMutation('exportMeeting')),
  }),
});

export const {
  useListBusySlotsQuery,
  useRequestMeetingMutation,
  useAcceptMeetingMutation,
  useDeclineMeetingMutation,
  useCancelMeetingMutation,
  useExportMeetingMutation,
} = meetingsApi;

export const useMeetingsState =
  meetingsApi.endpoints.listMeetings.useQueryState;
