import type { Position } from '@marketplace/contract';
import { create } from 'zustand';

interface OwnPosition {
  position: Position | null;
  /** A delivery is active, but the phone will not say where it is. */
  blocked: boolean;
}

/** The partner's whereabouts during a delivery. Never saved. */
export const useOwnPosition = create<OwnPosition>(() => ({ position: null, blocked: false }));
