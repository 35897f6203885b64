import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day } from '@/types/records';
import { dayOf } from '@/utils/days';

interface Session {
  status: 'opening' | 'open' | 'failed';
  /** Why the diary would not open. */
  failure: string;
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
    status: 'opening',
    failure: '',
    today: dayOf(new Date()),
    pastDay: null,
    zones: { atStart: '', now: '' },
    openForms: 0,
  }),
  reducers: {
    diaryOpened(session, { payload: zone }: PayloadAction<string>) {
      session.status = 'open';
      session.zones = { atStart: zone, now: zone };
    },
    diaryFailed(session, { payload }: PayloadAction<string>) {
      session.status = 'failed';
      session.failure = payload;
    },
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
});

export const { diaryOpened, diaryFailed, clockRead, zoneRead, dayShown, formOpened, formClosed } =
  sessionSlice.actions;
