import type { MoveKind } from '@marketplace/contract/stock-rules';

import type { IconName } from '@/components/kit';

export const KIND_ICONS: Record<MoveKind, IconName> = {
  ordered: 'receipt-outline',
  picked_up: 'bicycle-outline',
  released: 'close-circle-outline',
  came_back: 'return-down-back-outline',
  received: 'download-outline',
  returned: 'return-down-back-outline',
  sold_in_shop: 'storefront-outline',
  damaged: 'warning-outline',
  expired: 'hourglass-outline',
  lost: 'help-outline',
  correction: 'create-outline',
  opening: 'flag-outline',
  count: 'clipboard-outline',
  import: 'document-text-outline',
  undo: 'arrow-undo-outline',
};
