import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import * as lists from '@/bundling/unusedModules';
import { ICON_NAMES } from '@/constants/icons';

it('leaves out only modules that exist, so that an upgrade cannot outdate the lists unseen', () => {
  const { UNUSED, DEVELOPMENT_ONLY, BROWSER_ONLY, UNUSED_POLYFILLS } = lists;
  const missing = [...UNUSED, ...DEVELOPMENT_ONLY, ...BROWSER_ONLY, ...UNUSED_POLYFILLS].filter(
    (start) =>
      !readdirSync(join('node_modules', dirname(start))).some((name) =>
        name.startsWith(basename(start)),
      ),
  );
  expect(missing).toEqual([]);
});

it('ships no icon that no component names', () => {
  const source = readdirSync('components', { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(join('components', file), 'utf8'))
    .join('');
  // The tab bar adds "-outline" itself.
  const isNamed = (icon) =>
    new RegExp(`['"]${icon.replace('-outline', '(-outline)?')}['"]`).test(source);
  expect(ICON_NAMES.filter((icon) => !isNamed(icon))).toEqual([]);
});
