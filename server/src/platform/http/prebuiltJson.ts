import {gzipSync} from 'node:zlib';
import {hashText} from '../secrets';
import type {ResponseWriter} from './route';

export const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

/** Serialises and compresses `value` once, for a response that many clients share. */
export function prebuildJsonResponse(value: unknown): ResponseWriter {
  const json = JSON.stringify(value);
  const body = Buffer.from(json);
  const gzippedBody = gzipSync(body);
  const etag = `W/"${hashText(json)}"`;

  return (request, response) => {
    response.setHeader('etag', etag);
    response.setHeader('cache-control', 'private, no-cache');
    response.setHeader('vary', 'accept-encoding');
    if (request.fresh) {
      response.status(304).end();
      return;
    }
    response.setHeader('content-type', JSON_CONTENT_TYPE);
    if (request.acceptsEncodings('gzip')) {
      response.setHeader('content-encoding', 'gzip').end(gzippedBody);
    } else {
      response.end(body);
    }
  };
}
