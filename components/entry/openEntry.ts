import { router } from 'expo-router';
import type { BristolType } from '@/constants/scales';
import type { Entry, EntryKind } from '@/types/entry';
import type { Day } from '@/types/records';
import { dayOfEntry, keyOf } from '@/utils/entries';

export type EntryParams = { kind: EntryKind; day?: Day; edit?: string; type?: string };

function open(params: EntryParams): void {
  router.push({ pathname: '/entry/[kind]', params });
}

export function openNewEntry(kind: EntryKind, day: Day, type?: BristolType): void {
  open({ kind, day, ...(type && { type: String(type) }) });
}

export function openStoredEntry(entry: Entry): void {
  open({ kind: entry.kind, day: dayOfEntry(entry), edit: keyOf(entry) });
}
