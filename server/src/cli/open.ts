import {
  type Database,
  type DatabaseLocation,
  FolderInUseError,
  openDatabase,
} from '../platform/database';

export const locationSetting = ({ databaseUrl }: DatabaseLocation): string =>
  databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';

/** Opens the database, or says which setting leads nowhere. */
export async function openNamedDatabase(location: DatabaseLocation): Promise<Database> {
  try {
    return await openDatabase(location);
  } catch (error) {
    if (error instanceof FolderInUseError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot open the database at ${locationSetting(location)}: ${message || code}`);
  }
}
