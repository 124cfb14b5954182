import Mapbox, { Camera, LineLayer, MapView, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { type ReactElement, useRef } from 'react';

import { colors } from '@/constants/tokens';
import type { Point } from '@/lib/location/position';

import { type MapContent, Marker } from './Marker';
import { MAP_MARGIN } from './projection';

const STREET_ZOOM = 15;
const CLOSEST_ZOOM = 17;
const GLIDE_MS = 600;
const padding = {
  paddingTop: MAP_MARGIN,
  paddingBottom: MAP_MARGIN,
  paddingLeft: MAP_MARGIN,
  paddingRight: MAP_MARGIN,
};

export interface TiledMapProps extends MapContent {
  onPick?: (point: Point) => void;
  onFail: () => void;
}

const coordinateOf = ({ lng, lat }: Point): [number, number] => [lng, lat];

function viewOf(marks: MapContent['marks']): Mapbox.CameraStop {
  if (marks.length === 1) {
    return { centerCoordinate: coordinateOf(marks[0]), zoomLevel: STREET_ZOOM };
  }
  const corner = (pick: (...values: number[]) => number): [number, number] => [
    pick(...marks.map((mark) => mark.lng)),
    pick(...marks.map((mark) => mark.lat)),
  ];
  return { bounds: { ne: corner(Math.max), sw: corner(Math.min) }, padding };
}

export function setUpMapbox(token: string): void {
  // Telemetry can only be turned off once there is a token.
  void Mapbox.setAccessToken(token).then(() => Mapbox.setTelemetryEnabled(false));
}

export function TiledMap({ marks, line, onPick, onFail }: TiledMapProps): ReactElement {
  const loaded = useRef(false);
  const view = viewOf(marks);
  return (
    <MapView
      testID="tiled-map"
      style={{ flex: 1 }}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      requestDisallowInterceptTouchEvent
      onDidFinishLoadingMap={() => (loaded.current = true)}
      // One missing tile also reports an error, on a map that is otherwise fine.
      onMapLoadingError={() => !loaded.current && onFail()}
      onPress={({ geometry: { coordinates } }) => {
        const [lng, lat] = coordinates as [number, number];
        onPick?.({ lat, lng });
      }}
    >
      <Camera
        {...view}
        defaultSettings={view}
        maxZoomLevel={CLOSEST_ZOOM}
        animationDuration={GLIDE_MS}
      />
      {line.length > 1 && (
        <ShapeSource id="route" shape={{ type: 'LineString', coordinates: line.map(coordinateOf) }}>
          <LineLayer id="route-line" style={{ lineColor: colors.brand, lineWidth: 4 }} />
        </ShapeSource>
      )}
      {marks.map((mark) => (
        <MarkerView key={mark.kind} coordinate={coordinateOf(mark)} allowOverlap>
          <Marker kind={mark.kind} />
        </MarkerView>
      ))}
    </MapView>
  );
}
