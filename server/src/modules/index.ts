import type { Api } from '../platform/http/api';
import { mountAccounts } from './accounts';
import { mountAddresses } from './addresses';
import { mountCatalog } from './catalog';
import { mountDeliveries } from './deliveries';
import { mountGeo } from './geo';
import { mountImports } from './imports';
import { mountLive } from './live';
import { mountOrders } from './orders';
import { mountPayments } from './payments';
import { mountPhotos } from './photos';
import { mountSettlements } from './settlements';
import { mountStock } from './stock';

export const modules: ((api: Api) => void | Promise<void>)[] = [
  mountAccounts,
  mountAddresses,
  mountCatalog,
  mountGeo,
  mountPhotos,
  mountStock,
  mountImports,
  mountOrders,
  mountPayments,
  mountDeliveries,
  mountSettlements,
  mountLive,
];
