import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/kit';
import { toastError } from '@/hooks/use-api-action';
import { t } from '@/lib/text';
import { confirm, type Question } from '@/stores/overlays';
import { signOut } from '@/stores/session';

function question(losses: string[]): Question {
  if (losses.length === 0) {
    return {
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    };
  }
  return {
    title: t('account.unsaved.title'),
    message: [t('account.unsaved.message'), ...losses.map((loss) => `• ${loss}`)].join('\n'),
    confirmLabel: t('account.unsaved.confirm'),
    cancelLabel: t('account.unsaved.stay'),
    destructive: true,
  };
}

/** `unsavedWork` names what would be lost for good. */
export function SignOutButton({ unsavedWork }: { unsavedWork?: () => string[] }): ReactElement {
  const leaving = useMutation({ mutationFn: signOut, onError: toastError });

  async function ask(): Promise<void> {
    if (await confirm(question(unsavedWork?.() ?? []))) leaving.mutate();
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
