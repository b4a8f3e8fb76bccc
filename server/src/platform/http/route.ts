import type {
  EndpointName,
  Endpoints,
  InputOf,
  ResponseOf,
} from '@foyer/contract';
import type {Request, Response} from 'express';
import type {Caller} from '../authenticator';
import type {Database, Transaction} from '../database';
import type {Job} from '../jobs';
import {runIdempotently} from './idempotency';

type CallerByAccess = {
  public: undefined;
  feed: undefined;
  user: Caller;
  networking: Caller;
  editor: Caller;
  sponsor: Caller & {sponsorId: string};
};

/** A request that has been authorised and validated against its endpoint. */
export type Call<Name extends EndpointName> = {
  caller: CallerByAccess[Endpoints[Name]['access']];
  input: InputOf<Name>;
  upload: Endpoints[Name] extends {uploadField: string}
    ? Buffer
    : Buffer | undefined;
  idempotencyKey: string | undefined;
  now: Date;
  database: Database;
};

/** Returned by a handler that writes its own headers and body. */
export type ResponseWriter = (request: Request, response: Response) => void;

export type Route = {
  name: EndpointName;
  handle(call: Call<EndpointName>): Promise<unknown>;
};

export type Area = {routes: Route[]; jobs?: Job<never>[]};

export function defineRoute<Name extends EndpointName>(
  name: Name,
  handle: (call: Call<Name>) => Promise<ResponseOf<Name> | ResponseWriter>,
): Route {
  return {name, handle} as Route;
}

/** Runs `work` in one transaction. A repeated Idempotency-Key returns the first response. */
export function runWrite<Name extends EndpointName>(
  name: Name,
  call: Call<Name>,
  work: (transaction: Transaction) => Promise<ResponseOf<Name>>,
): Promise<ResponseOf<Name>> {
  const {database, caller, idempotencyKey, input, upload} =
    call as Call<EndpointName>;
  return database.runTransaction(transaction => {
    if (!caller || !idempotencyKey) {
      return work(transaction);
    }
    const attempt = {
      userId: caller.userId,
      key: idempotencyKey,
      request: [name, input, upload?.length],
    };
    return runIdempotently(transaction, attempt, () => work(transaction));
  });
}

/** Defines a route whose whole handler runs through `runWrite`. */
export function defineWriteRoute<Name extends EndpointName>(
  name: Name,
  handle: (
    call: Omit<Call<Name>, 'database'> & {transaction: Transaction},
  ) => Promise<ResponseOf<Name>>,
): Route {
  return defineRoute(name, call =>
    runWrite(name, call, transaction => handle({...call, transaction})),
  );
}
