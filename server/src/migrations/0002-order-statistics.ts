import { type Migration, sql } from 'kysely';

/**
 * No query filters on these columns, and sorting their JSON is most of what ANALYZE spends on
 * orders. An embedded database answers nobody meanwhile.
 */
export const orderStatistics: Migration = {
  async up(db): Promise<void> {
    await sql`
      alter table orders
        alter address set statistics 0,
        alter pickup_address set statistics 0,
        alter status_log set statistics 0`.execute(db);
  },
};
