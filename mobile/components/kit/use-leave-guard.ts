import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '@/lib/text';
import { confirm } from '@/stores/overlays';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    destructive: true,
  });
}

/** Asks before the screen is left with unsaved edits. After a save, call what it returns. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (allowed.current) leave();
    else void confirmDiscard().then((discard) => discard && leave());
  });

  return () => {
    allowed.current = true;
  };
}
