export { expect } from '@playwright/test';
export { checkScreen } from './check-screen';
export type { Market } from './market';
export { type OpenAs, test } from './test';
