import type { Point } from '@/lib/location/position';

export interface Pixel {
  x: number;
  y: number;
}

/** Room for a marker at the edge. */
export const MAP_MARGIN = 36;
/** About 200 m, so that points next door to each other are not drawn far apart. */
const SMALLEST_SPAN = 0.002;

const METRES_IN_A_DEGREE = 111_320;

/** The short way round, for points on both sides of the date line. */
const wrapped = (degrees: number): number => ((degrees + 540) % 360) - 180;
const squeezeAt = ({ lat }: Point): number => Math.cos((lat * Math.PI) / 180);

interface ScaledView {
  project: (point: Point) => Pixel;
  pointAt: (pixel: Pixel) => Point;
}

/** A box around one point, at a known scale. */
export function scaledView(
  centre: Point,
  metresInAPixel: number,
  width: number,
  height: number,
): ScaledView {
  const down = METRES_IN_A_DEGREE / metresInAPixel;
  const across = down * squeezeAt(centre);
  return {
    project: ({ lat, lng }) => ({
      x: width / 2 + wrapped(lng - centre.lng) * across,
      y: height / 2 + (centre.lat - lat) * down,
    }),
    pointAt: ({ x, y }) => ({
      lat: centre.lat - (y - height / 2) / down,
      lng: wrapped(centre.lng + (x - width / 2) / across),
    }),
  };
}

/** Fits the points into a box, north up and with true proportions. */
export function fitProjection(
  points: readonly [Point, ...Point[]],
  width: number,
  height: number,
): (point: Point) => Pixel {
  const [origin] = points;
  const squeeze = squeezeAt(origin);
  const flatten = ({ lat, lng }: Point): Pixel => ({
    x: wrapped(lng - origin.lng) * squeeze,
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
