// NetInfo's web build ignores the online and offline events in Chromium.
export function watchConnection(report: (connected: boolean) => void): () => void {
  const update = (): void => report(navigator.onLine);
  window.addEventListener('online', update);
  window.addEventListener('offline', update);
  update();
  return () => {
    window.removeEventListener('online', update);
    window.removeEventListener('offline', update);
  };
}
