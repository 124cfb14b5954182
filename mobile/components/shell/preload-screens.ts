/** On a phone every screen is already in the bundle. */
export function preloadScreens(): void {}
