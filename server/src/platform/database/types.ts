import type { Kysely } from 'kysely';
import type pg from 'pg';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface DatabaseLocation {
  databaseUrl?: string;
  dataDir: string;
}

/** Answers what another process asks of the one that has the embedded folder open. */
export type RequestHandler = (request: unknown) => Promise<unknown>;

export interface Database {
  kind: 'embedded' | 'postgres';
  db: Db;
  pool: pg.Pool;
  /** `onResume` runs after a lost connection is back: messages sent meanwhile are gone. */
  listen(
    channel: string,
    onMessage: (payload: string) => void,
    onResume: () => void,
  ): Promise<void>;
  /** Embedded only, since other processes can reach PostgreSQL by themselves. */
  answerRequests?(handler: RequestHandler): void;
  close(): Promise<void>;
}

export type Engine = Omit<Database, 'db'>;
