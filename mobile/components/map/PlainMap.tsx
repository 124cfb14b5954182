import { type ReactElement, useEffect, useState } from 'react';
import { Animated, type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';

import { colors } from '@/constants/tokens';
import type { Point } from '@/lib/location/position';

import { type MapContent, Marker, MARKER_SIZE, type MarkerKind } from './Marker';
import { fitProjection, type Pixel, scaledView } from './projection';

const GRID = 32;
const GLIDE_MS = 600;

function gridPath(width: number, height: number): string {
  const steps = (size: number): number[] =>
    Array.from({ length: Math.floor(size / GRID) }, (_, index) => (index + 1) * GRID);
  return [
    ...steps(width).map((x) => `M${x} 0V${height}`),
    ...steps(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

function GlidingMarker({ kind, x, y }: Pixel & { kind: MarkerKind }): ReactElement {
  const [spot] = useState(() => new Animated.ValueXY({ x, y }));
  useEffect(() => {
    const glide = Animated.timing(spot, {
      toValue: { x, y },
      duration: GLIDE_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    glide.start();
    return () => glide.stop();
  }, [spot, x, y]);
  return (
    <Animated.View
      testID={`${kind}-marker`}
      style={[styles.marker, { transform: spot.getTranslateTransform() }]}
    >
      <Marker kind={kind} />
    </Animated.View>
  );
}

export interface PinPicking {
  onPick: (point: Point) => void;
  /** The side of a square of the grid, which is all that there is to aim by. */
  squareMetres: number;
}

interface PlainMapProps extends MapContent {
  picking?: PinPicking;
}

/** The known points on a grid, for when there are no map tiles. */
export function PlainMap({ marks, line, picking }: PlainMapProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  // The grid holds still under a pin that was tapped onto it, and centres on any other.
  const [tapped, setTapped] = useState<{ centre: Point; pin: Point } | null>(null);
  const [pin] = marks;
  const centre = tapped?.pin.lat === pin.lat && tapped.pin.lng === pin.lng ? tapped.centre : pin;
  const view = picking && scaledView(centre, picking.squareMetres / GRID, width, height);
  const project = view?.project ?? fitProjection(marks, width, height);

  function pick({ nativeEvent: { locationX: x, locationY: y } }: GestureResponderEvent): void {
    if (!view) return;
    const point = view.pointAt({ x, y });
    const atEdge = Math.min(x, y, width - x, height - y) < MARKER_SIZE / 2;
    setTapped(atEdge ? null : { centre, pin: point });
    picking.onPick(point);
  }

  return (
    <View
      testID="plain-map"
      className="flex-1"
      style={styles.surface}
      onStartShouldSetResponder={() => picking !== undefined}
      onResponderRelease={pick}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is out of sight measures 0 on the web.
        if (layout.width > 0) setSize(layout);
      }}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Path d={gridPath(width, height)} stroke={colors.surface} strokeWidth={2} />
            <Polyline
              points={line
                .map(project)
                .map(({ x, y }) => `${x},${y}`)
                .join(' ')}
              fill="none"
              stroke={colors.brand}
              strokeWidth={4}
              strokeDasharray="1 9"
              strokeLinecap="round"
            />
          </Svg>
          {marks.map((mark) => (
            <GlidingMarker key={mark.kind} kind={mark.kind} {...project(mark)} />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { pointerEvents: 'box-only' },
  marker: { position: 'absolute', left: -MARKER_SIZE / 2, top: -MARKER_SIZE / 2 },
});
