import { type ReactElement, useEffect } from 'react';

import { Button, Icon, type IconName, Notice, Text, View } from '@/components/kit';
import type { ColorName } from '@/constants/tokens';
import { useUndoBatch } from '@/hooks/stock/use-undo-batch';
import { useOnline } from '@/hooks/use-online';
import { t } from '@/lib/text';
import { forgetLastQuickMove, useLastQuickMove } from '@/stores/quick-move-sender';
import {
  dismissRefusal,
  type QuickMove,
  settleQuickMove,
  useQuickMoves,
} from '@/stores/quick-moves';

const UNDO_OFFERED_MS = 20_000;

function describe({ name, delta }: QuickMove): string {
  return t(delta > 0 ? 'stock.quick.received' : 'stock.quick.sold', {
    name,
    units: Math.abs(delta),
  });
}

interface StatusProps {
  icon: IconName;
  color?: ColorName;
  title?: string;
  detail: string;
  onUndo?: () => void;
}

function Status({ icon, color = 'ink-soft', title, detail, onUndo }: StatusProps): ReactElement {
  return (
    <View role="status" aria-live="polite" className="-my-2 min-h-11 flex-row items-center gap-2">
      <Icon name={icon} color={color} />
      <View className="flex-1">
        {title ? (
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption">{detail}</Text>
      </View>
      {onUndo && (
        <Button size="small" variant="outline" label={t('common.undo')} onPress={onUndo} />
      )}
    </View>
  );
}

/** Stays until it is read, because a tap made offline may be refused long after. */
export function RefusedTap(): ReactElement | null {
  const refused = useQuickMoves((state) => state.refused[0]);
  if (!refused) return null;
  return (
    <Notice
      tone="danger"
      title={t('stock.quick.refused', { change: describe(refused) })}
      message={refused.reason}
      action={{ label: t('stock.quick.dismiss'), onPress: dismissRefusal }}
    />
  );
}

function LastTap(): ReactElement {
  const waiting = useQuickMoves((state) => state.waiting);
  const saved = useLastQuickMove((state) => state.saved);
  const online = useOnline();
  const { undo } = useUndoBatch();

  useEffect(() => {
    const timer = setTimeout(forgetLastQuickMove, UNDO_OFFERED_MS);
    return () => clearTimeout(timer);
  }, [saved]);

  const last = waiting.at(-1);
  if (last) {
    return (
      <Status
        icon={online ? 'cloud-upload-outline' : 'cloud-offline'}
        title={describe(last)}
        detail={online ? t('stock.quick.saving') : t('stock.quick.kept', { count: waiting.length })}
        onUndo={last.sentAt ? undefined : () => settleQuickMove(last)}
      />
    );
  }
  if (!saved) return <Status icon="information-circle-outline" detail={t('stock.quick.hint')} />;
  return (
    <Status
      icon="checkmark-circle"
      color="success"
      title={describe(saved)}
      detail={t('common.saved')}
      onUndo={() => {
        forgetLastQuickMove();
        undo(saved.batchId);
      }}
    />
  );
}

/** Pinned under the rows. A floating Undo would land on the very button that is being tapped. */
export function QuickMoveBar(): ReactElement {
  return (
    <View className="gap-3">
      <RefusedTap />
      <LastTap />
    </View>
  );
}
