import { fitProjection } from './projection';

const pickup = { line1: '1 Market St', city: 'Oakland', lat: 37.8, lng: -122.27 };
const drop = { line1: '9 Hill Rd', city: 'Berkeley', lat: 37.87, lng: -122.26 };

function fakeMapbox() {
  const mapbox = { setAccessToken: jest.fn(async () => {}), setTelemetryEnabled: jest.fn() };
  const parts = ['Camera', 'LineLayer', 'MapView', 'MarkerView', 'ShapeSource'];
  return {
    __esModule: true,
    default: mapbox,
    ...Object.fromEntries(parts.map((name) => [name, name])),
  };
}

function launch(token, mapbox = fakeMapbox) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = token;
  const imported = jest.fn(mapbox);
  jest.doMock('@rnmapbox/maps', () => imported());
  const { render, fireEvent } = require('@testing-library/react-native/pure');
  const { createElement } = require('react');
  jest.useFakeTimers({ now: Date.parse('2026-01-01T12:00:30Z') });
  const partner = { lat: 37.83, lng: -122.3, at: '2026-01-01T12:00:00Z' };
  const view = render(createElement(require('./RouteMap').RouteMap, { pickup, drop, partner }));
  return { view, imported, tell: (event) => fireEvent(view.getByTestId('tiled-map'), event) };
}

test('without a token Mapbox is never imported, and the text says everything', () => {
  const { view, imported } = launch('');
  expect(imported).not.toHaveBeenCalled();
  expect(view.getByTestId('plain-map')).toBeTruthy();
  expect(view.getByText('9 Hill Rd, Berkeley')).toBeTruthy();
  expect(view.getByText('Position updated 30 seconds ago')).toBeTruthy();
});

test("without Mapbox's native code the plain drawing shows", () => {
  const { view } = launch('pk.test', () => {
    throw new Error('native code not available');
  });
  expect(view.getByTestId('plain-map')).toBeTruthy();
});

test('Mapbox gets longitude first, and telemetry is turned off', async () => {
  const { view } = launch('pk.test');
  expect(view.UNSAFE_getAllByType('MarkerView').map((marker) => marker.props.coordinate)).toEqual([
    [-122.27, 37.8],
    [-122.26, 37.87],
    [-122.3, 37.83],
  ]);
  await jest.advanceTimersByTimeAsync(0);
  expect(require('@rnmapbox/maps').default.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test.each([
  [['mapLoadingError'], 'plain-map'],
  [['didFinishLoadingMap', 'mapLoadingError'], 'tiled-map'],
])('after %j the map is the %s', (events, map) => {
  const { view, tell } = launch('pk.test');
  events.forEach(tell);
  expect(view.getByTestId(map)).toBeTruthy();
});

test.each([
  ['one point', [pickup], [{ x: 150, y: 100 }]],
  [
    'north and south',
    [
      { lat: 0, lng: 0 },
      { lat: 1, lng: 0 },
    ],
    [
      { x: 150, y: 164 },
      { x: 150, y: 36 },
    ],
  ],
  [
    'the date line',
    [
      { lat: 0, lng: 179.5 },
      { lat: 0, lng: -179.5 },
    ],
    [
      { x: 36, y: 100 },
      { x: 264, y: 100 },
    ],
  ],
])('the drawing fits %s', (_, points, pixels) => {
  expect(points.map(fitProjection(points, 300, 200))).toEqual(pixels);
});
