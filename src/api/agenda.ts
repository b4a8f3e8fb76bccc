import {baseApi, defineMutation, defineQuery} from './baseApi';

export const agendaApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAgenda: build.query(defineQuery('getAgenda', 'Agenda')),
    createSession: build.mutation(defineMutation('createSession', 'Agenda')),
    updateSession: build.mutation(defineMutation('updateSession', 'Agenda')),
    listReminders: build.query(defineQuery('listReminders', 'Reminders')),
    listAnnouncements: build.query(
      defineQuery('listAnnouncements', 'Announcements'),
    ),
    createAnnouncement: build.mutation(
      defineMutation('createAnnouncement', 'Announcements'),
    ),
    removeAnnouncement: build.mutation(
      defineMutation('removeAnnouncement', 'Announcements'),
    ),
  }),
});

export const {
  useCreateSessionMutation,
  useUpdateSessionMutation,
  useCreateAnnouncementMutation,
  useRemoveAnnouncementMutation,
} = agendaApi;

export const useAgendaState = agendaApi.endpoints.getAgenda.useQueryState;
export const useRemindersState =
  agendaApi.endpoints.listReminders.useQueryState;
export const useAnnouncementsState =
  agendaApi.endpoints.listAnnouncements.useQueryState;
