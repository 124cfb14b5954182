import type { Place } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { fold } from '@marketplace/contract/matching';

import { request } from '../api';
import { dialCode } from '../countries';
import type { Point } from './position';

/** About 30 km north to south. A suburb's name is then only another name for the pin's place. */
const SAME_AREA_DEGREES = 0.3;

export function inSameArea(a: Point, b: Point): boolean {
  return Math.hypot(a.lat - b.lat, a.lng - b.lng) < SAME_AREA_DEGREES;
}

/** The towns that a typed name can mean. Those in the country of the person's phone come alone. */
export async function townsNamed(name: string, phone: string, near?: Point): Promise<Place[]> {
  const query = { q: name, lat: near?.lat, lng: near?.lng, limit: limits.maxPageSize };
  const { items } = await request('GET /geo/search', { query });
  const named = items.filter((town) => fold(town.city) === fold(name));
  const atHome = named.filter((town) => phone.startsWith(dialCode(town.country) || '?'));
  return atHome.length > 0 ? atHome : named;
}
