// A service worker that keeps the app's first script, and nothing else. Chromium compiles what a
// worker stores while installing, so no later visit waits for that. The script is named by its
// text, so the copy cannot be stale, and an upgrade installs a worker with the new name.
/* global skipWaiting */
const script = new URL(location.href).searchParams.get('script');

addEventListener('install', (event) => {
  const route = { condition: { urlPattern: script }, source: { cacheName: script } };
  const stored = caches.open(script).then((cache) => cache.add(script));
  // A browser without such routes goes on using its usual cache.
  event.waitUntil(Promise.all([stored, event.addRoutes?.(route), skipWaiting()]));
});

async function dropOlderScripts() {
  const older = (await caches.keys()).filter((name) => name !== script);
  await Promise.all(older.map((name) => caches.delete(name)));
}

addEventListener('activate', (event) => event.waitUntil(dropOlderScripts()));
