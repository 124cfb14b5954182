/** Mapbox's React Native package does not build for the web. */
export function loadTiledMap(): null {
  return null;
}
