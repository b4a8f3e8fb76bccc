import {errorCatalogue, type ErrorCode} from '@foyer/contract';
import type {z} from 'zod';

/** A refusal whose code and message are sent to the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = errorCatalogue[code].message,
  ) {
    super(message);
  }
}

export function requireFound<Value>(
  value: Value | undefined,
  code: ErrorCode = 'not_found',
): Value {
  if (value === undefined) {
    throw new ApiError(code);
  }
  return value;
}

export function formatIssue({path, message}: z.core.$ZodIssue): string {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

/** Describes `error` for a terminal. A failed connection to a host with several addresses has no message of its own. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}
