import type { Point } from '@/lib/location/position';

export interface Pixel {
  x: number;
  y: number;
}

/** Room for a marker at the edge. */
export const MAP_MARGIN = 36;
/** About 200 m, so that points next door to each other are not drawn far apart. */
const SMALLEST_SPAN = 0.002;

/** Fits the points into a box, north up and with true proportions. */
export function fitProjection(
  points: readonly [Point, ...Point[]],
  width: number,
  height: number,
): (point: Point) => Pixel {
  const [origin] = points;
  const squeeze = Math.cos((origin.lat * Math.PI) / 180);
  const flatten = ({ lat, lng }: Point): Pixel => ({
    // The short way round, for points on both sides of the date line.
    x: (((lng - origin.lng + 540) % 360) - 180) * squeeze,
    y: origin.lat - lat,
  });
  const fit = (axis: keyof Pixel, size: number): { middle: number; scale: number } => {
    const values = points.map((point) => flatten(point)[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const room = Math.max(size - 2 * MAP_MARGIN, 0);
    return { middle: (low + high) / 2, scale: room / Math.max(high - low, SMALLEST_SPAN) };
  };
  const [across, down] = [fit('x', width), fit('y', height)];
  const scale = Math.min(across.scale, down.scale);
  return (point) => {
    const { x, y } = flatten(point);
    return {
      x: width / 2 + (x - across.middle) * scale,
      y: height / 2 + (y - down.middle) * scale,
    };
  };
}
