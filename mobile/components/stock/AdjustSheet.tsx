import type { VendorProduct } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import {
  Button,
  confirmDiscard,
  ErrorNotice,
  Field,
  FieldError,
  FilterChips,
  Notice,
  OfflineNotice,
  SegmentedControl,
  Sheet,
  Text,
  View,
} from '@/components/kit';
import { type AdjustmentForm, useAdjustment } from '@/hooks/stock/use-adjustment';
import { useFreshProduct } from '@/hooks/stock/use-fresh-product';
import { useLiveProduct } from '@/hooks/stock/use-live-product';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { useOnline } from '@/hooks/use-online';
import type { ApiError } from '@/lib/api';
import { adjustModes } from '@/lib/stock/adjustment';
import { t } from '@/lib/text';
import { hideToast } from '@/stores/overlays';
import { forgetLastQuickMove } from '@/stores/quick-move-sender';

import { FigureStrip } from './FigureStrip';
import { QuantityInput } from './QuantityInput';

function Refusal({ error }: { error: ApiError | null }): ReactElement {
  const onHand = error?.details.onHand;
  if (error?.code !== 'stock_moved' || onHand === undefined) return <ErrorNotice error={error} />;
  return <Notice tone="warning" message={t('stock.adjust.moved', { onHand })} />;
}

function AdjustFields({ form }: { form: AdjustmentForm }): ReactElement {
  const { entry, plan } = form;
  const problem = 'problem' in plan.outcome ? plan.outcome.problem : undefined;
  const label = t(entry.mode === 'set' ? 'stock.adjust.newOnHand' : 'stock.adjust.quantity');
  return (
    <View className="gap-3">
      <SegmentedControl
        label={t('stock.adjust.mode')}
        options={adjustModes.map((value) => ({ value, label: t(`stock.adjust.modes.${value}`) }))}
        value={entry.mode}
        onChange={form.setMode}
      />
      <Text variant="label" color="ink-body" className="-mb-1.5">
        {label}
      </Text>
      <QuantityInput
        large
        label={label}
        value={entry.quantity}
        invalid={problem !== undefined}
        onChange={form.setQuantity}
      />
      <FieldError message={problem} />
      <Text variant="label" color="ink-body" className="-mb-2.5">
        {t('stock.adjust.reason')}
      </Text>
      <FilterChips
        wrap
        label={t('stock.adjust.reason')}
        options={plan.reasons.map((value) => ({ value, label: t(`stock.kinds.${value}`) }))}
        value={plan.kind}
        onChange={(kind) => form.change({ kind })}
      />
      <Field
        label={t('stock.adjust.note')}
        value={entry.note}
        maxLength={limits.note}
        onChangeText={(note) => form.change({ note })}
      />
    </View>
  );
}

interface AdjustSheetProps {
  /** As last seen. The sheet keeps its figures up to date. */
  product: VendorProduct;
  onClose: () => void;
  /** Off where the history is already on screen. */
  historyLink?: boolean;
}

export function AdjustSheet({
  product: opened,
  onClose,
  historyLink = true,
}: AdjustSheetProps): ReactElement {
  const { id } = opened;
  const product = useLiveProduct(useFreshProduct(opened));
  const form = useAdjustment(product, onClose);
  const online = useOnline();
  const keyboardOpen = useKeyboardOpen();
  const { outcome } = form.plan;

  // An earlier change's Undo would cover this one's result, and could be taken for its own.
  useEffect(() => {
    hideToast();
    forgetLastQuickMove();
  }, []);

  const leave = async (then?: () => void): Promise<void> => {
    if (form.typed && !(await confirmDiscard())) return;
    onClose();
    then?.();
  };

  return (
    <Sheet
      visible
      title={product.name}
      onClose={() => void leave()}
      footer={
        <>
          <OfflineNotice />
          {online && <Refusal error={form.error} />}
          <FigureStrip now={product} after={'after' in outcome ? outcome.after : undefined} />
          <Button
            label={t('common.save')}
            busy={form.busy}
            disabled={!online || 'problem' in outcome}
            onPress={form.save}
          />
        </>
      }
    >
      {/* On a small phone, the keyboard leaves room for the quantity or for these. */}
      {!keyboardOpen && (
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          <Button
            size="small"
            variant="outline"
            icon="ban-outline"
            label={t('stock.adjust.soldOut')}
            disabled={!online || form.busy || product.stock === 0}
            onPress={form.markSoldOut}
          />
          {historyLink && (
            <Button
              size="small"
              variant="secondary"
              icon="time-outline"
              label={t('stock.history.title')}
              onPress={() => void leave(() => router.navigate(`/sell/stock/${id}`))}
            />
          )}
        </View>
      )}
      <AdjustFields form={form} />
    </Sheet>
  );
}
