import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ICON_NAMES } from '@/constants/icons';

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
