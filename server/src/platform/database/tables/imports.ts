import type { ImportResult, ImportRow, ImportStatus } from '@marketplace/contract';
import type { ColumnType } from 'kysely';
import type { Instant, InstantWithDefault, Json } from './columns';

export interface ImportTables {
  imports: {
    id: string;
    vendorId: string;
    fileHash: Buffer;
    createdAt: InstantWithDefault;
    appliedAt: Instant | null;
    result: ColumnType<ImportResult | null, never, string>;
  };
  importRows: {
    importId: string;
    number: number;
    status: ImportStatus;
    noted: boolean;
    entry: Json<ImportRow>;
  };
}
