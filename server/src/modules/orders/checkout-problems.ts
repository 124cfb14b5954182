import { type CheckoutProblem, limits, type PostalAddress } from '@marketplace/contract';
import { invalidField, Refusal } from '../../platform/errors';
import { distanceKm } from '../geo';

/** A product as it stands under the checkout's lock, with its store. */
export interface Offer {
  id: string;
  name: string;
  price: number;
  stock: number;
  photo: string | null;
  onSale: boolean;
  vendorId: string;
  storeName: string;
  storeOpen: boolean;
  commissionPct: number;
  pickupAddress: PostalAddress;
}

/** All the cart's lines of one product. */
export interface Wanted {
  productId: string;
  qty: number;
  seenPrices: number[];
}

function problemsWith({ productId, qty, seenPrices }: Wanted, offer?: Offer): CheckoutProblem[] {
  if (!offer?.onSale || !offer.storeOpen) {
    const message = offer?.onSale
      ? `${offer.storeName} is not taking orders now`
      : `${offer?.name ?? 'A product in your cart'} is no longer for sale`;
    return [{ code: 'unavailable', message, productId, available: 0 }];
  }
  const { name, stock, price } = offer;
  const problems: CheckoutProblem[] = [];
  if (qty > stock) {
    const message = `${name} now has only ${stock} left`;
    problems.push({ code: 'out_of_stock', message, productId, available: stock });
  }
  const oldPrice = seenPrices.find((seen) => seen !== price);
  if (oldPrice !== undefined) {
    const message = `The price of ${name} has changed`;
    problems.push({ code: 'price_changed', message, productId, oldPrice, price });
  }
  return problems;
}

const RANK: CheckoutProblem['code'][] = ['out_of_stock', 'unavailable', 'price_changed'];

/** Refuses with every problem at once, so that the app can mend the cart in one go. */
export function checkCart(cart: Wanted[], offers: Map<string, Offer>): void {
  const problems = cart
    .flatMap((wanted) => problemsWith(wanted, offers.get(wanted.productId)))
    .sort((a, b) => RANK.indexOf(a.code) - RANK.indexOf(b.code));
  if (problems[0]) {
    const { code, message, productId, available } = problems[0];
    throw new Refusal(code, message, { productId, available, problems });
  }
  if (cart.some(({ qty }) => qty > limits.lineQty)) {
    throw invalidField('lines', `Order at most ${limits.lineQty} of one product`);
  }
}

export function checkRange(offers: Offer[], address: PostalAddress, rangeKm: number): void {
  const far = offers.filter((offer) => distanceKm(offer.pickupAddress, address) > rangeKm);
  if (!far[0]) return;
  const stores = new Intl.ListFormat('en').format(new Set(far.map((offer) => offer.storeName)));
  throw new Refusal('out_of_range', `This address is over ${rangeKm} km from ${stores}`, {
    productId: far[0].id,
  });
}
