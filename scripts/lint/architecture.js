import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

/** @typedef {{ target: string | string[], from: string | string[], except?: string[], message: string }} Zone */

/** Each may import only those after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'stores', 'lib', 'constants'];

const ROLE_AREAS = [
  ['app/shop', 'components/catalog', 'components/cart'],
  ['app/sell', 'components/stock', 'components/vendor'],
  ['app/deliver', 'components/partner'],
];

const LIBRARY_OWNERS = {
  'lib/api': ['axios'],
  'lib/realtime': ['socket.io-client'],
  'lib/storage': ['@react-native-async-storage/async-storage', 'expo-secure-store'],
  'lib/location': ['expo-location', 'expo-task-manager'],
  'lib/push': ['expo-notifications'],
  'lib/photos': ['expo-image-picker'],
  'lib/files': ['expo-file-system', 'expo-sharing', 'expo-document-picker'],
  'components/map': ['@rnmapbox/maps'],
  'components/stock/scanner': ['expo-camera'],
};

const WHOLE_CONTRACT = {
  paths: [
    {
      name: '@marketplace/contract',
      allowTypeImports: true,
      message: 'Import values from their own file: the index bundles every route and schema.',
    },
  ],
};

/** Tests stand outside the layers: they set up and look into whatever they need. */
export const TEST_FILES = ['**/*.test.{js,ts,tsx}', '**/{test,testing,test-support}/**', 'e2e/**'];

/** @type {(folders: string[]) => string[]} */
const inApp = (folders) => folders.map((folder) => `mobile/${folder}`);

/** @type {Zone[]} */
const workspaceZones = [
  {
    target: 'contract',
    from: ['mobile', 'server', 'node_modules'],
    except: ['zod'],
    message: 'The contract imports zod only.',
  },
  { target: 'mobile', from: 'server', message: 'The app and the server share only the contract.' },
  { target: 'server', from: 'mobile', message: 'The app and the server share only the contract.' },
];

/** @type {Zone[]} */
const appZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `mobile/${layer}`,
    from: inApp(APP_LAYERS.slice(0, index + 1)),
    message: `Imports run one way: ${APP_LAYERS.join(', ')}.`,
  })),
  {
    target: 'mobile/components/kit',
    from: ['contract', ...inApp(['components', 'stores', 'lib/api', 'lib/realtime'])],
    except: ['kit', 'overlays.ts'],
    message: 'The kit knows no domain.',
  },
  ...ROLE_AREAS.map((area) => ({
    target: inApp(area),
    from: inApp(ROLE_AREAS.filter((other) => other !== area).flat()),
    message: 'Role areas do not import one another.',
  })),
];

/**
 * @param {string} [owner] The folder whose own libraries are left out.
 * @returns {Zone[]}
 */
function libraryZones(owner) {
  return Object.entries(LIBRARY_OWNERS)
    .filter(([folder]) => folder !== owner)
    .map(([folder, libraries]) => ({
      target: 'mobile',
      from: libraries.flatMap((name) => [`node_modules/${name}`, `mobile/node_modules/${name}`]),
      message: `Only ${folder} uses this library.`,
    }));
}

/**
 * @param {string} root
 * @returns {Zone[]}
 */
function serverModuleZones(root) {
  /** @type {(folder: string) => string[]} */
  const entries = (folder) =>
    existsSync(join(root, folder))
      ? readdirSync(join(root, folder)).map((name) => `${folder}/${name}`)
      : [];
  const modules = entries('server/src/modules');
  const parts = [...entries('server/src').filter((part) => !part.endsWith('/modules')), ...modules];
  return modules
    .filter((module) => !module.endsWith('.ts'))
    .map((module) => ({
      target: parts.filter((part) => part !== module),
      from: module,
      except: ['index.ts'],
      message: 'Server modules meet only through their index.ts.',
    }));
}

/**
 * Who may import what, as ESLint settings for the repository at `root`.
 * @param {string} root
 * @returns {import('eslint').Linter.Config[]}
 */
export function architectureRules(root) {
  /** @type {(files: string, zones: Zone[]) => import('eslint').Linter.Config} */
  const restrict = (files, zones) => ({
    files: [`${files}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    settings: {
      'import/resolver': { typescript: { project: join(root, 'mobile/tsconfig.json') } },
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: root, zones: [...workspaceZones, ...zones] },
      ],
    },
  });
  return [
    restrict('contract/src', []),
    restrict('server/src', serverModuleZones(root)),
    restrict('mobile', [...appZones, ...libraryZones()]),
    ...Object.keys(LIBRARY_OWNERS).map((owner) =>
      restrict(`mobile/${owner}`, [...appZones, ...libraryZones(owner)]),
    ),
    {
      files: ['mobile/**/*.{ts,tsx}'],
      ignores: TEST_FILES,
      rules: { 'no-restricted-imports': ['error', WHOLE_CONTRACT] },
    },
    {
      files: ['contract/src/**/*.ts'],
      ignores: TEST_FILES,
      rules: { 'import/no-nodejs-modules': 'error' },
    },
    {
      files: ['server/src/modules/**/*.ts'],
      ignores: TEST_FILES,
      settings: { 'import/ignore': ['node_modules'] },
      rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
    },
  ];
}
