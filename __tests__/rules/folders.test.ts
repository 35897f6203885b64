import { execFileSync } from 'node:child_process';

const REFUSED = [
  ['components/today', "import '@/storage/database';"],
  ['components/today', "import '../../storage/database';"],
  ['components/today', "void import('../../storage/database');"],
  ['components/today', "require('@/storage/database');"],
  ['components/today', "export * from '@/storage/database';"],
  ['components/today', "import 'expo-file-system';"],
  ['components/today', "import 'expo-notifications';"],
  ['components/today', "import 'drizzle-orm/sqlite-core';"],
  ['components/ui', "import '../today/TodayScreen';"],
  ['components/ui', "import '@/utils/hbi';"],
  ['components/ui', "import type { Entry } from '@/types/entry';"],
  ['app', "import '@/store';"],
  ['store', "import 'expo-sqlite';"],
  ['store', "import '../components/ui/Icon';"],
  ['storage', "import '@/store';"],
  ['storage', "import 'react-native';"],
  ['device', "import '@/storage/database';"],
  ['utils', "import '@/store';"],
  ['utils', "import '../wording/phrases';"],
  ['utils', "import 'react';"],
  ['types', "import type { Refusal } from '@/utils/refusal';"],
  ['reports', "import 'expo-print';"],
];

const ALLOWED = [
  ['components/today', "import '@/store';"],
  ['components/today', "import '../ui/Icon';"],
  ['components/ui', "import 'react-native-svg';"],
  ['store', "void import('../storage/database');"],
  ['device', "import 'expo-file-system';"],
  ['wording', "import '@/utils/days';"],
];

// In a process of its own, because ESLint loads its config by `import()`, which Jest cannot run.
const LINT = `
  const eslint = new (require('eslint').ESLint)();
  Promise.all(
    JSON.parse(process.argv[1]).map(([folder, code]) =>
      eslint.lintText(code, { filePath: folder + '/example.ts' }),
    ),
  ).then((results) => console.log(JSON.stringify(results.map(([{ messages }]) => messages))));`;

it('refuses each import against the direction of the folders, however it is written', () => {
  const cases = [...REFUSED, ...ALLOWED];
  const output = execFileSync(process.execPath, ['-e', LINT, JSON.stringify(cases)]);
  const messages = JSON.parse(`${output}`);
  const refused = cases.filter((_, index) =>
    messages[index].some(({ ruleId }) => ruleId === 'import/no-restricted-paths'),
  );
  expect(refused).toEqual(REFUSED);
});
