import type { OrderAddress } from '@marketplace/contract';

/** The address on one line, leaving out the parts that are missing or withheld. */
export function addressLines({ line1, line2, city, postcode }: OrderAddress): string {
  const town = [city, postcode].filter(Boolean).join(' ');
  return [line1, line2, town].filter(Boolean).join(', ');
}
