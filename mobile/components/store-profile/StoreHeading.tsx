import type { OwnStore } from '@marketplace/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ProfileHeading } from '@/components/account/ProfileHeading';
import { toastError } from '@/hooks/use-api-action';
import { photoSource } from '@/lib/api';
import { saveLogo } from '@/lib/photos/logo';
import { useSession } from '@/stores/session';

import { LogoPicker } from './LogoPicker';

export function StoreHeading({ store }: { store: OwnStore }): ReactElement {
  const email = useSession((session) => session.user?.email);
  const logo = useMutation({ mutationFn: saveLogo, onError: toastError });
  const picture = (
    <LogoPicker
      uri={photoSource(store.logoUrl, 'thumb')?.uri}
      busy={logo.isPending}
      onChange={logo.mutate}
    />
  );
  return <ProfileHeading name={store.storeName} detail={email} picture={picture} />;
}
