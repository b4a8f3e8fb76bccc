import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import type {LiveEvent} from '@foyer/contract';

export const BUS_CHANNEL = 'foyer';

// PostgreSQL refuses a NOTIFY payload of 8,000 bytes.
const MAX_PAYLOAD_BYTES = 7999;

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

  /** Packs `messages`, one on each line after the origin, into as few NOTIFY payloads as fit. */
  encodePayloads(messages: BusMessage[]): string[] {
    const payloads: string[] = [];
    let byteCount = Infinity;
    for (const message of messages) {
      const line = `\n${JSON.stringify(message)}`;
      const lineBytes = Buffer.byteLength(line);
      if (byteCount + lineBytes > MAX_PAYLOAD_BYTES) {
        payloads.push(this.origin);
        byteCount = this.origin.length;
      }
      payloads[payloads.length - 1] += line;
      byteCount += lineBytes;
    }
    return payloads;
  }

  /** Skips this process's own messages, which were delivered at commit. */
  receivePayload(payload: string): void {
    if (!payload.startsWith(this.origin)) {
      const [, ...lines] = payload.split('\n');
      lines.forEach(line => this.deliverMessage(JSON.parse(line)));
    }
  }
}
