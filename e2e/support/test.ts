import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';
import type { Env } from '../../test-support/command';
import { type Market, startMarket } from './market';

export type OpenAs = (
  person: { token: string },
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

interface TestFixtures {
  /** With `test.use({ ownServer: { SETTING: 'value' } })`, each test gets a new server. */
  ownServer: Env | undefined;
  market: Market;
  /** Opens the app on another phone, already signed in. The usual `page` is a fresh install. */
  openAs: OpenAs;
  failOnPageErrors: (context: BrowserContext) => void;
}

interface WorkerFixtures {
  sharedMarket: () => Promise<Market>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  ownServer: [undefined, { option: true }],

  sharedMarket: [
    async ({}, provide) => {
      let started: Promise<Market> | undefined;
      await provide(() => (started ??= startMarket()));
      await (await started)?.close();
    },
    { scope: 'worker' },
  ],

  market: async ({ ownServer, sharedMarket }, provide) => {
    const market = await (ownServer ? startMarket(ownServer) : sharedMarket());
    await provide(market);
    if (ownServer) await market.close();
  },

  baseURL: ({ market }, provide) => provide(market.url),

  failOnPageErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide((context) =>
      context.on('weberror', (event) => errors.push(event.error().stack ?? String(event.error()))),
    );
    expect(errors, 'errors thrown in the page').toEqual([]);
  },

  context: ({ context, failOnPageErrors }, provide) => {
    failOnPageErrors(context);
    return provide(context);
  },

  openAs: async ({ browser, market, failOnPageErrors }, provide) => {
    const phones: BrowserContext[] = [];
    await provide(async ({ token }, path = '/', options = {}) => {
      const localStorage = [
        { name: 'install.id', value: JSON.stringify(crypto.randomUUID()) },
        { name: 'session.token', value: token },
      ];
      const storageState = { cookies: [], origins: [{ origin: market.url, localStorage }] };
      const phone = await browser.newContext({ storageState, ...options });
      phones.push(phone);
      failOnPageErrors(phone);
      const page = await phone.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});
