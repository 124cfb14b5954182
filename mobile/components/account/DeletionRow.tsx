import type { ReactElement } from 'react';

import { SettingRow } from '@/components/kit';
import { toastError, useApiAction } from '@/hooks/use-api-action';
import { t } from '@/lib/text';
import { confirm } from '@/stores/overlays';
import { useSession } from '@/stores/session';

export function DeletionRow(): ReactElement {
  const requested = useSession((session) => session.user?.deletionRequested);
  const deletion = useApiAction('POST /deletion-requests', { onError: toastError });

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('account.deletionTitle'),
      message: t('account.deletionMessage'),
      confirmLabel: t('account.deletionConfirm'),
      destructive: true,
    });
    if (sure) deletion.mutate({ body: {} });
  }

  return requested ? (
    <SettingRow
      icon="time-outline"
      label={t('account.deletionRequested')}
      detail={t('account.deletionRequestedDetail')}
    />
  ) : (
    <SettingRow icon="trash-outline" label={t('account.deletion')} onPress={() => void ask()} />
  );
}
