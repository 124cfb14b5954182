import type { Api } from '../../platform/http/api';
import { placeList } from './place-list';
import { nearestPlace, searchPlaces } from './places';

export { distanceKm, type Point } from './distance';

const WARM_UP_SECONDS = 5;

export function mountGeo(api: Api): void {
  api.route('GET /geo/search', async ({ query: { q, limit, lat, lng } }) => {
    const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
    return { items: await searchPlaces(q, limit, near), nextCursor: null };
  });
  api.route('GET /geo/reverse', ({ query }) => nearestPlace(query));

  // Read soon after the start, so that neither the start nor the first search waits for it.
  api.every(WARM_UP_SECONDS, 'read the place list', placeList);
}
