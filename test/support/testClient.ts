import assert from 'node:assert/strict';
import {once} from 'node:events';
import {
  endpoints,
  errorBodySchema,
  LIVE_PATH,
  liveEventSchema,
} from '@foyer/contract';
import {expect} from '@playwright/test';
import {WebSocket} from 'ws';
import {ApiClient} from '../../dev/server/apiClient';

/** Fails on any response or event that differs from the contract, undeclared fields included. */
export class TestClient extends ApiClient {
  async sendRequest(name, request?, idempotencyKey?) {
    const response = await super.sendRequest(name, request, idempotencyKey);
    const responseSchema = endpoints[name].response;
    if (responseSchema) {
      assert.deepEqual(
        response.data,
        (response.status === 200 ? responseSchema : errorBodySchema).parse(
          response.data,
        ),
      );
    }
    return response;
  }

  async listItems(name, request?) {
    return (await this.call(name, request)).items;
  }

  /** Opens the WebSocket and waits for its first frame or its closure. */
  async openSocket() {
    const socket = new WebSocket(this.serverUrl + LIVE_PATH, {
      headers: {authorization: `Bearer ${this.token}`},
    });
    const events = [];
    socket.on('message', data => {
      const event = JSON.parse(String(data));
      assert.deepEqual(event, liveEventSchema.parse(event));
      events.push(event);
    });
    const closeCode = once(socket, 'close').then(([code]) => code);
    await Promise.race([once(socket, 'message'), closeCode]);

    const listEvents = type => events.filter(event => event.type === type);
    async function waitForEvent(type) {
      await expect
        .poll(() => listEvents(type), {intervals: [20]})
        .not.toEqual([]);
      return listEvents(type).at(-1);
    }
    return {socket, events, closeCode, listEvents, waitForEvent};
  }
}
