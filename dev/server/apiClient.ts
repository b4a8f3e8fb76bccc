import {
  buildHttpRequest,
  endpoints,
  IDEMPOTENCY_HEADER,
  limits,
  type EndpointName,
  type RequestOf,
  type ResponseOf,
} from '@foyer/contract';
import axios, {type AxiosResponse} from 'axios';

/** A typed HTTP client for sample data, tests and the rehearsal. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** Resolves for every HTTP status. Pass a FormData as `request` to upload. */
  sendRequest(
    name: EndpointName,
    request?: unknown,
    idempotencyKey?: string,
  ): Promise<AxiosResponse> {
    return axios.request({
      ...buildHttpRequest(endpoints[name], request),
      ...(request instanceof FormData && {data: request}),
      baseURL: this.serverUrl,
      headers: {
        authorization: this.token && `Bearer ${this.token}`,
        [IDEMPOTENCY_HEADER]: idempotencyKey,
      },
      responseType: 'response' in endpoints[name] ? 'json' : 'arraybuffer',
      timeout: limits.requestTimeoutMs,
      proxy: false,
      validateStatus: null,
    });
  }

  /** Rejects unless the status is 200. */
  async call<Name extends EndpointName>(
    name: Name,
    request?: RequestOf<Name>,
    idempotencyKey?: string,
  ): Promise<ResponseOf<Name>> {
    const {status, data} = await this.sendRequest(
      name,
      request,
      idempotencyKey,
    );
    if (status !== 200) {
      throw new Error(
        `${name} answered ${status} ${data.error}: ${data.message}`,
      );
    }
    return data;
  }

  async uploadPhoto(image: Buffer): Promise<string> {
    const form = new FormData();
    form.append(
      endpoints.uploadMedia.uploadField,
      new Blob([new Uint8Array(image)]),
      'photo.jpg',
    );
    return (await this.call('uploadMedia', form as never)).key;
  }
}
