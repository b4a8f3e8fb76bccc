import type {QueryReturnValue} from '@reduxjs/toolkit/query';

export type Failure = {
  /** One of the server's error codes, or `unreachable` or `unexpected_response`. */
  code: string;
  message: string;
  /** True when the same request may succeed later. */
  isTransient: boolean;
};

export type Result<Data> = QueryReturnValue<Data, Failure, {} | undefined>;

export const unreachableFailure: Failure = {
  code: 'unreachable',
  message:
    'Foyer cannot connect. Check your Wi-Fi or mobile data and try again.',
  isTransient: true,
};

export const unexpectedFailure: Failure = {
  code: 'unexpected_response',
  message: 'Something went wrong. Please try again.',
  isTransient: true,
};

/** Replaces an error that is not a `Failure`, whose message was not written for users. */
export function toFailure(error: unknown): Failure {
  return typeof error === 'object' && error !== null && 'isTransient' in error
    ? (error as Failure)
    : unexpectedFailure;
}

/** True when the server refused the request, as opposed to being out of reach. */
export function isRefusal(error: unknown): boolean {
  return !toFailure(error).isTransient;
}
