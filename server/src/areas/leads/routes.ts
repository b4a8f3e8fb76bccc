import {toList} from '../../platform/http/lists';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {listDisclosures, setConsent} from './disclosures';
import {exportLeads, listLeads, scanVisitor, setLeadNote} from './leads';

export function createLeadArea(): Area {
  return {
    routes: [
      defineRoute('listLeads', async ({database, caller}) =>
        toList(await listLeads(database, caller.sponsorId)),
      ),

      defineWriteRoute('scanVisitor', ({transaction, caller, input, now}) =>
        scanVisitor(transaction, caller, input.qrPayload, now),
      ),

      defineWriteRoute('updateLead', ({transaction, caller, input}) =>
        setLeadNote(transaction, caller.sponsorId, input),
      ),

      defineRoute('exportLeads', ({database, caller}) =>
        exportLeads(database, caller.sponsorId),
      ),

      defineRoute('listDisclosures', async ({database, caller}) =>
        toList(await listDisclosures(database, caller.userId)),
      ),

      defineWriteRoute('setConsent', ({transaction, caller, input, now}) =>
        setConsent(transaction, caller.userId, input, now),
      ),
    ],
  };
}
