import { createSlice } from '@reduxjs/toolkit';
import type { Day } from '@/types/records';
import { dayOf } from '@/utils/days';
import { diaryOpened } from './diaryStatus';

/** An earlier day that is left this long gives way to today, so that no answer goes to it unseen. */
const IDLE_MS = 10 * 60_000;

interface Session {
  today: Day;
  /** The past day that the Today tab shows, or null while it follows the clock. */
  pastDay: Day | null;
  pastDayUsedAt: number;
  /** The time zone that the app started in, and the one that the device is in now. */
  zones: { atStart: string; now: string };
  openForms: number;
}

/** Reducers read no clock, so the action carries it. */
function withTime<Payload = void>(payload: Payload): { payload: Payload; meta: { now: number } } {
  return { payload, meta: { now: Date.now() } };
}

function leaveIdleDay(session: Session, now: number): void {
  const idle = session.openForms === 0 && Math.abs(now - session.pastDayUsedAt) >= IDLE_MS;
  if (session.pastDay && (idle || session.pastDay >= session.today)) session.pastDay = null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): Session => ({
    today: dayOf(new Date()),
    pastDay: null,
    pastDayUsedAt: 0,
    zones: { atStart: '', now: '' },
    openForms: 0,
  }),
  reducers: (create) => ({
    clockRead: create.preparedReducer(withTime<Day>, (session, { payload, meta }) => {
      session.today = payload;
      leaveIdleDay(session, meta.now);
    }),
    zoneRead: create.reducer<string>((session, { payload }) => {
      session.zones.now = payload;
    }),
    dayShown: create.preparedReducer(withTime<Day>, (session, { payload: day, meta }) => {
      session.pastDay = day < session.today ? day : null;
      session.pastDayUsedAt = meta.now;
    }),
    pastDayUsed: create.preparedReducer(withTime<void>, (session, { meta }) => {
      leaveIdleDay(session, meta.now);
      session.pastDayUsedAt = meta.now;
    }),
    formOpened: create.reducer((session) => {
      session.openForms += 1;
    }),
    formClosed: create.preparedReducer(withTime<void>, (session, { meta }) => {
      session.openForms -= 1;
      session.pastDayUsedAt = meta.now;
    }),
  }),
  extraReducers: (builder) =>
    builder.addCase(diaryOpened, (session, { payload: zone }) => {
      session.zones = { atStart: zone, now: zone };
    }),
});

export const { clockRead, zoneRead, dayShown, pastDayUsed, formOpened, formClosed } =
  sessionSlice.actions;
