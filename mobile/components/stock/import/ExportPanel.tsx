import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type IconName, Panel, SettingRow, View } from '@/components/kit';
import { colors } from '@/constants/tokens';
import { toastError } from '@/hooks/use-api-action';
import { type ExportName, saveExport } from '@/lib/files';
import { t } from '@/lib/text';

function ExportRow({ name, icon }: { name: ExportName; icon: IconName }): ReactElement {
  const saving = useMutation({ mutationFn: () => saveExport(name), onError: toastError });
  return (
    <SettingRow
      icon={icon}
      label={t(`imports.exports.${name}.label`)}
      detail={t(`imports.exports.${name}.detail`)}
      onPress={() => !saving.isPending && saving.mutate()}
      trailing={
        saving.isPending && (
          <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} />
        )
      }
    />
  );
}

export function ExportPanel(): ReactElement {
  return (
    <Panel variant="seller" title={t('imports.exportTitle')} subtitle={t('imports.exportSubtitle')}>
      <View>
        <ExportRow name="products" icon="cube-outline" />
        <ExportRow name="stock-moves" icon="time-outline" />
        <ExportRow name="template" icon="document-outline" />
      </View>
    </Panel>
  );
}
