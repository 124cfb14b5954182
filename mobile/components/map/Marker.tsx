import type { ReactElement } from 'react';

import { IconDisc, type IconName, View } from '@/components/kit';
import type { ColorName } from '@/constants/tokens';
import type { Point } from '@/lib/location/position';

const LOOKS = {
  pickup: ['storefront', 'brand-deep'],
  drop: ['home', 'success'],
  partner: ['bicycle', 'brand'],
  pin: ['location', 'brand'],
} satisfies Record<string, [IconName, ColorName]>;

export const MARKER_SIZE = 36;
const RIM = 2;

export type MarkerKind = keyof typeof LOOKS;

export interface MapMark extends Point {
  kind: MarkerKind;
}

/** What both the tiled map and the plain drawing show. */
export interface MapContent {
  marks: [MapMark, ...MapMark[]];
  /** Joined in order. */
  line: Point[];
}

export function Marker({ kind }: { kind: MarkerKind }): ReactElement {
  const [icon, fill] = LOOKS[kind];
  return (
    <View className="rounded-full bg-surface" style={{ padding: RIM }}>
      <IconDisc name={icon} size={MARKER_SIZE - 2 * RIM} color="surface" fill={fill} />
    </View>
  );
}
