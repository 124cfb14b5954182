import type { Api } from '../platform/http/api';
import { mountCatalog } from './catalog';
import { mountStock } from './stock';

export const modules: ((api: Api) => void | Promise<void>)[] = [mountCatalog, mountStock];
