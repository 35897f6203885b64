import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day } from '@/types/records';
import { dayOf } from '@/utils/days';
import { diaryOpened } from './opening';

interface Session {
  today: Day;
  /** The past day that the Today tab shows, or null while it follows the clock. */
  pastDay: Day | null;
  /** The time zone that the app started in, and the one that the device is in now. */
  zones: { atStart: string; now: string };
  openForms: number;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): Session => ({
    today: dayOf(new Date()),
    pastDay: null,
    zones: { atStart: '', now: '' },
    openForms: 0,
  }),
  reducers: {
    clockRead(session, { payload: today }: PayloadAction<Day>) {
      if (today === session.today) return;
      session.today = today;
      session.pastDay = null;
    },
    zoneRead(session, { payload }: PayloadAction<string>) {
      session.zones.now = payload;
    },
    dayShown(session, { payload: day }: PayloadAction<Day>) {
      session.pastDay = day < session.today ? day : null;
    },
    formOpened(session) {
      session.openForms += 1;
    },
    formClosed(session) {
      session.openForms -= 1;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(diaryOpened, (session, { payload: zone }) => {
      session.zones = { atStart: zone, now: zone };
    }),
});

export const { clockRead, zoneRead, dayShown, formOpened, formClosed } = sessionSlice.actions;
