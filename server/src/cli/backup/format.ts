import * as z from 'zod';

// A backup is gzipped JSON lines: a header, then for each table a heading and one array of column
// texts for each row, then a trailer. Column text is PostgreSQL's own, which every version reads.

export const FORMAT = 'marketplace-backup';
export const FORMAT_VERSION = 1;

/** Rows move in batches of about this many characters. */
export const BATCH_SIZE = 2_000_000;

export const backupHeader = z.object({
  format: z.literal(FORMAT),
  version: z.number(),
  takenAt: z.string(),
  /** The schema that the rows fit. A restore rebuilds it, loads them, and migrates on from there. */
  migrations: z.array(z.string()),
});

export const backupMarker = z.union([
  z.object({ table: z.string(), columns: z.array(z.string()) }),
  z.object({
    rows: z.number(),
    sequences: z.array(z.object({ name: z.string(), last: z.string() })),
  }),
]);

export type BackupHeader = z.infer<typeof backupHeader>;
export type BackupMarker = z.infer<typeof backupMarker>;
