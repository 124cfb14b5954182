import { ctx } from 'expo-router/_ctx';

/** The web build fetches each screen when first shown, which would fail once offline. */
export function preloadScreens(area: string): void {
  for (const file of ctx.keys()) {
    if (file.startsWith(`./${area}/`) || file === './index.tsx') {
      // A screen that fails to arrive now is fetched again when it is opened.
      Promise.resolve(ctx(file)).catch(() => {});
    }
  }
}
