import {
  buildHttpRequest,
  type Endpoint,
  type EndpointName,
  endpoints,
  errorBodySchema,
  IDEMPOTENCY_HEADER,
  limits,
  type RequestOf,
  type ResponseOf,
  SERVER_TIME_HEADER,
} from '@foyer/contract';
import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {debounce} from 'es-toolkit';
import type {DeviceClock} from '../context/deviceTypes';
import {
  type Failure,
  isRefusal,
  type Result,
  unexpectedFailure,
  unreachableFailure,
} from './failure';

type HttpOptions = {
  serverUrl: string;
  clock: DeviceClock;
  getToken: () => string | null;
  onReachabilityChange: (isReachable: boolean) => void;
  onClockOffset: (offsetMs: number) => void;
  onTokenRejected: (failure: Failure) => void;
};

export type SendOptions = {idempotencyKey?: string; form?: FormData};

export type Http = {
  /** Never rejects. */
  sendRequest<Name extends EndpointName>(
    name: Name,
    request: RequestOf<Name>,
    options?: SendOptions,
  ): Promise<Result<ResponseOf<Name>>>;
};

// A slower exchange says too little about when the server read its clock.
const MAX_CLOCK_SAMPLE_ROUND_TRIP_MS = 3000;

function parseResponse<Data>(
  {response: schema}: Endpoint,
  {status, data}: AxiosResponse,
): Result<Data> {
  if (status < 300) {
    const parsed = schema?.safeParse(data);
    return parsed?.success
      ? {data: parsed.data as Data}
      : {error: unexpectedFailure};
  }
  const body = errorBodySchema.safeParse(data).data;
  return {
    error: body
      ? {
          code: body.error,
          message: body.message,
          isTransient: status >= 500 || body.error === 'rate_limited',
        }
      : unexpectedFailure,
  };
}

export function createHttp({
  serverUrl,
  clock,
  getToken,
  ...listeners
}: HttpOptions): Http {
  const instance = axios.create({
    baseURL: serverUrl,
    timeout: limits.requestTimeoutMs,
    validateStatus: null,
  });

  /** A photo can take longer than the time-out on slow Wi-Fi, so for an upload it restarts with each progress event. */
  function uploadForm(
    config: AxiosRequestConfig,
    form: FormData,
  ): Promise<AxiosResponse> {
    const controller = new AbortController();
    const restartTimeout = debounce(
      () => controller.abort(),
      limits.requestTimeoutMs,
    );
    restartTimeout();
    return instance
      .postForm(String(config.url), form, {
        headers: config.headers,
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: restartTimeout,
      })
      .finally(restartTimeout.cancel);
  }

  return {
    async sendRequest(name, request, {idempotencyKey, form} = {}) {
      const endpoint = endpoints[name];
      const token = getToken();
      const sentAt = clock.getTime();
      const config = {
        ...buildHttpRequest(endpoint, request),
        headers: {
          authorization: token && `Bearer ${token}`,
          [IDEMPOTENCY_HEADER]: idempotencyKey,
        },
      };
      const response = await (
        form ? uploadForm(config, form) : instance.request(config)
      ).catch(() => undefined);

      // A response without this header came from a Wi-Fi portal or a proxy.
      const serverTime = Number(response?.headers[SERVER_TIME_HEADER]);
      listeners.onReachabilityChange(serverTime > 0);
      if (!response || !serverTime) {
        return {error: unreachableFailure};
      }
      const roundTripMs = clock.getTime() - sentAt;
      if (roundTripMs >= 0 && roundTripMs < MAX_CLOCK_SAMPLE_ROUND_TRIP_MS) {
        listeners.onClockOffset(
          Math.round(serverTime - sentAt - roundTripMs / 2),
        );
      }

      const result = parseResponse<ResponseOf<typeof name>>(endpoint, response);
      if (
        response.status === 401 &&
        result.error &&
        isRefusal(result.error) &&
        token &&
        token === getToken()
      ) {
        listeners.onTokenRejected(result.error);
      }
      return result;
    },
  };
}
