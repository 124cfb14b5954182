import * as z from 'zod';

/** Every error code, with its HTTP status. */
export const errorStatus = {
  invalid: 400,
  wrong_code: 400,
  unreadable_file: 400,
  not_signed_in: 401,
  wrong_password: 401,
  wrong_role: 403,
  not_approved: 403,
  not_found: 404,
  conflict: 409,
  key_reused: 409,
  taken: 409,
  out_of_turn: 409,
  out_of_stock: 409,
  price_changed: 409,
  unavailable: 409,
  out_of_range: 409,
  stock_moved: 409,
  below_zero: 409,
  cannot_undo: 409,
  too_large: 413,
  too_many_requests: 429,
  locked: 429,
  internal: 500,
  service_down: 503,
} as const;
export type ErrorCode = keyof typeof errorStatus;

export const checkoutProblem = z.object({
  code: z.enum(['out_of_stock', 'price_changed', 'unavailable']),
  message: z.string(),
  productId: z.string(),
  available: z.number().optional(),
  oldPrice: z.number().optional(),
  price: z.number().optional(),
});
export type CheckoutProblem = z.infer<typeof checkoutProblem>;

export const errorReply = z.object({
  code: z.enum(Object.keys(errorStatus) as ErrorCode[]),
  message: z.string(),
  fields: z
    .record(z.string(), z.string())
    .optional()
    .describe('A message for each bad field, by its dotted path'),
  productId: z.string().optional(),
  available: z.number().optional(),
  problems: z.array(checkoutProblem).optional(),
  onHand: z.number().optional(),
  attemptsLeft: z.number().optional(),
  retryAfter: z.number().optional().describe('Seconds'),
});
export type ErrorReply = z.infer<typeof errorReply>;
export type ErrorDetails = Omit<ErrorReply, 'code' | 'message'>;
