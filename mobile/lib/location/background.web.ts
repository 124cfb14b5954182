// A web page has no background updates, so sharing falls back to a watch.

export async function startBackgroundUpdates(): Promise<boolean> {
  return false;
}

export async function stopBackgroundUpdates(): Promise<void> {}
