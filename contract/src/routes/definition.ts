import type * as z from 'zod';
import type { Role } from '../schemas/accounts';

export interface RouteDefinition {
  summary: string;
  access: 'public' | readonly Role[];
  /** Also lets in a vendor or partner who is pending, or who is pending or suspended. */
  admits?: 'pending' | 'suspended';
  /** Needs an Idempotency-Key header. */
  retryKey?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The media type of a body that is a file. */
  consumes?: string;
  reply?: z.ZodType;
  /** The media type of a reply that is a file. */
  produces?: string;
}

/** Keyed by method and path, as in "GET /orders/:id". */
export type RouteTable = Record<string, RouteDefinition>;
