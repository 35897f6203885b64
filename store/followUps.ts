import { createSlice } from '@reduxjs/toolkit';
import type { Change } from '@/types/entry';
import { ROW_OF_KIND, type DayRow } from '@/utils/dayRows';
import { dayOfEntry, isDaily, keyOf } from '@/utils/entries';
import { diaryReplaced } from './diaryStatus';
import { clockRead, withTime } from './session';

const LIFETIME_MS = 10 * 60_000;

/** A row's last one-tap entry, while the row still offers to add to it or take it back. */
export interface FollowUp {
  changes: Change[];
  loggedAt: number;
}
type FollowUps = Partial<Record<DayRow, FollowUp>>;

/** An edit of a logged movement or pain keeps its follow-up. A move or the next entry ends it. */
function follow(followUps: FollowUps, { before, after }: Change): void {
  const entry = (after ?? before)!;
  const row = ROW_OF_KIND[entry.kind];
  if (!row) return;
  const own = followUps[row]?.changes.find((logged) => keyOf(logged.after!) === keyOf(entry));
  if (own && after && !isDaily(after) && dayOfEntry(after) === dayOfEntry(own.after!))
    own.after = after;
  else if (own ?? !before) delete followUps[row];
}

export const followUpsSlice = createSlice({
  name: 'followUps',
  initialState: {} as FollowUps,
  reducers: (create) => ({
    entriesChanged: create.reducer<Change[]>((followUps, { payload }) => {
      for (const change of payload) follow(followUps, change);
    }),
    loggedInRow: create.preparedReducer(withTime<Change[]>, (followUps, { payload, meta }) => {
      followUps[ROW_OF_KIND[payload[0].after!.kind]!] = { changes: payload, loggedAt: meta.now };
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

export const { entriesChanged, loggedInRow } = followUpsSlice.actions;
