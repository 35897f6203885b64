import { i18n } from '@/locales';
import { explainFailure, refuseAs } from '@/utils/refusal';

const explain = (error) => explainFailure(error, i18n.t);
const wrapped = (text) =>
  new Error('Failed query: insert into notes\nparams: my disk is full', { cause: new Error(text) });

test.each([
  'Call to function NativeStatement.runAsync has been rejected. Caused by: database or disk is full',
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file “a.json” because the volume “User” is out of space.',
  'QuotaExceededError: The operation would cause the application to exceed its storage quota.',
])('a full disk is called one: %s', (text) => {
  expect(explain(new Error(text))).toMatch(/^Not enough storage/);
  expect(explain(wrapped(text))).toMatch(/^Not enough storage/);
});

test.each([
  ['database disk image is malformed', /is damaged/],
  ['file is not a database', /is damaged/],
  ['disk I/O error', /would not read or write/],
  ['Access Handles cannot be created if there is another open Access Handle', /another tab/],
  ['undefined is not a function', /a fault in the app/],
])('"%s" has its own cause, whatever the user typed', (text, cause) => {
  expect(explain(wrapped(text))).toMatch(cause);
  expect(explain(wrapped(text))).not.toMatch(/Not enough storage|insert into/);
});

test('a step takes the blame for its own failures, and not for a full disk', async () => {
  const failWith = (text) =>
    Promise.reject(new Error(text)).catch(refuseAs('backup.unreadable')).catch(explain);
  expect(await failWith('Permission denied')).toMatch(/could not be read/);
  expect(await failWith('No space left on device')).toMatch(/^Not enough storage/);
});
