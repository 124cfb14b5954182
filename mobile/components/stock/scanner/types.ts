export interface CameraScannerProps {
  onCode: (code: string) => void;
  /** Codes are ignored, as while a sheet covers the camera. */
  paused?: boolean;
}
