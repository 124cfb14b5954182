import { type ComponentType, createElement, lazy, type ReactElement, useState } from 'react';

type AllScreens = typeof import('./all-screens');

let arrived: AllScreens | undefined;

async function download(): Promise<AllScreens> {
  arrived = await import('./all-screens');
  return arrived;
}

/** Fetches the other screens while there is a connection, so that they open offline too. */
export function preloadScreens(): void {
  // What fails to arrive now is fetched again when one of them is opened.
  download().catch(() => {});
}

/** A screen from the second download. Once that is here, it opens with no blank moment. */
export function laterScreen(file: string): ComponentType {
  const awaited = lazy(async () => ({ default: (await download()).screenIn(file) }));
  return function LaterScreen(): ReactElement {
    const [screen] = useState(() => arrived?.screenIn(file) ?? awaited);
    return createElement(screen);
  };
}
