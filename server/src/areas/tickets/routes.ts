import type {ServerContext} from '../../platform/context';
import {encodeQrImage} from '../../platform/files';
import {toList} from '../../platform/http/lists';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {getEvent} from '../agenda/event';
import {
  createWalkIn,
  searchTickets,
  setTicketRevoked,
  transferTicket,
} from './desk';
import {syncTickets} from './sync';
import {getOwnTicket} from './tickets';
import {buildWalletPass} from './walletPass';

export function createTicketArea({wallet}: ServerContext): Area {
  return {
    routes: [
      defineRoute('getMyTicket', ({database, caller}) =>
        getOwnTicket(database, caller.userId),
      ),

      defineRoute('getWalletPass', async ({database, caller}) => {
        const ticket = await getOwnTicket(database, caller.userId);
        return wallet
          ? {
              kind: 'pass' as const,
              ...(await buildWalletPass(
                ticket,
                await getEvent(database),
                wallet,
              )),
            }
          : {
              kind: 'image' as const,
              ...(await encodeQrImage('foyer-ticket.png', ticket.qrPayload)),
            };
      }),

      defineRoute('searchTickets', async ({database, input}) =>
        toList(await searchTickets(database, input.q)),
      ),

      defineWriteRoute('createWalkIn', ({transaction, input, now}) =>
        createWalkIn(transaction, input, now),
      ),

      defineWriteRoute(
        'transferTicket',
        ({transaction, input: {id, ...holder}, now}) =>
          transferTicket(transaction, id, holder, now),
      ),

      defineWriteRoute('revokeTicket', ({transaction, input, now}) =>
        setTicketRevoked(transaction, input.id, true, now),
      ),

      defineWriteRoute('restoreTicket', ({transaction, input, now}) =>
        setTicketRevoked(transaction, input.id, false, now),
      ),

      defineWriteRoute(
        'feedTickets',
        async ({transaction, input: {tickets}, now}) => {
          const {report} = await syncTickets(
            transaction,
            {source: 'feed', tickets, missing: 'ignore'},
            now,
          );
          return report;
        },
      ),
    ],
  };
}
