import type { CameraScannerProps } from './types';

/** expo-camera's web scanner fetches its code from another site, so browsers type or use a reader. */
export const hasCamera = false;

export const CameraScanner: (props: CameraScannerProps) => null = () => null;
