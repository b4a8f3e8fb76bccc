import type {z} from 'zod';

/**
 * Who may call an endpoint. `networking` is any signed-in user who is not
 * suspended. `feed` is the event website, which presents the feed secret.
 */
export type Access =
  'public' | 'user' | 'networking' | 'editor' | 'sponsor' | 'feed';

export type Endpoint = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  /** Path parameters, plus the query (GET) or the JSON body, as one object. */
  request?: z.ZodObject;
  /** Name of the multipart field that carries an uploaded file. */
  uploadField?: string;
  /** Generates a file, and counts towards `limits.filesPerMinute`. */
  isFileExport?: boolean;
  /** Absent when the response is not JSON. */
  response?: z.ZodType;
};

export type EndpointTable = Record<string, Endpoint>;

export const IDEMPOTENCY_HEADER = 'idempotency-key';

/** Epoch milliseconds. Its presence also distinguishes our responses from a Wi-Fi portal's. */
export const SERVER_TIME_HEADER = 'foyer-time';

const PATH_PARAMETER = /:(\w+)/g;

export type HttpRequest = {
  method: Endpoint['method'];
  url: string;
  params?: Record<string, unknown>;
  data?: Record<string, unknown>;
};

/** Splits `request` into the path parameters and the query or body of `endpoint`. */
export function buildHttpRequest(
  {method, path}: Endpoint,
  request: unknown,
): HttpRequest {
  const fields: Record<string, unknown> = {...(request ?? {})};
  const url = path.replace(PATH_PARAMETER, (_match, name: string) => {
    const value = encodeURIComponent(String(fields[name]));
    delete fields[name];
    return value;
  });
  return method === 'GET'
    ? {method, url, params: fields}
    : {method, url, data: fields};
}
