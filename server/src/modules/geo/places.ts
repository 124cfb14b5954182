import type { Place } from '@marketplace/contract';
import { distanceKm, KM_PER_DEGREE, type Point } from './distance';
import { type Area, type PlaceBlock, placeList, searchWords } from './place-list';

interface Match {
  block: PlaceBlock;
  index: number;
  /** Lower is better. */
  rank: number;
}

// Steps of rank, each greater than any distance in kilometres.
const WHOLE_NAME = 0;
const PART_OF_NAME = 100_000;
const NAME_AND_AREA = 200_000;

function pointOf(block: PlaceBlock, index: number): Point {
  return { lat: block.points[index * 2] as number, lng: block.points[index * 2 + 1] as number };
}

function placeOf({ block, index }: Match): Place {
  const { region, country } = block.areas[index] as Area;
  const { lat, lng } = pointOf(block, index);
  const city = block.names.split('\t', index + 1)[index] as string;
  return { city, region, country, lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) };
}

function mingled({ rank }: Match): number {
  return rank < NAME_AND_AREA ? rank % PART_OF_NAME : rank;
}

/** Calls back with each place that has a word beginning with the given one. */
function eachWithWord(
  block: PlaceBlock,
  word: string,
  visit: (index: number, words: string) => void,
): void {
  if (!block.words.includes(word)) return;
  for (let index = 0, start = 0, hit = -1; index < block.areas.length; index++) {
    if (hit < start) hit = block.words.indexOf(word, start);
    if (hit === -1) return;
    const lineBreak = block.words.indexOf('\n', start);
    const end = lineBreak === -1 ? block.words.length : lineBreak;
    if (hit < end) visit(index, block.words.slice(start, end));
    start = end + 1;
  }
}

/**
 * Matches word beginnings; words after the first may name the region or country ("portland or").
 * A town whose whole name was typed is never crowded out by nearer ones that only begin so.
 */
export async function searchPlaces(query: string, limit: number, near?: Point): Promise<Place[]> {
  const typed = `${searchWords(query)} `;
  const [first, ...others] = typed.match(/ \S+/g) ?? [];
  if (!first) return [];

  const fitOf = (words: string): number => {
    if (typed.startsWith(words) && typed[words.length] === ' ') return WHOLE_NAME;
    return others.every((word) => words.includes(word)) ? PART_OF_NAME : NAME_AND_AREA;
  };

  const best: Match[] = [];
  for (const block of await placeList()) {
    eachWithWord(block, first, (index, words) => {
      const area = block.areas[index] as Area;
      if (!others.every((word) => words.includes(word) || area.words.includes(word))) return;

      const rank = fitOf(words) + (near ? distanceKm(near, pointOf(block, index)) : words.length);
      if (rank >= (best[limit - 1]?.rank ?? Infinity)) return;
      best.splice(best.findLastIndex((match) => match.rank <= rank) + 1, 0, { block, index, rank });
      best.splice(limit);
    });
  }

  // Once chosen, whole and partial names mingle, so that the nearest comes first.
  if (near) best.sort((a, b) => mingled(a) - mingled(b));
  return best.map(placeOf);
}

export async function nearestPlace(point: Point): Promise<Place> {
  const blocks = await placeList();
  let nearest: Match = { block: blocks[0] as PlaceBlock, index: 0, rank: Infinity };
  for (const block of blocks) {
    for (let index = 0; index < block.areas.length; index++) {
      const candidate = pointOf(block, index);
      if (Math.abs(candidate.lat - point.lat) * KM_PER_DEGREE >= nearest.rank) continue;
      const rank = distanceKm(point, candidate);
      if (rank < nearest.rank) nearest = { block, index, rank };
    }
  }
  return placeOf(nearest);
}
