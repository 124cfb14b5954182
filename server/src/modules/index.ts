import type { Api } from '../platform/http/api';
import { mountAccounts } from './accounts';
import { mountAddresses } from './addresses';
import { mountCatalog } from './catalog';
import { mountGeo } from './geo';
import { mountPhotos } from './photos';
import { mountStock } from './stock';

export const modules: ((api: Api) => void | Promise<void>)[] = [
  mountAccounts,
  mountAddresses,
  mountCatalog,
  mountGeo,
  mountPhotos,
  mountStock,
];
