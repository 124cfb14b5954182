import type { Database, Db } from './database';
import { Events } from './events';
import type { Settings } from './settings';

/** What every use case needs, whether a route, a scheduled job or a command runs it. */
export interface Context {
  settings: Settings;
  database: Database;
  db: Db;
  events: Events;
}

export function createContext(settings: Settings, database: Database): Context {
  return { settings, database, db: database.db, events: new Events() };
}
