import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { serveBuild } from '@/scripts/serveBuild';
import { test as base } from '../diary';

export const BUILD = '.cache/stand-ins';

/** Runs on the stand-in build, which each worker makes as it starts. */
export const test = base.extend<object, { standInUrl: string }>({
  standInUrl: [
    async ({ browserName: _ }, provide) => {
      await promisify(execFile)(
        process.execPath,
        ['scripts/expo.mjs', 'export', '--platform', 'web', '--output-dir', BUILD],
        {
          env: {
            ...process.env,
            EXPO_OVERRIDE_METRO_CONFIG: resolve('e2e/standIns/metro.config.js'),
          },
        },
      );
      const server = await serveBuild(0, BUILD);
      await provide(server.url);
      server.close();
    },
    { scope: 'worker', timeout: 600_000 },
  ],
  baseURL: ({ standInUrl }, provide) => provide(standInUrl),
});
