import {createBatcher} from '../../platform/batcher';
import type {ServerContext} from '../../platform/context';
import {toList} from '../../platform/http/lists';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {
  listConversations,
  listMessages,
  markConversationRead,
} from './conversations';
import {
  buildOutgoingMessage,
  insertMessages,
  sendSingleMessage,
  type OutgoingMessage,
} from './sending';
import {mailUnreadMessagesJob} from './unreadMail';

export function createMessageArea({database}: ServerContext): Area {
  const submitMessage = createBatcher((messages: OutgoingMessage[]) =>
    database.runTransaction(transaction =>
      insertMessages(transaction, messages),
    ),
  );

  return {
    jobs: [mailUnreadMessagesJob],
    routes: [
      defineRoute(
        'sendMessage',
        async ({caller, input, now, idempotencyKey}) => {
          const outgoing = buildOutgoingMessage(
            caller.userId,
            input,
            now,
            idempotencyKey,
          );
          const message = await submitMessage(outgoing);
          return (
            message ??
            database.runTransaction(transaction =>
              sendSingleMessage(transaction, outgoing),
            )
          );
        },
      ),

      defineRoute('listConversations', async ({caller}) =>
        toList(await listConversations(database, caller.userId)),
      ),

      defineRoute('listMessages', ({caller, input, now}) =>
        listMessages(database, caller.userId, input, now),
      ),

      defineWriteRoute(
        'markConversationRead',
        async ({transaction, caller, input}) => {
          await markConversationRead(transaction, caller.userId, input);
          return {};
        },
      ),
    ],
  };
}
