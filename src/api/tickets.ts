import {baseApi, defineMutation, defineQuery, shortLived} from './baseApi';

export const ticketsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMyTicket: build.query(defineQuery('getMyTicket', 'Account')),
    getWalletPass: build.mutation(defineMutation('getWalletPass')),
    searchTickets: build.query({
      ...defineQuery('searchTickets', 'Tickets'),
      ...shortLived,
    }),
    createWalkIn: build.mutation(defineMutation('createWalkIn', 'Tickets')),
    transferTicket: build.mutation(defineMutation('transferTicket', 'Tickets')),
    revokeTicket: build.mutation(defineMutation('revokeTicket', 'Tickets')),
    restoreTicket: build.mutation(defineMutation('restoreTicket', 'Tickets')),
    recordDoorScan: build.mutation(defineMutation('recordDoorScan', 'Tickets')),
    listDoorConflicts: build.query(defineQuery('listDoorConflicts', 'Tickets')),
  }),
});

export const {
  useGetWalletPassMutation,
  useSearchTicketsQuery,
  useCreateWalkInMutation,
  useTransferTicketMutation,
  useRevokeTicketMutation,
  useRestoreTicketMutation,
  useRecordDoorScanMutation,
  useListDoorConflictsQuery,
} = ticketsApi;

export const useTicketState = ticketsApi.endpoints.getMyTicket.useQueryState;
