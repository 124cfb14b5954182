import { limits } from '@marketplace/contract/limits';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { IconButton, SearchPill, View } from '@/components/kit';
import type { SearchText } from '@/hooks/catalog/use-search-text';
import type { CodeLookup } from '@/hooks/stock/use-code-lookup';
import { t } from '@/lib/text';

import { CameraScanner, hasCamera } from './CameraScanner';
import { UnknownCodes } from './UnknownCodes';

interface CodeSearchProps {
  label: string;
  search: SearchText;
  lookup: CodeLookup;
  paused?: boolean;
  /** Starts with the camera on, or with the box focused where there is no camera. */
  ready?: boolean;
}

/** One box for a name, a typed code or a keyboard scanner, with the camera a tap away. */
export function CodeSearch({
  label,
  search,
  lookup,
  paused,
  ready = false,
}: CodeSearchProps): ReactElement {
  const [cameraOn, setCameraOn] = useState(ready);
  const toggleCamera = (): void => {
    Keyboard.dismiss();
    setCameraOn(!cameraOn);
  };
  return (
    <View className="gap-2">
      <SearchPill
        value={search.text}
        onChangeText={search.setText}
        maxLength={limits.searchText}
        label={label}
        autoFocus={ready && !hasCamera}
        // The box keeps the focus, so that the scanner's next code lands in it too.
        blurOnSubmit={false}
        onSubmitEditing={({ nativeEvent: { text } }) => text.trim() && lookup.enter(text.trim())}
        trailing={
          hasCamera && (
            <IconButton
              icon={cameraOn ? 'chevron-up' : 'barcode-outline'}
              color="brand"
              label={t(cameraOn ? 'stock.scan.hideCamera' : 'stock.scan.useCamera')}
              onPress={toggleCamera}
            />
          )
        }
      />
      {cameraOn && <CameraScanner onCode={lookup.scan} paused={paused} />}
      <UnknownCodes lookup={lookup} />
    </View>
  );
}
