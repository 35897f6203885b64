import { clearAllFiles, writeHistoryFile } from '@/device/historyFolder';
import { shareText } from '@/device/share';
import { files } from '../support/files';

test('shared text goes to the sheet as a file, and only the last copy is kept', async () => {
  await shareText('a.json', '{"a":1}', 'application/json');
  await shareText('b.json', '{"b":2}', 'application/json');
  expect(files.shared.map(({ text }) => text)).toEqual(['{"a":1}', '{"b":2}']);
  expect(files.uris()).toEqual(['file:///cache/Shared/b.json']);
});

test('text that does not fit is not shared, and leaves no part behind', async () => {
  files.writesLeft = 0;
  await expect(shareText('a.json', '{"a":1}', 'application/json')).rejects.toThrow('No space');
  expect([files.shared, files.uris()]).toEqual([[], []]);
});

test('clearing removes history and every cached copy, and nothing else', async () => {
  await clearAllFiles();
  await writeHistoryFile('a.csv', 'a');
  await shareText('a.json', '{}', 'application/json');
  files.put('file:///cache/Print/a.pdf', 'a');
  files.put('file:///cache/DocumentPicker/a.json', '{}');
  const database = files.put('file:///documents/SQLite/diary.db', 'a');
  await clearAllFiles();
  expect(files.uris()).toEqual([database]);
});
