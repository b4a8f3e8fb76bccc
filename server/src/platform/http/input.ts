import {promisify} from 'node:util';
import {IDEMPOTENCY_HEADER, limits, type Endpoint} from '@foyer/contract';
import express, {type Request, type Response} from 'express';
import multer from 'multer';
import {ApiError, formatIssue} from '../errors';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

const parseJsonBody = promisify(express.json({limit: limits.requestBodyBytes}));

const multipartParser = multer({
  limits: {fileSize: limits.photoBytes, files: 1, fields: 5, fieldSize: 1024},
});

export function readIdempotencyKey(request: Request): string | undefined {
  const key = request.get(IDEMPOTENCY_HEADER);
  if (key && key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw new ApiError(
      'invalid_request',
      `Idempotency-Key must have at most ${MAX_IDEMPOTENCY_KEY_LENGTH} characters.`,
    );
  }
  return key || undefined;
}

export async function readUpload(
  {uploadField}: Endpoint,
  request: Request,
  response: Response,
): Promise<Buffer | undefined> {
  if (!uploadField) {
    return undefined;
  }
  const error = await new Promise(resolve =>
    multipartParser.single(uploadField)(request, response, resolve),
  );
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError('too_large', 'A photo can be at most 2 MB.');
  }
  if (error || !request.file) {
    throw new ApiError(
      'invalid_request',
      `Send one file in the multipart field "${uploadField}".`,
    );
  }
  return request.file.buffer;
}

export async function readInput(
  {method, request: schema}: Endpoint,
  request: Request,
  response: Response,
): Promise<unknown> {
  if (!schema) {
    return undefined;
  }
  if (method !== 'GET') {
    await parseJsonBody(request, response);
  }
  const fields: unknown = method === 'GET' ? request.query : request.body;
  if (Array.isArray(fields)) {
    throw new ApiError('invalid_request', 'The body must be a JSON object.');
  }
  const result = schema.safeParse({...(fields ?? {}), ...request.params});
  if (result.success) {
    return result.data;
  }
  const {issues} = result.error;
  if (issues.some(issue => String(issue.path[0]) in request.params)) {
    throw new ApiError('not_found');
  }
  throw new ApiError(
    'invalid_request',
    issues.slice(0, 3).map(formatIssue).join(' '),
  );
}
