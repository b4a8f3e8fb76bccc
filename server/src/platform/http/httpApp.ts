import {
  endpoints,
  limits,
  SERVER_TIME_HEADER,
  type Endpoint,
  type EndpointName,
} from '@foyer/contract';
import express, {type Express, type RequestHandler} from 'express';
import helmet from 'helmet';
import type {Authenticator} from '../authenticator';
import type {ServerContext} from '../context';
import {ApiError} from '../errors';
import {resolveServerPath} from '../paths';
import {createRateLimit} from '../rateLimit';
import {createAuthoriser} from './authorise';
import {createErrorHandler} from './errorHandler';
import {readIdempotencyKey, readInput, readUpload} from './input';
import {JSON_CONTENT_TYPE} from './prebuiltJson';
import type {Call, ResponseWriter, Route} from './route';

/** Mounts `routes` with the method, path, access rule and schema that the endpoint table declares. */
export function createHttpApp(
  context: ServerContext,
  authenticate: Authenticator,
  routes: Route[],
): Express {
  const {clock, database, logger} = context;
  const authorise = createAuthoriser(authenticate, context.feedSecret);
  const consumeWriteQuota = createRateLimit(limits.writesPerMinute, 60);
  const consumeFileQuota = createRateLimit(limits.filesPerMinute, 60);

  const prepareResponse: RequestHandler = (request, response, next) => {
    const startedAt = performance.now();
    response.setHeader(SERVER_TIME_HEADER, clock.getNow().getTime());
    response.setHeader('cache-control', 'no-store');
    response.setHeader('x-content-type-options', 'nosniff');
    response.on('finish', () => {
      // The route pattern is logged because a URL can hold a search term or a projector token.
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startedAt),
      });
    });
    next();
  };

  function createHandler(route: Route, endpoint: Endpoint): RequestHandler {
    return async (request, response) => {
      const caller = await authorise(
        endpoint.access,
        request.headers.authorization,
      );
      if (caller && endpoint.method !== 'GET') {
        await consumeWriteQuota(caller.userId);
      }
      if (caller && endpoint.isFileExport) {
        await consumeFileQuota(caller.userId);
      }
      const call = {
        caller,
        idempotencyKey: readIdempotencyKey(request),
        input: await readInput(endpoint, request, response),
        upload: await readUpload(endpoint, request, response),
        now: clock.getNow(),
        database,
      };
      const result = await route.handle(call as Call<EndpointName>);
      if (typeof result === 'function') {
        (result as ResponseWriter)(request, response);
      } else {
        // response.json() would parse and rebuild this header for every response.
        response
          .setHeader('content-type', JSON_CONTENT_TYPE)
          .end(JSON.stringify(result));
      }
    };
  }

  const app = express().disable('x-powered-by').disable('etag');
  app.use(prepareResponse);
  // Only the projector is a page for browsers, so only it needs the full set of headers.
  app.use(
    '/projector',
    helmet({
      contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}},
    }),
    express.static(resolveServerPath('assets/projector')),
  );
  for (const route of routes) {
    const endpoint: Endpoint = endpoints[route.name];
    app[endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>](
      endpoint.path,
      createHandler(route, endpoint),
    );
  }
  app.use(() => {
    throw new ApiError('not_found', 'No endpoint has that method and path.');
  });
  app.use(createErrorHandler(logger));
  return app;
}
