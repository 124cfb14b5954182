import type { Role } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { ChoiceCard, EntryFrame, type IconName } from '@/components/kit';
import { t } from '@/lib/text';
import { chooseRole } from '@/stores/session';

const CHOICES: [Role, IconName][] = [
  ['customer', 'cart'],
  ['vendor', 'storefront'],
  ['partner', 'bicycle'],
];

export function RolePicker(): ReactElement {
  return (
    <EntryFrame
      greeting={t('entry.greeting')}
      title={t('entry.roleTitle')}
      subtitle={t('entry.roleSubtitle')}
    >
      {CHOICES.map(([role, icon]) => (
        <ChoiceCard
          key={role}
          icon={icon}
          title={t(`entry.roles.${role}.name`)}
          detail={t(`entry.roles.${role}.detail`)}
          onPress={() => chooseRole(role)}
        />
      ))}
    </EntryFrame>
  );
}
