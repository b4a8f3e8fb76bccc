import {
  HEARTBEAT_INTERVAL_MS,
  limits,
  type LiveEvent,
  liveEventSchema,
  UNAUTHORISED_CLOSE_CODE,
} from '@foyer/contract';
import {noop} from 'es-toolkit';
import type {Socket, SocketListeners} from '../context/socket';
import {getBackoffMs} from './backoff';

const FIRST_RECONNECT_DELAY_MS = 4000;
const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 5000;

type Options = {
  openSocket: (listeners: SocketListeners) => Socket;
  onEvent: (event: LiveEvent) => void;
  onUnauthorised: () => void;
};

export type LiveConnection = {
  isReady(): boolean;
  reconnect(): void;
  stop(): void;
};

/** Returns undefined for a malformed frame, or an event that a later server added. */
function parseFrame(data: string): LiveEvent | undefined {
  try {
    return liveEventSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

/** Keeps one socket open: answers heartbeats, drops a silent socket and reconnects with backoff. */
export function startLiveConnection({
  openSocket,
  onEvent,
  onUnauthorised,
}: Options): LiveConnection {
  let currentSocket: Socket | undefined;
  let isReady = false;
  let failureCount = 0;
  let cancelTimer = noop;

  function restartTimer(callback: () => void, delayMs: number): void {
    cancelTimer();
    const timer = setTimeout(callback, delayMs);
    cancelTimer = () => clearTimeout(timer);
  }

  function closeSocket(): void {
    const socket = currentSocket;
    currentSocket = undefined;
    isReady = false;
    cancelTimer();
    socket?.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    failureCount += 1;
    restartTimer(
      connectSocket,
      getBackoffMs(failureCount, FIRST_RECONNECT_DELAY_MS),
    );
  }

  function receiveFrame(data: string): void {
    restartTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
    isReady = true;
    const event = parseFrame(data);
    if (event?.type === 'ping') {
      // Only a connection that has lasted until a heartbeat resets the backoff.
      failureCount = 0;
      currentSocket?.send(JSON.stringify({type: 'pong'}));
    }
    if (event) {
      onEvent(event);
    }
  }

  function handleClose(code: number): void {
    scheduleReconnect();
    if (code === UNAUTHORISED_CLOSE_CODE) {
      onUnauthorised();
    }
  }

  function connectSocket(): void {
    closeSocket();
    const socket = openSocket({
      onMessage: data => socket === currentSocket && receiveFrame(data),
      onClose: code => socket === currentSocket && handleClose(code),
    });
    currentSocket = socket;
    restartTimer(scheduleReconnect, limits.requestTimeoutMs);
  }

  connectSocket();
  return {isReady: () => isReady, reconnect: connectSocket, stop: closeSocket};
}
