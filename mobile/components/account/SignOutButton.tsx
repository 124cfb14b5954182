import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/kit';
import { toastError } from '@/hooks/use-api-action';
import { t } from '@/lib/text';
import { confirm } from '@/stores/overlays';
import { signOut } from '@/stores/session';

export function SignOutButton(): ReactElement {
  const leaving = useMutation({ mutationFn: signOut, onError: toastError });

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (sure) leaving.mutate();
  }

  return (
    <Button
      label={t('account.signOut')}
      icon="log-out-outline"
      variant="link"
      busy={leaving.isPending}
      onPress={() => void ask()}
    />
  );
}
