import type { AccountTables } from './tables/accounts';
import type { CatalogTables } from './tables/catalog';
import type { ImportTables } from './tables/imports';
import type { OrderTables } from './tables/orders';
import type { PlatformTables } from './tables/platform';

export type Tables = PlatformTables & AccountTables & CatalogTables & ImportTables & OrderTables;
