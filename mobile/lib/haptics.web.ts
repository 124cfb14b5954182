/** Browsers have no haptic engine. */
export function tick(): void {}

export function warn(): void {}
