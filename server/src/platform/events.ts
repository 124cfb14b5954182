import { EventEmitter } from 'node:events';
import type {
  ImportProgress,
  LocationEvent,
  Notice,
  StatusEvent,
  Topic,
} from '@marketplace/contract';

/** The NOTIFY channel on which the SQL function `announce` sends a LiveEvent as JSON. */
export const EVENT_CHANNEL = 'marketplace_events';

/** Something that open sockets should hear of. Each is a hint: the database holds the truth. */
export type LiveEvent =
  | { type: 'notice'; userId: string; notice: Notice }
  | { type: 'changed'; userId: string; topics: Topic[] }
  | { type: 'importing'; userId: string; progress: ImportProgress }
  | { type: 'status'; event: StatusEvent }
  | { type: 'location'; event: LocationEvent }
  | { type: 'leave'; userId: string; orderId: string }
  /** Closes a user's sockets, or only those of one sign-in (its token's hash, in hex). */
  | { type: 'disconnect'; userId: string; sessionId?: string };

export class Events {
  private readonly emitter = new EventEmitter<{ published: [LiveEvent[]] }>();

  publish(events: LiveEvent[]): void {
    if (events.length > 0) this.emitter.emit('published', events);
  }

  subscribe(listener: (events: LiveEvent[]) => void): void {
    this.emitter.on('published', listener);
  }
}
