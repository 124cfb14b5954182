import { type BarcodeScanningResult, CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Notice, View } from '@/components/kit';
import { useScreenFocused } from '@/hooks/use-screen-focused';
import { openAppSettings } from '@/lib/location/position';
import { t } from '@/lib/text';

import type { CameraScannerProps } from './types';

export const hasCamera = true;

/** The camera reports a code on every frame. It counts again once it has been away this long. */
const AWAY_MS = 1200;

export function CameraScanner({ onCode, paused = false }: CameraScannerProps): ReactElement | null {
  const [permission, askPermission] = useCameraPermissions({ request: true });
  const [torch, setTorch] = useState(false);
  const [failed, setFailed] = useState(false);
  const lastSeen = useRef(new Map<string, number>());
  const focused = useScreenFocused();

  const read = ({ data }: BarcodeScanningResult): void => {
    const seenAt = lastSeen.current.get(data) ?? -Infinity;
    lastSeen.current.set(data, Date.now());
    if (!paused && Date.now() - seenAt > AWAY_MS) onCode(data);
  };

  if (!permission) return null;
  if (failed) return <Notice tone="warning" message={t('stock.scan.cameraFailed')} />;
  if (!permission.granted) {
    const action = permission.canAskAgain
      ? { label: t('stock.scan.allowCamera'), onPress: () => void askPermission() }
      : { label: t('common.openSettings'), onPress: () => void openAppSettings() };
    return <Notice icon="camera-outline" message={t('stock.scan.cameraDenied')} action={action} />;
  }
  return (
    <View className="h-44 items-center justify-center overflow-hidden rounded-2xl bg-ink">
      {focused && (
        <CameraView
          accessibilityLabel={t('stock.scan.viewfinder')}
          style={StyleSheet.absoluteFill}
          enableTorch={torch}
          barcodeScannerSettings={{
            barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr'],
          }}
          onBarcodeScanned={read}
          onMountError={() => setFailed(true)}
        />
      )}
      <View className="pointer-events-none h-24 w-3/5 rounded-xl border-2 border-surface" />
      <View className="absolute bottom-1 right-1">
        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          fill="surface"
          label={t(torch ? 'stock.scan.torchOff' : 'stock.scan.torchOn')}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}
