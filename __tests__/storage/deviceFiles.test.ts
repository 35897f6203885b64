import { removeCopies } from '@/device/copies';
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
  await expect(shareText('a.json', '{"a":1}', 'application/json')).rejects.toThrow('noStorage');
  expect([files.shared, files.uris()]).toEqual([[], []]);
});

test('every cached copy is removed, and nothing else', async () => {
  removeCopies();
  await shareText('a.json', '{}', 'application/json');
  files.put('file:///cache/Print/a.pdf', 'a');
  files.put('file:///cache/DocumentPicker/a.json', '{}');
  files.put('file:///tmp/org.example.diary-Inbox/a.json', '{}');
  const kept = ['file:///documents/history/a.csv', 'file:///tmp/other'];
  for (const uri of kept) files.put(uri, 'a');
  removeCopies();
  expect(files.uris()).toEqual(kept);
});
