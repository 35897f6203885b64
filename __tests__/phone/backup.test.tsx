import { getDocumentAsync } from 'expo-document-picker';
import { screen } from 'expo-router/testing-library';
import { closeDatabase, write } from '@/storage/database';
import { putReminders } from '@/storage/reminders';
import { noRecords } from '@/utils/records';
import { launch, launchAndOnboard, relaunch, tap, type } from '../support/app';
import { setClock } from '../support/device';
import { note } from '../support/entries';
import { files } from '../support/files';
import { notifier } from '../support/notifications';
import { disk } from '../support/sqlite';
import { storedDiary, storedTotals } from '../support/stored';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const REMARK = 'A very private remark';

async function restore(text: string | null) {
  const assets =
    text === null ? null : [{ uri: files.put('file:///cache/DocumentPicker/a', text) }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: !assets, assets } as never);
  await tap('restore');
}

beforeEach(() => setClock('2026-03-03T14:00:00Z'));

test('a backup is shared, Delete all leaves nothing, and a restore brings all back', async () => {
  notifier.status = 'granted';
  await launchAndOnboard();
  await tap('quick-well-being-2', 'quick-mass-1', 'quick-bristol-7', 'add', 'add-note');
  await type('note-input', REMARK);
  await tap('save');
  const reminder = { id: 'r', time: '08:00', weekdays: [1], enabled: true, notificationIds: [] };
  await write((db) => putReminders(db, [reminder]));
  await relaunch();
  expect(notifier.scheduled).toHaveLength(1);
  const diary = await storedDiary();

  await tap('tab-settings', 'backup');
  const [backup] = files.shared;
  expect(backup).toMatchObject({
    name: 'diary-backup-2026-03-03.json',
    mimeType: 'application/json',
  });
  expect(screen.getByTestId('last-backup')).toHaveTextContent('Last made 3 Mar 2026, 14:00');

  files.put('file:///cache/Print/left.pdf', REMARK);
  files.put('file:///documents/history/report.pdf', REMARK);
  await tap('tab-today', 'quick-bristol-4', 'tab-settings', 'delete-all');
  await type('delete-word', 'DELETE');
  await tap('confirm-delete-all');
  expect(screen.getByTestId('start')).toBeOnTheScreen();
  expect([files.uris(), notifier.scheduled]).toEqual([[], []]);
  await closeDatabase();
  expect(Buffer.from(disk.bytes).includes(REMARK)).toBe(false);

  await restore(backup.text);
  expect(screen.getByTestId('hbi-total')).toHaveTextContent('4');
  expect(screen.queryByTestId('undo')).toBeNull();
  expect(await storedDiary()).toEqual(diary);
  expect(notifier.scheduled).toHaveLength(1);
  expect(files.uris()).toEqual([]);
});

test('after Delete all, a new diary starts empty and with no Undo', async () => {
  await launchAndOnboard();
  await tap('quick-bristol-4', 'tab-settings', 'delete-all');
  await type('delete-word', 'delete');
  await tap('confirm-delete-all', 'start');
  expect(screen.getByTestId('hbi-card')).toBeOnTheScreen();
  expect([screen.queryByTestId('entry-row'), screen.queryByTestId('undo')]).toEqual([null, null]);
});

test('a restore from Settings shows on a day that was just logged', async () => {
  await launchAndOnboard();
  await tap('quick-bristol-4', 'tab-settings');
  const notes = [note('2026-03-03T09:00Z', REMARK)];
  await restore(
    JSON.stringify({ format: 'crohns-diary-backup', version: 1, ...noRecords(), notes }),
  );
  await tap('tab-today');
  expect(screen.getAllByTestId('entry-row')).toHaveLength(2);
});

test('a cancelled or refused restore stays at first launch, and keeps no copy', async () => {
  await launch();
  await restore(null);
  expect(screen.queryByTestId('problem')).toBeNull();
  await restore('{"entries":[]}');
  expect(screen.getByTestId('problem')).toHaveTextContent(/not a Crohn’s Diary backup/);
  expect([await storedTotals(), files.uris()]).toEqual([{}, []]);
});

test('a backup that cannot be written is not recorded as made', async () => {
  await launchAndOnboard();
  files.writesLeft = 0;
  await tap('tab-settings', 'backup');
  expect(screen.getByTestId('problem')).toHaveTextContent(/Not enough storage/);
  expect(screen.getByTestId('last-backup')).toHaveTextContent('No backup made yet');
  expect(files.uris()).toEqual([]);
});
