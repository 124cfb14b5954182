/** Lets the first screen load and paint first. */
const DELAY_MS = 1500;

/** See public/script-keeper.js. Only a build has such a script, and only HTTPS has workers. */
export function keepCompiledCode(): void {
  const script = document.querySelector('script[src*="/app."]')?.getAttribute('src');
  if (!script || !('serviceWorker' in navigator)) return;
  setTimeout(() => {
    // Without it the app only starts more slowly.
    navigator.serviceWorker.register(`/script-keeper.js?script=${script}`).catch(() => {});
  }, DELAY_MS);
}
