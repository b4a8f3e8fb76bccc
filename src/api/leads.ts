import {baseApi, defineMutation, defineQuery} from './baseApi';

export const leadsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listLeads: build.query(defineQuery('listLeads', 'Leads')),

    exportLeads: build.mutation(defineMutation('exportLeads')),
    listDisclosures: build.query(defineQuery('listDisclosures', 'Disclosures')),
    setConsent: build.mutation(defineMutation('setConsent', 'Disclosures')),
  }),
});

export const {
  useListLeadsQuery,

  useExportLeadsMutation,
  useSetConsentMutation,
} = leadsApi;

export const useDisclosuresState =
  leadsApi.endpoints.listDisclosures.useQueryState;
