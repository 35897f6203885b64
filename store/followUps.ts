import { createSlice } from '@reduxjs/toolkit';
import type { Change } from '@/types/entry';
import { ROW_OF_KIND, type DayRow } from '@/utils/dayRows';
import { keyOf } from '@/utils/entries';
import { diaryReplaced } from './diaryStatus';
import { clockRead } from './session';

const LIFETIME_MS = 10 * 60_000;

/** A row's last one-tap entry, while the row still offers to add to it or take it back. */
export interface FollowUp {
  changes: Change[];
  loggedAt: number;
}
type FollowUps = Partial<Record<DayRow, FollowUp>>;

/** Any change to the logged entry ends its follow-up, and so does the row's next entry. */
function endFollowUp(followUps: FollowUps, { before, after }: Change): void {
  const entry = (before ?? after)!;
  const row = ROW_OF_KIND[entry.kind];
  if (!row) return;
  const own = followUps[row]?.changes.some((logged) => keyOf(logged.after!) === keyOf(entry));
  if (own || !before) delete followUps[row];
}

export const followUpsSlice = createSlice({
  name: 'followUps',
  initialState: {} as FollowUps,
  reducers: (create) => ({
    entriesChanged: create.reducer<Change[]>((followUps, { payload }) => {
      for (const change of payload) endFollowUp(followUps, change);
    }),
    followUpOffered: create.reducer<FollowUp>((followUps, { payload }) => {
      followUps[ROW_OF_KIND[payload.changes[0].after!.kind]!] = payload;
    }),
  }),
  extraReducers: (builder) =>
    builder
      .addCase(diaryReplaced, () => ({}))
      .addCase(clockRead, (followUps, { meta }) => {
        for (const [row, { loggedAt }] of Object.entries(followUps)) {
          if (Math.abs(meta.now - loggedAt) >= LIFETIME_MS) delete followUps[row as DayRow];
        }
      }),
});

export const { entriesChanged, followUpOffered } = followUpsSlice.actions;
