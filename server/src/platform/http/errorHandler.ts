import {errorCatalogue} from '@foyer/contract';
import type {ErrorRequestHandler} from 'express';
import pg from 'pg';
import type {Logger} from 'pino';
import {ApiError} from '../errors';

const FOREIGN_KEY_VIOLATION = '23503';

// Connection failure, deadlock, exhausted resources and shutdown.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

// pg reports a lost connection and a pool time-out as plain errors without a code.
const CONNECTION_FAILURE =
  /ECONNREFUSED|ECONNRESET|EPIPE|Connection terminated|not queryable|timeout exceeded/;

/** The refusal for each rule that the schema enforces. */
const constraintErrors: Record<string, ApiError> = {
  one_meeting_per_slot: new ApiError('clash'),

  session_has_duration: new ApiError(
    'invalid_request',
    'A session must end after it starts.',
  ),
};

function convertDatabaseError({
  code = '',
  constraint = '',
}: pg.DatabaseError): ApiError {
  if (code === FOREIGN_KEY_VIOLATION) {
    return new ApiError('not_found');
  }
  return (
    constraintErrors[constraint] ??
    new ApiError(TRANSIENT_SQLSTATE.test(code) ? 'unavailable' : 'internal')
  );
}

function convertError(
  error: Error & {status?: number; code?: string},
): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof pg.DatabaseError) {
    return convertDatabaseError(error);
  }
  // Express and its body parser set `status` on errors that the request caused.
  if (error.status === 413) {
    return new ApiError('too_large');
  }
  if (error.status && error.status < 500) {
    return new ApiError(
      'invalid_request',
      'The URL or the JSON body is malformed.',
    );
  }
  return new ApiError(
    CONNECTION_FAILURE.test(error.code ?? error.message)
      ? 'unavailable'
      : 'internal',
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const {code, message} = convertError(error);
    const {status} = errorCatalogue[code];
    if (status >= 500 && !(error instanceof ApiError)) {
      logger.error({error}, 'Request failed');
    }
    response.status(status).json({error: code, message});
  };
}
