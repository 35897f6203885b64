import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureCause } from '@/utils/refusal';

export type DiaryFailure = FailureCause | 'newer';

interface DiaryStatus {
  status: 'opening' | 'regrouping' | 'open' | 'failed';
  /** How much of the regrouping is done, from 0 to 1. */
  progress: number;
  /** Why the diary would not open, or is covered by the screen about its damage. */
  failure: DiaryFailure | null;
  /** The screen about damage interrupts only once. From then on, a line stays in view. */
  damageSeen: boolean;
  /** A diary was started here, and its storage has since come back empty. */
  vanished: boolean;
  /** What Delete all could not remove, for first launch to say. */
  leftover: string | null;
}

const initialState: DiaryStatus = {
  status: 'opening',
  progress: 0,
  failure: null,
  damageSeen: false,
  vanished: false,
  leftover: null,
};

export const diaryStatusSlice = createSlice({
  name: 'diaryStatus',
  initialState,
  reducers: {
    daysRegrouped(diary, { payload: share }: PayloadAction<number>) {
      diary.status = 'regrouping';
      diary.progress = share;
    },
    /** Carries the time zone that the days are grouped in. */
    diaryOpened(diary, _: PayloadAction<string>) {
      diary.status = 'open';
    },
    diaryFailed(diary, { payload }: PayloadAction<DiaryFailure>) {
      diary.status = 'failed';
      diary.failure = payload;
    },
    diaryVanished(diary) {
      diary.vanished = true;
    },
    damageFound(diary) {
      if (!diary.damageSeen) diary.failure = 'damaged';
    },
    damageShown(diary) {
      diary.failure = 'damaged';
    },
    damageDismissed(diary) {
      diary.failure = null;
      diary.damageSeen = true;
    },
    diaryErased: (_, { payload: leftover }: PayloadAction<string | null>): DiaryStatus => ({
      ...initialState,
      status: 'open',
      leftover,
    }),
  },
});

export const {
  daysRegrouped,
  diaryOpened,
  diaryFailed,
  diaryVanished,
  damageFound,
  damageShown,
  damageDismissed,
  diaryErased,
} = diaryStatusSlice.actions;

/** A restore or Delete all: what an Undo or a follow-up remembers may no longer be there. */
export const diaryReplaced = createAction('diaryStatus/diaryReplaced');
