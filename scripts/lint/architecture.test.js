import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { ESLint } from 'eslint';
import { afterAll, expect, test } from 'vitest';
import { lintConfig } from './config.js';

const EMPTY = 'export const value = 1;';
const project = {
  'package.json': '{ "name": "example" }',
  'mobile/tsconfig.json': JSON.stringify({ compilerOptions: { paths: { '@/*': ['./*'] } } }),
  'node_modules/zod/index.js': EMPTY,
  'node_modules/axios/index.js': EMPTY,
  'node_modules/@rnmapbox/maps/index.js': EMPTY,
  'contract/src/index.ts': EMPTY,
  'mobile/components/kit/Button.tsx': EMPTY,
  'mobile/components/cart/Line.tsx': EMPTY,
  'mobile/hooks/orders.ts': EMPTY,
  'mobile/stores/cart.ts': EMPTY,
  'server/src/cli/main.ts': EMPTY,
  'server/src/modules/orders/index.ts': "export { value } from '../stock';",
  'server/src/modules/orders/place.ts': EMPTY,
  'server/src/modules/stock/index.ts': "export { value } from './ledger';",
  'server/src/modules/stock/ledger.ts': EMPTY,
};

const root = realpathSync(mkdtempSync(join(tmpdir(), 'marketplace-lint-')));
afterAll(() => rmSync(root, { recursive: true }));
for (const [path, text] of Object.entries(project)) {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), text);
}
const eslint = new ESLint({ cwd: root, overrideConfigFile: true, baseConfig: lintConfig(root) });

async function complaints(file, code) {
  const [result] = await eslint.lintText(code, { filePath: join(root, file) });
  return result.messages.map(({ message }) => message).join('\n');
}
const importing = (source) => `import { value } from '${source}';\nexport const copy = value;`;

const refused = [
  ['contract/src/money.ts', 'axios', /zod only/],
  ['contract/src/money.ts', 'node:fs', /Node.js builtin/],
  ['mobile/lib/text/money.ts', '../../../server/src/cli/main', /share only the contract/],
  ['server/src/cli/demo.ts', '../../../mobile/stores/cart', /share only the contract/],
  ['mobile/stores/session.ts', '@/hooks/orders', /one way/],
  ['mobile/lib/api/client.ts', '../../stores/cart', /one way/],
  ['mobile/components/kit/Sheet.tsx', '@/components/cart/Line', /knows no domain/],
  ['mobile/components/kit/Sheet.tsx', '@/stores/cart', /knows no domain/],
  ['mobile/app/sell/index.tsx', '@/components/cart/Line', /Role areas/],
  ['mobile/hooks/stock.ts', 'axios', /Only lib\/api/],
  ['mobile/lib/api/client.ts', '@rnmapbox/maps', /Only components\/map/],
  ['server/src/modules/orders/place.ts', '../stock/ledger', /index\.ts/],
  ['server/src/cli/demo.ts', '../modules/stock/ledger', /index\.ts/],
  ['server/src/modules/stock/ledger.ts', '../orders', /cycle/],
];
for (const [file, source, reason] of refused) {
  test(`${file} may not import ${source}`, async () => {
    expect(await complaints(file, importing(source))).toMatch(reason);
  });
}

const allowed = [
  ['contract/src/money.ts', 'zod'],
  ['mobile/hooks/stock.ts', '@/stores/cart'],
  ['mobile/components/kit/Sheet.tsx', './Button'],
  ['mobile/app/shop/cart.tsx', '@/components/cart/Line'],
  ['mobile/lib/api/client.ts', 'axios'],
  ['server/src/modules/orders/place.ts', '../stock'],
  ['server/src/modules/orders/place.test.ts', '../stock/ledger'],
];
for (const [file, source] of allowed) {
  test(`${file} may import ${source}`, async () => {
    expect(await complaints(file, importing(source))).toBe('');
  });
}

test('loading a library lazily does not get round its owner', async () => {
  const code = "export const maps = import('@rnmapbox/maps');";
  expect(await complaints('mobile/hooks/map.ts', code)).toMatch(/Only components\/map/);
});

test('source needs return types, and tests do not', async () => {
  const code = 'export function one() {\n  return 1;\n}';
  expect(await complaints('server/src/one.ts', code)).toMatch(/Missing return type/);
  expect(await complaints('server/src/one.test.ts', code)).toBe('');
});
