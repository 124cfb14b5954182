import { type ReactElement, useState } from 'react';

import { Button, type IconName, Picture, View } from '@/components/kit';
import { toastError } from '@/hooks/use-api-action';
import { useOnShown } from '@/hooks/use-on-shown';
import { checkPhotoSize, type PickedPhoto, pickPhotos, recoverPickedPhotos } from '@/lib/photos';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

const PURPOSE = 'logo';

interface LogoPickerProps {
  uri: string | undefined;
  busy?: boolean;
  onChange: (photo: PickedPhoto | null) => void;
}

/** Its choices are not in a sheet, which iOS cannot close while the picker above it is closing. */
export function LogoPicker({ uri, busy, onChange }: LogoPickerProps): ReactElement {
  const [choosing, setChoosing] = useState(false);

  function take([photo]: PickedPhoto[]): void {
    if (!photo) return;
    checkPhotoSize(photo);
    onChange(photo);
  }

  async function pick(from: 'camera' | 'library'): Promise<void> {
    const { photos, cameraDenied } = await pickPhotos(PURPOSE, from);
    if (cameraDenied) showToast({ message: t('network.cameraDenied') });
    take(photos);
  }

  useOnShown(() => void recoverPickedPhotos(PURPOSE).then(take).catch(toastError));

  const choice = (icon: IconName, label: string, act: () => void): ReactElement => (
    <Button
      size="small"
      variant="secondary"
      icon={icon}
      label={label}
      onPress={() => {
        setChoosing(false);
        act();
      }}
    />
  );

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
        onPress={() => setChoosing(!choosing)}
      />
      {choosing && (
        <View className="flex-row flex-wrap justify-center gap-x-2">
          {choice(
            'camera-outline',
            t('account.store.takePhoto'),
            () => void pick('camera').catch(toastError),
          )}
          {choice(
            'images-outline',
            t('account.store.fromLibrary'),
            () => void pick('library').catch(toastError),
          )}
          {uri
            ? choice('trash-outline', t('account.store.removeLogo'), () => onChange(null))
            : null}
        </View>
      )}
    </View>
  );
}
