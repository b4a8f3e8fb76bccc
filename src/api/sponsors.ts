import {baseApi, defineMutation, defineQuery, shortLived} from './baseApi';

const sponsorsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listSponsors: build.query(defineQuery('listSponsors', 'Sponsors')),
    updateSponsor: build.mutation(defineMutation('updateSponsor', 'Sponsors')),
    listSponsorSlots: build.query({
      ...defineQuery('listSponsorSlots', 'SponsorSlots'),
      ...shortLived,
    }),
    bookSlot: build.mutation(
      defineMutation('bookSlot', 'SponsorSlots', 'Meetings', 'Disclosures'),
    ),
    listMySlots: build.query(
      defineQuery('listMySlots', 'SponsorSlots', 'Meetings'),
    ),
    createSlotRange: build.mutation(
      defineMutation('createSlotRange', 'SponsorSlots'),
    ),
    removeSlot: build.mutation(defineMutation('removeSlot', 'SponsorSlots')),
  }),
});

export const {
  useListSponsorsQuery,
  useUpdateSponsorMutation,
  useListSponsorSlotsQuery,
  useBookSlotMutation,
  useListMySlotsQuery,
  useCreateSlotRangeMutation,
  useRemoveSlotMutation,
} = sponsorsApi;
