import type { Api } from '../platform/http/api';

export const modules: ((api: Api) => void | Promise<void>)[] = [];
