import { useEffect } from 'react';
import { AppState } from 'react-native';

import { startSharing, stopSharing } from '@/lib/location/sharing';
import { useOwnPosition } from '@/stores/own-position';

import { useActiveJobs } from './use-jobs';

export async function shareOwnPosition(orderId: string): Promise<void> {
  const started = await startSharing(orderId, (position) => useOwnPosition.setState({ position }));
  useOwnPosition.setState({ blocked: !started });
}

function forgetOwnPosition(): void {
  useOwnPosition.setState({ position: null, blocked: false });
  stopSharing().catch((error) => console.warn('Could not stop sharing the position', error));
}

/** Keeps sharing in step with the active job, from launch until the partner signs out. */
export function useLocationSharing(): void {
  const { data, items } = useActiveJobs();
  const isKnown = data !== undefined;
  const id = items[0]?.id;
  // The server takes positions from pickup on. Starting afresh then sends one at once.
  const status = items[0]?.status;

  useEffect(() => {
    if (!isKnown) return;
    if (!id) return forgetOwnPosition();
    void shareOwnPosition(id);
    // The partner may be coming back from the phone's settings.
    const resumes = AppState.addEventListener('change', (state) => {
      if (state === 'active') void shareOwnPosition(id);
    });
    return () => resumes.remove();
  }, [isKnown, id, status]);

  useEffect(() => forgetOwnPosition, []);
}
