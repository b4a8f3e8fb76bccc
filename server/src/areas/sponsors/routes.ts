import {SLOT_MS} from '@foyer/contract';
import {requireFound} from '../../platform/errors';
import {toList} from '../../platform/http/lists';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {assertFutureSlot, listFutureSlotTimes} from '../meetings/slots';
import {createSlots, listOwnSlots, listSponsorSlots, removeSlot} from './slots';
import {listSponsors, updateSponsor} from './sponsors';

export function createSponsorArea(): Area {
  return {
    routes: [
      defineRoute('listSponsors', async ({database, caller}) =>
        toList(await listSponsors(database, caller.userId)),
      ),

      defineWriteRoute('updateSponsor', ({transaction, caller, input}) =>
        updateSponsor(transaction, caller, input),
      ),

      defineRoute('listSponsorSlots', async ({database, caller, input}) =>
        toList(await listSponsorSlots(database, caller.userId, input.id)),
      ),

      defineRoute('listMySlots', async ({database, caller}) =>
        toList(await listOwnSlots(database, caller.userId)),
      ),

      defineWriteRoute(
        'createSlot',
        async ({transaction, caller, input, now}) => {
          await assertFutureSlot(transaction, input.startsAt, now);
          const [slot] = await createSlots(transaction, caller, [
            input.startsAt,
          ]);
          return requireFound(slot);
        },
      ),

      defineWriteRoute(
        'createSlotRange',
        async ({transaction, caller, input, now}) => {
          const slotTimes = (
            await listFutureSlotTimes(transaction, now)
          ).filter(
            time =>
              Date.parse(time) >= Date.parse(input.startsAt) &&
              Date.parse(time) + SLOT_MS <= Date.parse(input.endsAt),
          );
          return toList(await createSlots(transaction, caller, slotTimes));
        },
      ),

      defineWriteRoute('removeSlot', async ({transaction, caller, input}) => {
        await removeSlot(transaction, caller.userId, input.id);
        return {};
      }),
    ],
  };
}
