import type { ReactElement } from 'react';

import { Card, Field, FieldError, IconButton, Text, View } from '@/components/kit';
import { useMoney } from '@/hooks/use-money';
import { type DeliveryLine, typedCost } from '@/lib/stock/delivery';
import { problemWith, typedUnits } from '@/lib/stock/typed-values';
import { t } from '@/lib/text';
import { changeDeliveryLine, removeDeliveryLine } from '@/stores/delivery-draft';

import { NameAndCode } from '../NameAndCode';
import { QuantityInput } from '../QuantityInput';

interface DeliveryLineCardProps {
  line: DeliveryLine;
  frozen: boolean;
}

export function DeliveryLineCard({ line, frozen }: DeliveryLineCardProps): ReactElement {
  const { productId, name, lastCost } = line;
  const money = useMoney();
  const quantityProblem = problemWith(typedUnits, line.quantity);
  return (
    <Card className="mt-3 gap-1 px-3 pb-3 pt-1.5">
      <View className="-mr-2 flex-row items-center gap-2">
        <NameAndCode name={name} details={[line.code]} />
        <IconButton
          icon="trash-outline"
          color="ink-soft"
          label={t('stock.receive.remove', { name })}
          disabled={frozen}
          onPress={() => removeDeliveryLine(productId)}
        />
      </View>
      <View className="flex-row gap-3">
        <View className="-ml-1 w-[152px] gap-2">
          <Text variant="label" color="ink-body" className="ml-1">
            {t('stock.adjust.quantity')}
          </Text>
          <QuantityInput
            label={t('stock.receive.quantityOf', { name })}
            value={line.quantity}
            invalid={quantityProblem !== undefined}
            disabled={frozen}
            onChange={(quantity) => changeDeliveryLine(productId, { quantity })}
          />
          <FieldError message={quantityProblem} />
        </View>
        <Field
          label={t('stock.receive.cost')}
          aria-label={t('stock.receive.costOf', { name })}
          className="flex-1"
          inputMode="decimal"
          maxLength={20}
          placeholder={lastCost === null ? t('products.editor.optional') : money.toText(lastCost)}
          value={line.cost}
          error={problemWith(typedCost(money.currency), line.cost)}
          readOnly={frozen}
          onChangeText={(cost) => changeDeliveryLine(productId, { cost })}
        />
      </View>
    </Card>
  );
}
