import type { ReactElement } from 'react';

import { Text, View } from '@/components/kit';
import { t } from '@/lib/text';

/** The code is never saved on the device, so after a restart offline there is none to show. */
export function HandoverCode({ code }: { code: string | undefined }): ReactElement {
  const digits = [...(code ?? '')];
  return (
    <View className="flex-row flex-wrap items-center gap-3 rounded-2xl bg-brand-wash p-3">
      <View className="min-w-28 flex-1">
        <Text variant="label" color="brand-deep">
          {t('orders.handover.title')}
        </Text>
        <Text variant="caption">
          {t(code ? 'orders.handover.hint' : 'orders.handover.missing')}
        </Text>
      </View>
      {code ? (
        <View
          accessible
          role="img"
          aria-label={t('orders.handover.spoken', { digits: digits.join(' ') })}
          className="flex-row gap-1"
        >
          {digits.map((digit, place) => (
            <View key={place} className="min-w-9 items-center rounded-lg bg-brand-deep py-2">
              <Text variant="title" color="surface">
                {digit}
              </Text>
            </View>
          ))}
        </View>
      ) : null}
    </View>
  );
}
