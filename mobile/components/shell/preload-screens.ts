/** On a phone every screen is already in the bundle. */
export function preloadScreens(_area: string): void {}
