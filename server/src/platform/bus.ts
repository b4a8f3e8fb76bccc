import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import type {LiveEvent} from '@foyer/contract';

export const BUS_CHANNEL = 'foyer';

export type Audience =
  'everyone' | 'editors' | {sponsorId: string} | {userIds: string[]};

/** Server-only notifications. Each carries the id of what changed. */
export type Signal = 'votes.changed' | 'upvotes.changed' | 'listing.changed';

export type BusMessage =
  {audience: Audience; event: LiveEvent} | {signal: Signal; id: string};

type BusEvents = Record<Signal, [id: string]> & {
  event: [event: LiveEvent, audience: Audience];
  /** Messages from other processes may have been missed: discard derived state. */
  reset: [];
};

/** Delivers committed changes within a process. PostgreSQL NOTIFY carries them between processes. */
export class Bus extends EventEmitter<BusEvents> {
  private readonly origin = randomUUID();

  /** False while the LISTEN connection is down. Caches must be bypassed then. */
  isConnected = false;

  constructor() {
    super();
    this.setMaxListeners(30);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.emit('reset');
  }

  onAccessChange(listener: (userId: string) => void): void {
    this.on('event', (event, audience) => {
      if (
        event.type === 'access.changed' &&
        typeof audience === 'object' &&
        'userIds' in audience
      ) {
        audience.userIds.forEach(userId => listener(userId));
      }
    });
  }

  deliverMessage(message: BusMessage): void {
    if ('signal' in message) {
      this.emit(message.signal, message.id);
    } else {
      this.emit('event', message.event, message.audience);
    }
  }

  encodePayload(message: BusMessage): string {
    return JSON.stringify({origin: this.origin, message});
  }

  /** Skips this process's own messages, which were delivered at commit. */
  receivePayload(payload: string): void {
    const {origin, message} = JSON.parse(payload) as {
      origin: string;
      message: BusMessage;
    };
    if (origin !== this.origin) {
      this.deliverMessage(message);
    }
  }
}
