import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, Picture, SettingRow, Sheet } from '@/components/kit';
import { toastError } from '@/hooks/use-api-action';
import { checkPhotoSize, type PickedPhoto, pickPhotos } from '@/lib/photos';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

interface LogoPickerProps {
  uri: string | undefined;
  busy?: boolean;
  onChange: (photo: PickedPhoto | null) => void;
}

export function LogoPicker({ uri, busy, onChange }: LogoPickerProps): ReactElement {
  const [choosing, setChoosing] = useState(false);

  // The sheet stays open meanwhile: iOS cannot show the picker while a modal is closing.
  async function pick(from: 'camera' | 'library'): Promise<void> {
    const { photos, cameraDenied } = await pickPhotos(from);
    const [photo] = photos;
    setChoosing(false);
    if (cameraDenied) showToast({ message: t('network.cameraDenied') });
    if (!photo) return;
    checkPhotoSize(photo);
    onChange(photo);
  }

  return (
    <View className="items-center">
      <Picture
        uri={uri}
        label={t('account.store.logo')}
        icon="storefront-outline"
        className="h-20 w-20 rounded-2xl"
      />
      <Button
        label={t(uri ? 'account.store.changeLogo' : 'account.store.addLogo')}
        variant="link"
        size="small"
        busy={busy}
        onPress={() => setChoosing(true)}
      />
      <Sheet title={t('account.store.logo')} visible={choosing} onClose={() => setChoosing(false)}>
        <View>
          <SettingRow
            icon="camera-outline"
            label={t('account.store.takePhoto')}
            onPress={() => void pick('camera').catch(toastError)}
          />
          <SettingRow
            icon="images-outline"
            label={t('account.store.fromLibrary')}
            onPress={() => void pick('library').catch(toastError)}
          />
          {uri ? (
            <SettingRow
              icon="trash-outline"
              label={t('account.store.removeLogo')}
              destructive
              onPress={() => {
                setChoosing(false);
                onChange(null);
              }}
            />
          ) : null}
        </View>
      </Sheet>
    </View>
  );
}
