import * as z from 'zod';
import { limits } from './limits';
import { isStorable } from './storable';

export const text = (max: number): z.ZodString =>
  z
    .string('Enter some text')
    .trim()
    .max(max, `Use at most ${max} characters`)
    .refine(isStorable, 'This has a character that cannot be saved');

export const requiredText = (max: number): z.ZodString => text(max).min(1, 'Fill this in');

export const wholeNumber = (min: number, max: number): z.ZodInt =>
  z
    .int('Enter a whole number')
    .min(min, `Enter ${min.toLocaleString('en')} or more`)
    .max(max, `Enter ${max.toLocaleString('en')} or less`);

export const id = z.guid('This is not an id').toLowerCase();
export const idParams = z.object({ id });
export const categoryId = z.string('Choose a category').regex(/^[\w-]{1,40}$/, 'Choose a category');

export const name = text(limits.nameMax).min(
  limits.nameMin,
  `Use at least ${limits.nameMin} characters`,
);

/** As people type it. The server turns it into E.164. */
export const phone = requiredText(32);

export const email = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .check(z.email('Enter a valid e-mail address'));

export const password = z
  .string('Enter a password')
  .min(limits.passwordMin, `Use at least ${limits.passwordMin} characters`)
  .max(limits.passwordMax, `Use at most ${limits.passwordMax} characters`);

export const digits = (length: number): z.ZodString =>
  z
    .string('Enter the code')
    .trim()
    .regex(new RegExp(`^\\d{${length}}$`), `Enter the ${length} digits of the code`);

/** Integer minor units. */
export const amount = z
  .int('Enter an amount')
  .min(0, 'The amount cannot be negative')
  .max(limits.price, 'This amount is too large');
export const price = amount.min(1, 'The price must be more than 0');

export const quantity = wholeNumber(0, limits.quantity);
export const latitude = z.number('Choose a place').min(-90).max(90);
export const longitude = z.number('Choose a place').min(-180).max(180);

export const instant = z.iso
  .datetime({ offset: true, error: 'Use an ISO 8601 time' })
  .regex(/^(19[7-9]|2\d\d)\d-.*(Z|[+-](0\d|1[0-4]):\d\d)$/, 'This time is out of range');

export const photoUrl = z
  .string()
  .regex(/^\/photos\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Upload the photo first');

/** Times and dates in replies. */
export const timestamp = z.string().describe('ISO 8601');
export const day = z.string().describe('YYYY-MM-DD');

export const done = z.object({ ok: z.boolean() });
export const emptyBody = z.object({}).nullish();

export const queryInt = (min: number, max: number): z.ZodCoercedNumber<number> =>
  z.coerce
    .number<number>('Enter a number')
    .int('Enter a whole number')
    .min(min, `Enter ${min} or more`)
    .max(max, `Enter ${max} or less`);

export const pageQuery = z.object({
  limit: queryInt(1, limits.maxPageSize).default(limits.pageSize),
  cursor: text(2000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** Checks the length before the items, so that an oversized list is refused at once. */
export const boundedList = <Item extends z.ZodType>(
  item: Item,
  max: number,
  what: string,
): z.ZodType<z.output<Item>[], z.input<Item>[]> =>
  z.preprocess((value: z.input<Item>[], context) => {
    if (Array.isArray(value) && (value.length === 0 || value.length > max)) {
      context.addIssue(`Send 1 to ${max.toLocaleString('en')} ${what}`);
    }
    return value;
  }, z.array(item).min(1).max(max));
