import type { Actor, MoveKind, StockMove } from '@marketplace/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { InstantWithDefault } from './columns';

export interface CatalogTables {
  categories: { id: string; name: string; sort: Generated<number> };
  products: {
    id: Generated<string>;
    seq: Generated<number>;
    vendorId: string;
    categoryId: string;
    onHand: GeneratedAlways<number>;
    committed: GeneratedAlways<number>;
    stock: GeneratedAlways<number>;
    stockChangedAt: GeneratedAlways<string | null>;
    lowStockThreshold: Generated<number>;
    active: Generated<boolean>;
    archived: Generated<boolean>;
    price: number;
    compareAt: number | null;
    cost: number | null;
    createdAt: InstantWithDefault;
    updatedAt: InstantWithDefault;
    name: string;
    sku: string | null;
    barcode: string | null;
    nameKey: string;
    skuKey: string | null;
    barcodeKey: string | null;
    words: string;
    photos: Generated<string[]>;
    tags: Generated<string[]>;
    description: Generated<string>;
  };
  stockMoves: {
    id: Generated<number>;
    at: InstantWithDefault;
    productId: string;
    vendorId: GeneratedAlways<string>;
    onHandDelta: Generated<number>;
    committedDelta: Generated<number>;
    delta: GeneratedAlways<number>;
    onHandAfter: GeneratedAlways<number>;
    committedAfter: GeneratedAlways<number>;
    stockAfter: GeneratedAlways<number>;
    setsFigure: Generated<boolean>;
    kind: MoveKind;
    reason: GeneratedAlways<StockMove['reason']>;
    actor: Generated<Actor>;
    actorId: string | null;
    orderId: string | null;
    batchId: string | null;
    undoesBatchId: string | null;
    note: string | null;
  };
}
