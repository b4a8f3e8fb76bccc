import type {Server} from 'node:http';
import {
  HEARTBEAT_INTERVAL_MS,
  limits,
  LIVE_PATH,
  UNAUTHORISED_CLOSE_CODE,
  type LiveEvent,
} from '@foyer/contract';
import {WebSocket, WebSocketServer} from 'ws';
import type {Authenticator, Caller} from './authenticator';
import type {Audience, Bus} from './bus';
import {ApiError} from './errors';

const MAX_BUFFERED_BYTES = 256 * 1024;
const MAX_MISSED_HEARTBEATS = 2;
const MAX_FRAMES_PER_HEARTBEAT = 20;
const CLOSE_TIMEOUT_MS = 2000;
const closeCodes = {
  policyViolation: 1008,
  serviceRestart: 1012,
  tryAgainLater: 1013,
};

type Client = {
  socket: WebSocket;
  authorization: string | undefined;
  caller: Caller;
  missedHeartbeats: number;
  frameCount: number;
};

export type LiveHub = {stop(): void};

/** Serves the WebSocket and forwards each bus event to the clients in its audience. */
export function startLiveHub(
  server: Server,
  bus: Bus,
  authenticate: Authenticator,
  heartbeatIntervalMs: number = HEARTBEAT_INTERVAL_MS,
): LiveHub {
  const clients = new Set<Client>();
  const clientsByUserId = new Map<string, Client[]>();
  const options = {
    noServer: true,
    path: LIVE_PATH,
    maxPayload: limits.socketFrameBytes,
    closeTimeout: CLOSE_TIMEOUT_MS,
  };
  const socketServer = new WebSocketServer(options);

  function selectClients(audience: Audience): Client[] {
    if (audience === 'everyone') {
      return [...clients];
    }
    if (audience === 'editors') {
      return [...clients].filter(({caller}) => caller.role === 'editor');
    }
    if ('sponsorId' in audience) {
      return [...clients].filter(
        ({caller}) => caller.sponsorId === audience.sponsorId,
      );
    }
    return audience.userIds.flatMap(
      userId => clientsByUserId.get(userId) ?? [],
    );
  }

  function sendEvent(recipients: Client[], event: LiveEvent): void {
    if (recipients.length === 0) {
      return;
    }
    const frame = Buffer.from(JSON.stringify(event));
    for (const {socket} of recipients) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
        socket.terminate();
      } else {
        socket.send(frame, {binary: false});
      }
    }
  }

  /** Closes `socket` and resolves to undefined when its token is not accepted. */
  async function authenticateSocket(
    socket: WebSocket,
    authorization: string | undefined,
  ): Promise<Caller | undefined> {
    try {
      return await authenticate(authorization);
    } catch (error) {
      if (error instanceof ApiError) {
        socket.close(UNAUTHORISED_CLOSE_CODE, error.code);
      } else {
        socket.close(closeCodes.tryAgainLater);
      }
      return undefined;
    }
  }

  function addClient(client: Client): void {
    const {userId} = client.caller;
    const userClients = [client, ...(clientsByUserId.get(userId) ?? [])];
    userClients
      .slice(limits.socketsPerAccount)
      .forEach(({socket}) => socket.terminate());
    clientsByUserId.set(userId, userClients);
    clients.add(client);
  }

  function removeClient(client: Client): void {
    const {userId} = client.caller;
    const userClients = (clientsByUserId.get(userId) ?? []).filter(
      other => other !== client,
    );
    if (userClients.length > 0) {
      clientsByUserId.set(userId, userClients);
    } else {
      clientsByUserId.delete(userId);
    }
    clients.delete(client);
  }

  async function acceptSocket(
    socket: WebSocket,
    authorization: string | undefined,
  ): Promise<void> {
    // ws closes the socket itself after a protocol error.
    socket.on('error', () => {});
    const caller = await authenticateSocket(socket, authorization);
    if (!caller || socket.readyState !== WebSocket.OPEN) {
      return;
    }
    const client: Client = {
      socket,
      authorization,
      caller,
      missedHeartbeats: 0,
      frameCount: 0,
    };
    addClient(client);
    socket.on('close', () => removeClient(client));
    // Clients send only heartbeats, so the content of a frame is not read.
    socket.on('message', () => {
      client.missedHeartbeats = 0;
      client.frameCount += 1;
      if (client.frameCount > MAX_FRAMES_PER_HEARTBEAT) {
        socket.close(closeCodes.policyViolation, 'rate_limited');
      }
    });
    sendEvent([client], {type: 'ready'});
  }

  async function reauthenticateClient(client: Client): Promise<void> {
    client.caller =
      (await authenticateSocket(client.socket, client.authorization)) ??
      client.caller;
  }

  function sendHeartbeats(): void {
    for (const client of clients) {
      client.frameCount = 0;
      client.missedHeartbeats += 1;
      if (client.missedHeartbeats > MAX_MISSED_HEARTBEATS) {
        client.socket.terminate();
      }
    }
    sendEvent([...clients], {type: 'ping'});
  }

  server.on('upgrade', (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, socket =>
      acceptSocket(socket, request.headers.authorization),
    );
  });
  bus.on('event', (event, audience) => {
    const recipients = selectClients(audience);
    sendEvent(recipients, event);
    if (event.type === 'access.changed') {
      recipients.forEach(reauthenticateClient);
    }
  });
  bus.on('reset', () => {
    // Events were missed, revocations included. Clients reconnect with jitter and refetch.
    if (bus.isConnected) {
      clients.forEach(({socket}) => socket.close(closeCodes.serviceRestart));
    }
  });
  const heartbeatTimer = setInterval(sendHeartbeats, heartbeatIntervalMs);

  return {
    stop() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      socketServer.clients.forEach(socket =>
        socket.close(closeCodes.serviceRestart),
      );
    },
  };
}
