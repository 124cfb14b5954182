import { fileURLToPath } from 'node:url';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';
import { findPostgres } from '../test-support/postgres';

const root = fileURLToPath(new URL('..', import.meta.url));
const serverTests = ['server/{src,test}/**/*.test.ts'];

function project(name: string, include: string[]): TestProjectInlineConfiguration {
  return {
    test: {
      name,
      root,
      include,
      globalSetup: 'server/test/templates.ts',
      testTimeout: 60_000,
      hookTimeout: 120_000,
      expect: { poll: { timeout: 20_000 } },
    },
  };
}

export default defineConfig({
  root,
  test: {
    projects: [
      project('embedded', [...serverTests, 'contract/src/**/*.test.ts']),
      ...(findPostgres() ? [project('postgres', serverTests)] : []),
    ],
  },
});
