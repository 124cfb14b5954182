import type { Place } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { fold } from '@marketplace/contract/matching';

import { request } from '../api';
import { countries } from '../countries';
import type { Point } from './position';

/** About 30 km north to south. A suburb's name is then only another name for the pin's place. */
const SAME_AREA_DEGREES = 0.3;

export function inSameArea(a: Point, b: Point): boolean {
  return Math.hypot(a.lat - b.lat, a.lng - b.lng) < SAME_AREA_DEGREES;
}

export interface TownMatches {
  /** Towns of exactly that name. */
  named: Place[];
  /** Towns whose names only begin that way: "New York City" for "New York". */
  similar: Place[];
}

const MOST_SIMILAR = 6;

/** When some of the towns are in the country of the person's phone, the others are left out. */
export async function findTowns(name: string, phone: string, near?: Point): Promise<TownMatches> {
  const query = { q: name, lat: near?.lat, lng: near?.lng, limit: limits.maxPageSize };
  const { items } = await request('GET /geo/search', { query });
  const home = Object.values(countries).filter(({ dial }) => phone.startsWith(dial));
  const atHome = items.filter((town) => home.some((country) => country.name === town.country));
  const towns = atHome.length > 0 ? atHome : items;
  const hasName = (town: Place): boolean => fold(town.city) === fold(name);
  const named = towns.filter(hasName);
  if (named.length > 0) return { named, similar: [] };
  return { named, similar: [...items.filter(hasName), ...towns].slice(0, MOST_SIMILAR) };
}
